import { useEffect } from 'react';
import { hasWaitedLong } from '@/features/engine';
import { dispatch } from '@/features/run/services/runControl';
import { useRun } from '@/features/run/services/runStore';
import { openSettingsAction } from '@/shared/components/NotificationsOff';
import { useCopy } from '@/shared/copy';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '@/shared/services/scheduler/permission';
import { color } from '@/shared/theme';
import { useCueNotices } from '../services/cueNoticeStore';

const OFF_NOTICE_MS = 15_000;

const waitedLongNotice = (t) => ({
  message: t('player.waitedLong'),
  actions: [
    {
      testID: 'confirm',
      title: t('player.resume'),
      fill: color.text,
      onPress: () => dispatch({ type: 'resume' }),
    },
    { testID: 'cancel', title: t('player.saveUnfinished'), onPress: () => dispatch({ type: 'end' }) },
  ],
});

function answerPermission(allow) {
  useCueNotices.update({ asked: true });
  if (allow) requestNotificationPermission();
}

const permissionNotice = (t) => ({
  message: t('notifications.reason'),
  actions: [
    { title: t('notifications.allow'), fill: color.text, onPress: () => answerPermission(true) },
    { title: t('notifications.notNow'), onPress: () => answerPermission(false) },
  ],
});

const noteToldOff = () => useCueNotices.update({ toldOff: true });

const cuesOffNotice = (t) => ({
  message: t('notifications.cuesOff'),
  actions: [openSettingsAction(t), { title: t('actions.ok'), onPress: noteToldOff }],
});

/** The `{ message, actions }` of the one notice that there is room for beside the clock, or null. */
export function usePlayerNotice(storageNotice) {
  const { t } = useCopy();
  const waitedLong = useRun(({ run, seenAt }) => run && hasWaitedLong(run, seenAt));
  const permission = useNotificationPermission(({ status }) => status);
  const { asked, toldOff } = useCueNotices();
  const tellsOff = permission === 'denied' && !toldOff;

  useEffect(() => {
    if (!tellsOff) return undefined;
    const timer = setTimeout(noteToldOff, OFF_NOTICE_MS);
    return () => {
      clearTimeout(timer);
      noteToldOff();
    };
  }, [tellsOff]);

  if (waitedLong) return waitedLongNotice(t);
  if (storageNotice) return storageNotice;
  if (permission === 'undetermined' && !asked) return permissionNotice(t);
  return tellsOff ? cuesOffNotice(t) : null;
}
