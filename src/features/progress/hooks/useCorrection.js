import { isAllRead, useSessions } from '@/features/sessions/services/sessionStore';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { monthOf } from '@/shared/utils/days';
import { correctSession, effectOfCorrecting, isEmptied } from '../services/correctSession';
import { readAllHistory } from '../services/historyReading';
import { isInStoredTally } from '../services/storedTally';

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
  // What a change to an earlier month takes away is known only from all of the history.
  return (corrected, options) =>
    isInStoredTally(monthOf(corrected.day)) && !isAllRead(useSessions.getState())
      ? readAllHistory().then(() => askOrCorrect(corrected, options))
      : askOrCorrect(corrected, options);
}
