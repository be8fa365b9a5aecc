import { restSecAfterSet, setCount, sidesOf, traitsOf, WORKOUT_TYPES } from '@/features/engine';
import { planOfWorkout } from '@/features/run/utils/plans';

export const MAX_STEPS = 30;
const MAX_SETS = 1000;

export const EDITABLE_TYPES = Object.keys(WORKOUT_TYPES).filter((type) => WORKOUT_TYPES[type].settings);

/** What is wrong with a workout whose numbers are each in range, as `{ key, values }`, or null. */
export function problemOfWorkout(workout) {
  if (workout.blocks.length === 0) return { key: 'problems.noSteps' };
  if (workout.blocks.some(({ timeSec }) => timeSec > workout.intervalSec))
    return { key: 'problems.stepTooLong' };
  const sets = setCount(planOfWorkout(workout));
  return sets > MAX_SETS ? { key: 'problems.tooManySets', values: { sets, max: MAX_SETS } } : null;
}

/** A built-in workout as an own one, with the reps and rests that its `plan` has for this trainee. */
export function copyOfWorkout(workout, plan, restScale) {
  const { settings, stepSettings } = traitsOf(workout);
  const only = (fields, values) => Object.fromEntries(fields.map((field) => [field, values[field]]));
  const restAfter = (index) => restSecAfterSet(plan, index, restScale);
  const blocks = plan.blocks.map((block, index) => ({
    exerciseId: block.exerciseId,
    ...(block.reps ? { baseReps: block.reps / sidesOf(block) } : { timeSec: block.timeSec }),
    ...only(stepSettings, { sets: 1, restSec: restAfter(index) }),
  }));
  return {
    type: workout.type,
    ...only(settings, { ...workout, roundRestSec: restAfter(blocks.length - 1) }),
    blocks,
  };
}
