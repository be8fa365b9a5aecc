import { MAX_SET_REPS, minSetReps } from '@/features/engine';
import { AmountDialog } from '@/shared/components/AmountDialog';
import { useCopy } from '@/shared/copy';
import { usePlayer } from '../hooks/usePlayer';

/** Direct entry of a big set's count, which logs it. */
export function RepEntry() {
  const { t } = useCopy();
  const { run, act } = usePlayer();
  return (
    <AmountDialog
      autoFocus
      title={t('player.entryTitle')}
      amount={run.reps}
      range={{ min: minSetReps(run.plan), max: MAX_SET_REPS }}
      confirmTitle={t('player.logSet')}
      onConfirm={(reps) => act({ type: 'finishSet', reps })}
    />
  );
}
