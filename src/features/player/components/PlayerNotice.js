import { useEffect, useState } from 'react';
import { hasWaitedLong } from '@/features/engine';
import { Notice } from '@/shared/components/Notice';
import { NotificationsOff } from '@/shared/components/NotificationsOff';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '@/shared/services/scheduler/permission';
import { color } from '@/shared/theme';
import { usePlayer, useReadout } from '../hooks/usePlayer';
import { useCueNotices } from '../services/cueNoticeStore';

const OFF_NOTICE_MS = 15_000;

function WaitedLong() {
  const { t } = useCopy();
  const { act } = usePlayer();
  return (
    <Notice
      message={t('player.waitedLong')}
      actions={[
        {
          testID: 'confirm',
          title: t('player.resume'),
          fill: color.text,
          onPress: () => act({ type: 'resume' }),
        },
        { testID: 'cancel', title: t('player.saveUnfinished'), onPress: () => act({ type: 'end' }) },
      ]}
    />
  );
}

function AskForCues() {
  const { t } = useCopy();
  const answer = (allow) => {
    useCueNotices.update({ asked: true });
    if (allow) requestNotificationPermission();
  };
  return (
    <Notice
      message={t('notifications.reason')}
      actions={[
        { title: t('notifications.allow'), fill: color.text, onPress: () => answer(true) },
        { title: t('notifications.notNow'), onPress: () => answer(false) },
      ]}
    />
  );
}

function CuesOffOnce() {
  const { t } = useCopy();
  const [shown, setShown] = useState(() => !useCueNotices.getState().toldOff);
  useEffect(() => {
    useCueNotices.update({ toldOff: true });
    const timer = setTimeout(() => setShown(false), OFF_NOTICE_MS);
    return () => clearTimeout(timer);
  }, []);
  return shown && <NotificationsOff message={t('notifications.cuesOff')} onDismiss={() => setShown(false)} />;
}

/** At most one message, beside the running clock and never in front of it. */
export function PlayerNotice() {
  const waitedLong = useReadout(hasWaitedLong);
  const dialog = useDialog();
  const permission = useNotificationPermission(({ status }) => status);
  const asked = useCueNotices((notices) => notices.asked);
  if (waitedLong) return !dialog.isOpen && <WaitedLong />;
  if (permission === 'undetermined' && !asked) return <AskForCues />;
  return permission === 'denied' && <CuesOffOnce />;
}
