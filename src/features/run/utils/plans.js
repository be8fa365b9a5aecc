import {
  adaptsToRatings,
  followsProfileRest,
  sidesOf,
  traitsOf,
  WRITTEN_REST_BASE_SEC,
} from '@/features/engine';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { targetReps } from '@/features/programme/utils/repTargets';

export function blockOfStep({ baseReps, timeSec = null, restSec = 0, ...step }, factor = 1) {
  const block = { ...step, perSide: MOVEMENTS[step.exerciseId]?.perSide, timeSec, restSec };
  return { ...block, reps: baseReps ? sidesOf(block) * targetReps(baseReps, factor) : null };
}

/** Freezes any workout for the engine. A cumulative challenge takes its `attempt` as it stands. */
export function planOfWorkout(workout, { restBaseSec, repFactor = 1, attempt } = {}) {
  const { id, name, type, target } = workout;
  const blocks = workout.blocks.map((step) =>
    blockOfStep(
      { ...step, baseReps: attempt?.lastReps ?? step.baseReps },
      adaptsToRatings(workout) ? repFactor : 1,
    ),
  );
  return {
    type,
    ...(name ? { templateId: id, name } : { workoutId: id }),
    restBaseSec: followsProfileRest(workout) ? restBaseSec : WRITTEN_REST_BASE_SEC,
    ...traitsOf(workout).layOut(workout, blocks),
    ...(attempt && { challenge: { attempt: attempt.number, repsBefore: attempt.reps, target } }),
  };
}
