import { caseless } from '@/shared/utils/typedInput';
import { isCompleted } from './week';

export const completesAmrap = (session) => isCompleted(session) && session.rounds > 0;

/** What makes attempts comparable: a built-in AMRAP's id, or an own one's length and round. */
export const amrapKeyOf = ({ workoutId, movements }, lengthSec) =>
  workoutId ??
  JSON.stringify([
    lengthSec,
    movements.map(({ exerciseId, name, reps, timeSec }) => [
      exerciseId ?? caseless(name ?? ''),
      reps,
      timeSec,
    ]),
  ]);

/** Above zero if `attempt` is the better: by its rounds, and among equal rounds by its part reps. */
export const compareScores = (attempt, other) =>
  attempt.rounds - other.rounds || attempt.extraReps - other.extraReps;

/** The gap between two scores: in rounds if their part reps are equal, and otherwise in reps. */
export function scoreGapInWords(t, attempt, other) {
  if (attempt.extraReps === other.extraReps)
    return t('units.rounds', { count: Math.abs(attempt.rounds - other.rounds) });
  return t('units.reps', { count: Math.abs(attempt.totalReps - other.totalReps) });
}
