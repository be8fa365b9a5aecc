import { MAX_SET_REPS, minSetReps, sidesOf } from '@/features/engine';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { movementName } from '@/features/programme/utils/wording';
import { useCorrection } from '@/features/progress/hooks/useCorrection';
import { isSetOfReps } from '@/features/sessions/utils/loggedAmount';
import { withoutSet, withSetCount, withSetSeconds } from '@/features/sessions/utils/setCorrections';
import { ActionButton } from '@/shared/components/ActionButton';
import { AmountDialog } from '@/shared/components/AmountDialog';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { color } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';

const SET_SEC = { min: 0, max: 3 * 3600, step: 5, unit: 'seconds' };

const secondsOf = (t, session, index) => ({
  label: t('session.seconds'),
  amount: session.sets[index].durationSec,
  range: SET_SEC,
  corrected: (seconds) => withSetSeconds(session, index, seconds),
});

function countOf(t, session, index) {
  const set = session.sets[index];
  const range = { min: minSetReps(session), max: MAX_SET_REPS * sidesOf(MOVEMENTS[set.exerciseId] ?? {}) };
  return { amount: set.reps, range, corrected: (reps) => withSetCount(session, index, reps) };
}

/** Corrects or removes a saved set. */
export function SetDialog({ session, index }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const correct = useCorrection();
  const set = session.sets[index];
  const { corrected, ...field } = (isSetOfReps(set) ? countOf : secondsOf)(t, session, index);

  function remove() {
    dialog.close();
    correct(withoutSet(session, index));
  }

  return (
    <AmountDialog
      {...field}
      title={dotted(`${t('player.set')} ${index + 1}`, movementName(t, set))}
      confirmTitle={t('actions.save')}
      onConfirm={(amount) => correct(corrected(amount))}
      otherAnswer={<ActionButton title={t('session.removeSet')} tint={color.danger} onPress={remove} />}
      deletes="other"
    />
  );
}
