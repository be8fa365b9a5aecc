import { useCorrection } from '@/features/progress/hooks/useCorrection';
import { SESSION_SEC, withSessionTime } from '@/features/sessions/utils/setCorrections';
import { ActionButton } from '@/shared/components/ActionButton';
import { AmountDialog } from '@/shared/components/AmountDialog';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';

export function CorrectTime({ session }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const correct = useCorrection();
  if (session.logged) return null;
  const ask = () =>
    dialog.show(
      <AmountDialog
        title={t('session.correctTime')}
        message={t('session.timeIsNoBest')}
        label={t('session.duration')}
        amount={session.activeSec}
        range={SESSION_SEC}
        confirmTitle={t('actions.save')}
        onConfirm={(seconds) => correct(withSessionTime(session, seconds))}
      />,
    );
  return <ActionButton icon="clock" title={t('session.correctTime')} onPress={ask} />;
}
