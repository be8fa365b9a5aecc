import { blockOfSet, expectedSec, isFullyTimed, setCount } from '@/features/engine';
import { sumOf } from '@/shared/utils/arithmetic';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration, PLAIN_SECONDS_BELOW, shortDuration } from '@/shared/utils/durations';
import { EDITABLE_TYPES } from './ownWorkouts';

/** "10:00 · 100 reps". A time that is a guess is marked with ~. */
export function totalOf(t, plan) {
  const reps = sumOf([...Array(setCount(plan)).keys()], (set) => blockOfSet(plan, set).reps ?? 0);
  return dotted(
    `${isFullyTimed(plan) ? '' : '~'}${clockDuration(expectedSec(plan, 1))}`,
    reps > 0 && t('units.reps', { count: reps }),
  );
}

function shapeOf(t, plan) {
  const [{ type, steps, rounds }] = plan.sections;
  if (EDITABLE_TYPES.includes(type)) return t(`editor.types.${type}`);
  const { timeSec, restSec } = steps[0];
  if (steps.length > 1) return t('timer.moves', { moves: steps.length, seconds: timeSec });
  const isPlain = Math.max(timeSec, restSec) < PLAIN_SECONDS_BELOW;
  return `${isPlain ? timeSec : shortDuration(t, timeSec)}/${shortDuration(t, restSec)} × ${rounds}`;
}

/** "20/10 s × 8 · 3:50". */
export const describeTimer = (t, plan) => dotted(shapeOf(t, plan), totalOf(t, plan));
