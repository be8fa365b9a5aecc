import { adaptsToRatings, followsProfileRest, traitsOf, WRITTEN_REST_BASE_SEC } from '@/features/engine';
import { targetReps } from '@/features/programme/utils/repTargets';

const blockOfStep = ({ baseReps, timeSec = null, restSec = 0, ...step }, factor) => ({
  ...step,
  reps: baseReps ? targetReps(baseReps, factor) : null,
  timeSec,
  restSec,
});

/** Freezes any workout for the engine. A cumulative challenge takes its `attempt` as it stands. */
export function planOfWorkout(workout, { restBaseSec, repFactor = 1, attempt } = {}) {
  const { id, name, type, target } = workout;
  const blocks = workout.blocks.map((step) => blockOfStep(step, adaptsToRatings(workout) ? repFactor : 1));
  return {
    type,
    ...(name ? { templateId: id, name } : { workoutId: id }),
    restBaseSec: followsProfileRest(workout) ? restBaseSec : WRITTEN_REST_BASE_SEC,
    ...traitsOf(workout).layOut(workout, blocks),
    ...(attempt && { challenge: { attempt: attempt.number, repsBefore: attempt.reps, target } }),
  };
}
