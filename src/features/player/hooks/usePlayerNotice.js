import { useEffect } from 'react';
import { canFinishForToday, hasWaitedLong } from '@/features/engine';
import { dispatch } from '@/features/run/services/runControl';
import { useRun } from '@/features/run/services/runStore';
import { isPastItsDate } from '@/features/run/utils/runDate';
import { openSettingsAction } from '@/shared/components/NotificationsOff';
import { useCopy } from '@/shared/copy';
import { useToday } from '@/shared/hooks/useToday';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '@/shared/services/scheduler/permission';
import { color } from '@/shared/theme';
import { dateOf } from '@/shared/utils/days';
import { useCueNotices } from '../services/cueNoticeStore';

const OFF_NOTICE_MS = 15_000;

function waitedLongNotice({ t, date }, run, isPast) {
  const button = (testID, title, type) => ({
    testID,
    title,
    fill: testID === 'confirm' && color.text,
    onPress: () => dispatch({ type }),
  });
  if (isPast) {
    const day = date(dateOf(run.day), 'tinyDay');
    return {
      message: t('player.pastItsDate', { day }),
      actions: [button('confirm', t('player.finishOn', { day }), 'finishForToday')],
      standsAlone: true,
    };
  }
  return {
    message: t('player.waitedLong'),
    actions: [
      button('confirm', t('player.resume'), 'resume'),
      canFinishForToday(run)
        ? button('cancel', t('player.finishForToday'), 'finishForToday')
        : button('cancel', t('player.saveUnfinished'), 'end'),
    ],
  };
}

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

/** The one notice that there is room for, as `{ message, actions, standsAlone? }`, or null. */
export function usePlayerNotice(storageNotice) {
  const copy = useCopy();
  const { t } = copy;
  const today = useToday();
  const waitingRun = useRun(({ run, seenAt }) => run && hasWaitedLong(run, seenAt) && run);
  // A paused run does not tick, so midnight may be later than it was last seen.
  const isPast = useRun(({ run, seenAt }) => run && isPastItsDate(run, Math.max(seenAt, dateOf(today))));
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

  if (waitingRun) return waitedLongNotice(copy, waitingRun, isPast);
  if (storageNotice) return storageNotice;
  if (permission === 'undetermined' && !asked) return permissionNotice(t);
  return tellsOff ? cuesOffNotice(t) : null;
}
