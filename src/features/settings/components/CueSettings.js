import { StyleSheet, View } from 'react-native';
import { CUES } from '@/features/cues/constants/cueTable';
import { playCueKind } from '@/features/cues/services/cuePlayback';
import { changeProfile } from '@/features/profile/services/profileStore';
import { ActionButton } from '@/shared/components/ActionButton';
import { ListRow } from '@/shared/components/ListRow';
import { NotificationsOff } from '@/shared/components/NotificationsOff';
import { Section } from '@/shared/components/Section';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '@/shared/services/scheduler/permission';
import { layout, space, target } from '@/shared/theme';

const SWITCHES = ['sound', 'voice', 'haptics'];

export function CueSettings({ profile }) {
  const { t } = useCopy();
  const permission = useNotificationPermission(({ status }) => status);
  return (
    <Section title={t('you.cues')}>
      {SWITCHES.map((setting) => (
        <SwitchRow
          key={setting}
          title={t(`you.${setting}`)}
          value={profile[setting]}
          onChange={(on) => changeProfile({ [setting]: on })}
        />
      ))}
      {permission !== 'unavailable' && (
        <SwitchRow
          title={t('you.liveCues')}
          detail={t('you.liveCuesHow')}
          value={profile.liveCues}
          onChange={(liveCues) => changeProfile({ liveCues })}
        />
      )}
      <ThemedText preset="detail">{t('you.tryCues')}</ThemedText>
      <View style={[layout.row, styles.tries]}>
        {Object.keys(CUES).map((kind) => {
          const name = t(`cues.kinds.${kind}`);
          return (
            <ActionButton
              key={kind}
              icon="play"
              title={name}
              label={t('you.tryCue', { name })}
              style={styles.try}
              onPress={() => playCueKind(kind, name)}
            />
          );
        })}
      </View>
      {permission === 'undetermined' && (
        <ListRow
          title={t('notifications.turnOn')}
          detail={t('notifications.reason')}
          onPress={requestNotificationPermission}
        />
      )}
      {permission === 'denied' && <NotificationsOff message={t('notifications.cuesOff')} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  tries: { flexWrap: 'wrap' },
  try: { flexGrow: 1, flexBasis: '45%', minHeight: target.min, paddingHorizontal: space.sm },
});
