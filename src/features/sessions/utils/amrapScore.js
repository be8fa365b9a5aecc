import { sumReps } from '@/features/engine';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';

/** An AMRAP session with this score. Its sets are each movement's total over the whole rounds. */
export function withAmrapScore(session, { rounds, extraReps }) {
  const sets = WORKOUT_BY_ID[session.workoutId].blocks.map(({ exerciseId, baseReps }) => ({
    exerciseId,
    reps: baseReps * rounds,
    durationSec: 0,
  }));
  return { ...session, rounds, extraReps, sets, totalReps: sumReps(sets) + extraReps };
}

/** The clock at each round that still counts. A round added afterwards has no split. */
export const countedSplitsMs = (session) => session.splitsMs.slice(0, session.rounds);

export const roundSeconds = (splitsMs) =>
  splitsMs.map((split, index) => Math.round((split - (splitsMs[index - 1] ?? 0)) / 1000));
