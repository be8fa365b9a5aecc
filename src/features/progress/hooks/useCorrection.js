import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { correctSession, effectOfCorrecting, isEmptied } from '../services/correctSession';
import { withHistoryFor } from '../services/historyReading';

/** Gives `correct(session, { onKept, asksToDelete })`, which asks first if that would take something away. */
export function useCorrection() {
  const { t } = useCopy();
  const dialog = useDialog();
  function askOrCorrect(corrected, { onKept, asksToDelete = true } = {}) {
    const { withdrawn, reopensChallenge } = effectOfCorrecting(corrected);
    const deletes = asksToDelete && isEmptied(corrected);
    const names = withdrawn.map(({ id }) => t(`achievements.${id}`)).join(', ');
    const losses = [
      deletes && t('session.onlySet'),
      reopensChallenge && t('session.reopensChallenge'),
      names && t('session.withdraws', { names }),
    ].filter(Boolean);
    if (losses.length === 0) return correctSession(corrected);
    function keep() {
      dialog.close();
      onKept?.();
    }
    return dialog.show(
      <ConfirmDialog
        title={t('session.changeQuestion')}
        message={losses.join(' ')}
        confirmTitle={t(deletes ? 'actions.delete' : 'session.change')}
        deletes={deletes}
        onConfirm={() => correctSession(corrected)}
        onCancel={onKept}
        onDismiss={keep}
      />,
    );
  }
  return (corrected, options) => withHistoryFor(corrected.day, () => askOrCorrect(corrected, options));
}
