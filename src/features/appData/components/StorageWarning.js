import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { Notice } from '@/shared/components/Notice';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { accent, layout, space } from '@/shared/theme';
import { useStorageHealth } from '@/storage/health';
import { eraseUnreadableData, retryAppData } from '../services/appData';

function troubleOf({ unsaved, unreadable }) {
  if (unsaved.length > 0) return 'unsaved';
  return unreadable.length > 0 ? 'unreadable' : null;
}

/** The `{ message, actions }` of a notice for as long as something cannot be read or saved, or else null. */
export function useStorageNotice() {
  const { t } = useCopy();
  const trouble = useStorageHealth(troubleOf);
  return (
    trouble && {
      message: t(`storage.${trouble}`),
      actions: [{ title: t('actions.tryAgain'), onPress: retryAppData }],
    }
  );
}

/** Puts that notice above a screen. */
export function StorageWarning({ children }) {
  const { t } = useCopy();
  const insets = useSafeAreaInsets();
  const dialog = useDialog();
  const notice = useStorageNotice();
  const canErase = useStorageHealth(troubleOf) === 'unreadable';
  const erase = {
    title: t('storage.erase'),
    onPress: () =>
      dialog.show(
        <ConfirmDialog
          title={t('storage.eraseQuestion')}
          message={t('storage.eraseEffect')}
          confirmTitle={t('storage.erase')}
          deletes
          onConfirm={eraseUnreadableData}
        />,
      ),
  };
  return (
    <View style={layout.fill}>
      {notice && (
        <Notice
          message={notice.message}
          actions={canErase ? [...notice.actions, erase] : notice.actions}
          style={{ margin: space.sm, marginTop: insets.top + space.sm, borderColor: accent.amber }}
        />
      )}
      <SafeAreaInsetsContext value={notice ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
