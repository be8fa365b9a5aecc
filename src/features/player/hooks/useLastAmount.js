import { useMemo } from 'react';
import { blockOfSet, partsOf } from '@/features/engine';
import { movementKeyOf } from '@/features/programme/utils/movementNames';
import { weightInWords } from '@/features/programme/utils/wording';
import { workoutIdOf } from '@/features/programme/utils/workoutFacts';
import { useLastSession } from '@/features/progress/hooks/useHistory';
import { loggedAmount } from '@/features/sessions/utils/loggedAmount';
import { sectionsOf } from '@/features/sessions/utils/sections';
import { useCopy } from '@/shared/copy';

/** What the set being worked, or about to be, came to last time: the same movement's set in the same place. */
export function useLastAmount({ plan, sets }) {
  const { t } = useCopy();
  const last = useLastSession(workoutIdOf(plan));
  const block = blockOfSet(plan, sets.length);
  return useMemo(() => {
    if (!last || (block.reps === null && !block.countsUp)) return undefined;
    const isSame = (movement) => movementKeyOf(movement) === movementKeyOf(block);
    const place = sets.flatMap((_, setNumber) => partsOf(blockOfSet(plan, setNumber))).filter(isSame).length;
    const set = sectionsOf(last)
      .flatMap((section) => (section.score ? [] : section.sets))
      .filter(isSame)[place];
    return (
      set &&
      set.outcome !== 'passed' &&
      [loggedAmount(t, set), set.kg !== block.kg && weightInWords(t, set.kg)].filter(Boolean).join(', ')
    );
  }, [t, last, block, plan, sets]);
}
