import { blockOfSet, expectedSec, isFullyTimed, setCount, traitsOf } from '@/features/engine';
import { sumOf } from '@/shared/utils/arithmetic';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration, PLAIN_SECONDS_BELOW, shortDuration } from '@/shared/utils/durations';

/** "10:00 · 100 reps". A time that is a guess is marked with ~. */
export function totalOf(t, plan) {
  const reps = sumOf([...Array(setCount(plan)).keys()], (set) => blockOfSet(plan, set).reps ?? 0);
  return dotted(
    `${isFullyTimed(plan) ? '' : '~'}${clockDuration(expectedSec(plan, 1))}`,
    reps > 0 && t('units.reps', { count: reps }),
  );
}

function shapeOf(t, plan) {
  if (traitsOf(plan).settings) return t(`editor.types.${plan.type}`);
  const { timeSec, restSec } = plan.blocks[0];
  if (plan.blocks.length > 1) return t('timer.moves', { moves: plan.blocks.length, seconds: timeSec });
  const isPlain = Math.max(timeSec, restSec) < PLAIN_SECONDS_BELOW;
  return `${isPlain ? timeSec : shortDuration(t, timeSec)}/${shortDuration(t, restSec)} × ${plan.rounds}`;
}

/** "20/10 s × 8 · 3:50". */
export const describeTimer = (t, plan) => dotted(shapeOf(t, plan), totalOf(t, plan));
