import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';

/** A logged set of a session or run as "8 reps" or "30 s". A failed set of reps is "0 reps", not its time. */
export function loggedAmount(t, workoutId, { exerciseId, reps, durationSec }) {
  const block = WORKOUT_BY_ID[workoutId]?.blocks.find((written) => written.exerciseId === exerciseId);
  return reps > 0 || block?.baseReps
    ? t('units.reps', { count: reps })
    : t('units.seconds', { count: durationSec });
}
