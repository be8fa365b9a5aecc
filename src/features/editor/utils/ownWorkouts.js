import { restSecAfterSet, SECTION_TYPES, setCount, traitsOf } from '@/features/engine';
import { planOfWorkout } from '@/features/run/utils/plans';

const MAX_SETS = 1000;

export const EDITABLE_TYPES = Object.keys(SECTION_TYPES).filter((type) => SECTION_TYPES[type].inEditor);

/** What is wrong with a workout whose numbers are each in range, as `{ key, values }`, or null. */
export function problemOfWorkout(workout) {
  const [{ steps, intervalSec }] = workout.sections;
  if (steps.length === 0) return { key: 'problems.noSteps' };
  if (steps.some(({ timeSec }) => timeSec > intervalSec)) return { key: 'problems.stepTooLong' };
  const sets = setCount(planOfWorkout(workout));
  return sets > MAX_SETS ? { key: 'problems.tooManySets', values: { sets, max: MAX_SETS } } : null;
}

/** A built-in workout as an own one, with the reps and rests that its `plan` has for this trainee. */
export function copyOfWorkout(plan, restScale) {
  const [section] = plan.sections;
  const { settings, stepSettings } = traitsOf(section);
  const only = (fields, values) => Object.fromEntries(fields.map((field) => [field, values[field]]));
  const restAfter = (index) => restSecAfterSet(plan, index, restScale);
  const steps = section.steps.map(({ exerciseId, reps, timeSec }, index) => ({
    exerciseId,
    reps,
    timeSec,
    ...only(stepSettings, { sets: 1, restSec: restAfter(index) }),
  }));
  const numbers = only(settings, { ...section, roundRestSec: restAfter(steps.length - 1) });
  return { sections: [{ type: section.type, ...numbers, steps }] };
}
