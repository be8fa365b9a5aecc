import { adaptsToRatings, followsProfileRest, WRITTEN_REST_BASE_SEC } from '@/features/engine';
import { canBeEasier, easierStep } from '@/features/programme/utils/easier';
import { targetReps } from '@/features/programme/utils/repTargets';
import { identityOf, usesBell, withSides } from '@/features/programme/utils/workoutFacts';

/** A workout or plan with `change(step)` in the place of each step. */
export const withSteps = (workout, change) => ({
  ...workout,
  sections: workout.sections.map((section) => ({ ...section, steps: section.steps.map(change) })),
});

/** Whether a step takes the weight that is chosen before Start. */
export const takesChosenBell = (step) => usesBell(step) && !step.kg;

export const withBell = (step, kg) => (takesChosenBell(step) ? { ...step, kg } : step);

/** Freezes any workout for the engine. A cumulative challenge takes its `attempt` as it stands. */
export function planOfWorkout(workout, { restBaseSec, repFactor = 1, attempt, bellKg, easier } = {}) {
  const { target } = workout;
  const isEasier = easier && canBeEasier(workout);
  function freeze(step) {
    const reps = step.reps && adaptsToRatings(workout) ? targetReps(step.reps, repFactor) : step.reps;
    const frozen = withBell({ ...withSides(step), reps: attempt?.lastReps ?? reps }, bellKg);
    return isEasier ? easierStep(frozen) : frozen;
  }
  return {
    ...identityOf(workout),
    restBaseSec: followsProfileRest(workout) ? restBaseSec : WRITTEN_REST_BASE_SEC,
    sections: withSteps(workout, freeze).sections,
    ...(isEasier && { easier: true }),
    ...(attempt && { challenge: { attempt: attempt.number, repsBefore: attempt.reps, target } }),
  };
}
