import { WRITTEN_REST_BASE_SEC } from '@/features/engine';
import { adaptsToRatings, targetReps } from '@/features/programme/utils/repTargets';

const EMOM_SEC = 60;

const timedBlock = (timeSec, restSec) => ({ exerciseId: null, reps: null, timeSec, restSec });

function blocksOf(workout, repFactor) {
  if (workout.type === 'amrap') return [timedBlock(workout.minutes * 60, 0)];
  const factor = adaptsToRatings(workout) ? repFactor : 1;
  return workout.blocks.map(({ exerciseId, baseReps, timeSec = null, restSec }) => ({
    exerciseId,
    reps: baseReps ? targetReps(baseReps, factor) : null,
    timeSec: workout.type === 'emom' ? EMOM_SEC : timeSec,
    restSec,
  }));
}

/** Interval timers run the numbers that were typed, whatever the profile says. */
export const followsProfileRest = ({ type }) => type !== 'interval';

/** Freezes a workout for the engine. A cumulative challenge takes its `attempt` as it stands. */
export function planOfWorkout(workout, { restBaseSec, repFactor = 1, attempt }) {
  const { id, type, target } = workout;
  return {
    type,
    workoutId: id,
    rounds: type === 'challenge' ? null : (workout.rounds ?? 1),
    restBaseSec: followsProfileRest(workout) ? restBaseSec : WRITTEN_REST_BASE_SEC,
    blocks: blocksOf(workout, repFactor),
    ...(attempt && { challenge: { attempt: attempt.number, repsBefore: attempt.reps, target } }),
  };
}

export const planOfTemplate = ({ id, name, workSec, restSec, rounds }) => ({
  type: 'interval',
  templateId: id,
  name,
  rounds,
  restBaseSec: WRITTEN_REST_BASE_SEC,
  blocks: [timedBlock(workSec, restSec)],
});
