import { StyleSheet, View } from 'react-native';
import { Choice } from '@/shared/components/Choices';
import { Notice } from '@/shared/components/Notice';
import { NotificationsOff } from '@/shared/components/NotificationsOff';
import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
import { SettingField } from '@/shared/components/SettingField';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { ControlsHeld } from '@/shared/components/Tappable';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useToday } from '@/shared/hooks/useToday';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '@/shared/services/scheduler/permission';
import { space } from '@/shared/theme';
import { dateOf, daysOfWeek } from '@/shared/utils/days';
import { readTime } from '@/shared/utils/typedInput';
import { useIsUnreadable } from '@/storage/health';
import { KEY } from '@/storage/keyRegistry';
import { syncReminders, useRemindersFailed } from '../services/followReminders';
import { useReminder } from '../services/reminderStore';

function switchReminders(enabled) {
  useReminder.update({ enabled });
  if (enabled) requestNotificationPermission();
}

function WeekdayToggles({ weekdays }) {
  const { date } = useCopy();
  return (
    <View style={styles.days}>
      {daysOfWeek(useToday()).map((day, index) => {
        const weekday = index + 1;
        const chosen = weekdays.includes(weekday);
        const toggled = chosen
          ? weekdays.filter((other) => other !== weekday)
          : [...weekdays, weekday].sort();
        return (
          <Choice
            key={day}
            role="checkbox"
            label={date(dateOf(day), 'weekday')}
            title={date(dateOf(day), 'shortWeekday')}
            chosen={chosen}
            style={styles.day}
            onPress={() => useReminder.update({ weekdays: toggled })}
          />
        );
      })}
    </View>
  );
}

export function RemindersScreen({ navigation }) {
  const { t } = useCopy();
  const { enabled, weekdays, time } = useReminder();
  const permission = useNotificationPermission(({ status }) => status);
  const unreadable = useIsUnreadable(KEY.reminder);
  const failed = useRemindersFailed();
  return (
    <Page title={t('reminders.title')} hasFields onBack={navigation.goBack}>
      <ControlsHeld value={unreadable}>
        <SwitchRow
          title={t('reminders.remindMe')}
          detail={t('reminders.skipped')}
          value={enabled}
          onChange={switchReminders}
        />
        {permission === 'denied' && <NotificationsOff />}
        {enabled && permission === 'undetermined' && (
          <Notice
            message={t('reminders.needPermission')}
            actions={[{ title: t('notifications.allow'), onPress: requestNotificationPermission }]}
          />
        )}
        {failed && (
          <Notice
            message={t('reminders.failed')}
            actions={[{ title: t('actions.tryAgain'), onPress: syncReminders }]}
          />
        )}
        {permission === 'unavailable' && <Notice message={t('notifications.unavailable')} />}
        <Section title={t('reminders.days')}>
          <WeekdayToggles weekdays={weekdays} />
          {weekdays.length === 0 && <ThemedText preset="detail">{t('reminders.noDays')}</ThemedText>}
        </Section>
        <SettingField
          label={t('reminders.time')}
          keypad="clock"
          value={time}
          read={readTime}
          onSave={(value) => useReminder.update({ time: value })}
        />
      </ControlsHeld>
    </Page>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  day: { flexGrow: 0, minWidth: '22%' },
});
