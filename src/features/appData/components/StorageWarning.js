import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '@/shared/components/Notice';
import { useCopy } from '@/shared/copy';
import { accent, flow, space } from '@/shared/theme';
import { useStorageHealth } from '@/storage/health';
import { KEY } from '@/storage/keyRegistry';
import { retryAppData } from '../services/appData';

function troubleOf({ unsaved, unreadable }) {
  if (unsaved.length > 0) return 'unsaved';
  return unreadable.some((key) => key !== KEY.log) ? 'unreadable' : null;
}

/** Puts a warning above a screen for as long as something cannot be read or saved. */
export function StorageWarning({ children }) {
  const { t } = useCopy();
  const insets = useSafeAreaInsets();
  const trouble = useStorageHealth(troubleOf);
  return (
    <View style={flow.fill}>
      {trouble && (
        <Notice
          message={t(`storage.${trouble}`)}
          actions={[{ title: t('actions.tryAgain'), onPress: retryAppData }]}
          style={{ margin: space.sm, marginTop: insets.top + space.sm, borderColor: accent.amber }}
        />
      )}
      <SafeAreaInsetsContext value={trouble ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
