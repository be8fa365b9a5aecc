import { adaptsToRatings, followsProfileRest, WRITTEN_REST_BASE_SEC } from '@/features/engine';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { targetReps } from '@/features/programme/utils/repTargets';

/** A workout or plan with `change(step)` in the place of each step. */
export const withSteps = (workout, change) => ({
  ...workout,
  sections: workout.sections.map((section) => ({ ...section, steps: section.steps.map(change) })),
});

/** A step that leaves nothing to the guide. */
export const withSides = (step) => ({
  ...step,
  perSide: step.perSide ?? MOVEMENTS[step.exerciseId]?.perSide,
});

/** Freezes any workout for the engine. A cumulative challenge takes its `attempt` as it stands. */
export function planOfWorkout(workout, { restBaseSec, repFactor = 1, attempt } = {}) {
  const { id, name, target } = workout;
  function freeze(step) {
    const reps = step.reps && adaptsToRatings(workout) ? targetReps(step.reps, repFactor) : step.reps;
    return { ...withSides(step), reps: attempt?.lastReps ?? reps };
  }
  return {
    ...(name ? { templateId: id, name } : { workoutId: id }),
    restBaseSec: followsProfileRest(workout) ? restBaseSec : WRITTEN_REST_BASE_SEC,
    sections: withSteps(workout, freeze).sections,
    ...(attempt && { challenge: { attempt: attempt.number, repsBefore: attempt.reps, target } }),
  };
}
