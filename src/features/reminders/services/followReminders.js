import { create } from 'zustand';
import { hasTrainedOn } from '@/features/progress/utils/week';
import { useRun } from '@/features/run/services/runStore';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { useCopy } from '@/shared/copy';
import { onForegroundChange } from '@/shared/services/foreground';
import { createNotificationGroup } from '@/shared/services/scheduler/notificationGroup';
import { useNotificationPermission } from '@/shared/services/scheduler/permission';
import { scheduler } from '@/shared/services/scheduler/scheduler';
import { dayOf } from '@/shared/utils/days';
import { reminderTimes } from '../utils/reminderTimes';
import { useReminder } from './reminderStore';

const group = createNotificationGroup(scheduler, 'reminder.');

export const useRemindersFailed = create(() => false);

export async function syncReminders() {
  const now = Date.now();
  // The reminders on the phone are better than any worked out from what has not been read.
  if (!useReminder.isRead()) return;
  const { t } = useCopy.getState();
  const content = {
    title: t('reminders.alertTitle'),
    body: t('reminders.alertBody'),
    channel: { id: 'reminders-v1', name: t('reminders.title') },
    sound: 'default',
  };
  const training = {
    trainedToday: hasTrainedOn(useSessions.getState().sessions, dayOf(now)),
    run: useRun.getState().run,
  };
  const worked = await group.sync(
    reminderTimes(useReminder.getState(), training, now).map((time) => ({ ...time, content })),
  );
  useRemindersFailed.setState(!worked);
}

export function followReminders() {
  syncReminders();
  for (const store of [useReminder, useSessions, useCopy, useNotificationPermission])
    store.subscribe(syncReminders);
  useRun.subscribe(
    ({ run }, before) => run !== before.run && useReminder.getState().enabled && syncReminders(),
  );
  onForegroundChange((inForeground) => {
    if (!inForeground) return;
    group.rescheduleOnNextSync();
    syncReminders();
  });
}
