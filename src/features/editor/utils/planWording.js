import { blockOfSet, expectedSec, isFullyTimed, partsOf, setCount } from '@/features/engine';
import { weightInWords } from '@/features/programme/utils/wording';
import { stepsOf } from '@/features/programme/utils/workoutFacts';
import { weightsOf } from '@/features/sessions/utils/weights';
import { sumOf } from '@/shared/utils/arithmetic';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration, PLAIN_SECONDS_BELOW, shortDuration } from '@/shared/utils/durations';
import { EDITABLE_TYPES } from './draft';

/** "10:00 · 100 reps". A time that is a guess is marked with ~, and a clock with no end has none. */
export function totalOf(t, plan) {
  if (plan.sections.some(({ untilMissed }) => untilMissed)) return t('editor.untilMissed');
  const reps = sumOf([...Array(setCount(plan)).keys()], (set) =>
    sumOf(partsOf(blockOfSet(plan, set)), (part) => part.reps ?? 0),
  );
  const seconds = expectedSec(plan, 1);
  return dotted(
    seconds > 0 && `${isFullyTimed(plan) ? '' : '~'}${clockDuration(seconds)}`,
    reps > 0 && t('units.reps', { count: reps }),
  );
}

/** "20/10 s × 8", "EMOM", or "3 sections". */
export function shapeOf(t, { sections }) {
  const [{ type, steps, rounds }] = sections;
  if (sections.length > 1) return t('units.sections', { count: sections.length });
  if (EDITABLE_TYPES.includes(type)) return t(`editor.types.${type}`);
  const { timeSec, restSec } = steps[0];
  if (steps.length > 1) return t('timer.moves', { moves: steps.length, seconds: timeSec });
  const isPlain = Math.max(timeSec, restSec) < PLAIN_SECONDS_BELOW;
  return `${isPlain ? timeSec : shortDuration(t, timeSec)}/${shortDuration(t, restSec)} × ${rounds}`;
}

/** "20/10 s × 8 · 3:50". */
export const describeTimer = (t, plan) =>
  dotted(shapeOf(t, plan), totalOf(t, plan), weightInWords(t, weightsOf(stepsOf(plan))));
