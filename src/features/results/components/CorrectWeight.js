import { chooseBell } from '@/features/programme/services/choiceStore';
import { weightInWords } from '@/features/programme/utils/wording';
import { workoutIdOf } from '@/features/programme/utils/workoutFacts';
import { WeightDialog } from '@/features/progress/components/WeightDialog';
import { useCorrection } from '@/features/progress/hooks/useCorrection';
import { currentTally } from '@/features/progress/services/tallyStore';
import { hasBell, withWeight } from '@/features/sessions/utils/setCorrections';
import { ActionButton } from '@/shared/components/ActionButton';
import { useCopy } from '@/shared/copy';
import { useDialog } from '@/shared/hooks/useDialog';
import { dotted } from '@/shared/utils/dotted';

/** A button for each weight of a session, and one for its kettlebell sets that have none. */
export function CorrectWeight({ session }) {
  const { t } = useCopy();
  const dialog = useDialog();
  const correct = useCorrection();
  const weights = [...new Set(session.sets.filter(hasBell).map(({ kg }) => kg))];

  function reweigh(from, kg) {
    const workoutId = workoutIdOf(session);
    // It is the workout's last bell that was wrong.
    if (weights.length === 1 && currentTally()?.latest[workoutId]?.usedAt === session.endedAt)
      chooseBell(workoutId, kg);
    correct(withWeight(session, from, kg));
  }

  return weights.map((from) => (
    <ActionButton
      key={String(from)}
      icon="edit-2"
      title={dotted(t('session.correctWeight'), weightInWords(t, from))}
      onPress={() => dialog.show(<WeightDialog kg={from} onChoose={(kg) => reweigh(from, kg)} />)}
    />
  ));
}
