import { useMemo } from 'react';
import { blockOfSet, partsOf, spanOfSet } from '@/features/engine';
import { movementKeyOf } from '@/features/programme/utils/movementNames';
import { weightInWords } from '@/features/programme/utils/wording';
import { workoutIdOf } from '@/features/programme/utils/workoutFacts';
import { useLastSession } from '@/features/progress/hooks/useHistory';
import { loggedAmount } from '@/features/sessions/utils/loggedAmount';
import { sectionsOf } from '@/features/sessions/utils/sections';
import { useCopy } from '@/shared/copy';

/** What the current set came to last time: that movement's set in the same place of its section. */
export function useLastAmount({ plan, sets }) {
  const { t } = useCopy();
  const last = useLastSession(workoutIdOf(plan));
  const block = blockOfSet(plan, sets.length);
  return useMemo(() => {
    if (!last || (block.reps === null && !block.countsUp)) return undefined;
    const isSame = (movement) => movementKeyOf(movement) === movementKeyOf(block);
    const { index, first } = spanOfSet(plan, sets.length);
    const place = sets
      .slice(first)
      .flatMap((_, number) => partsOf(blockOfSet(plan, first + number)))
      .filter(isSame).length;
    const section = sectionsOf(last)[index];
    const set = section && !section.score && section.sets.filter(isSame)[place];
    return (
      set &&
      set.outcome !== 'passed' &&
      [loggedAmount(t, set), set.kg !== block.kg && weightInWords(t, set.kg)].filter(Boolean).join(', ')
    );
  }, [t, last, block, plan, sets]);
}
