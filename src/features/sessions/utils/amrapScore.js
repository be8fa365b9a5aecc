import { sumReps } from '@/features/engine';

/** An AMRAP session with this score. Its sets are each movement's total over the whole rounds. */
export function withAmrapScore(session, { rounds, extraReps }) {
  const sets = session.movements.map(({ exerciseId, name, reps, timeSec }) => ({
    exerciseId,
    name,
    reps: (reps ?? 0) * rounds,
    durationSec: (timeSec ?? 0) * rounds,
    outcome: reps && rounds === 0 ? 'failed' : undefined,
  }));
  return { ...session, rounds, extraReps, sets, totalReps: sumReps(sets) + extraReps };
}

/** The clock at each round that still counts. A round added afterwards has no split. */
export const countedSplitsMs = (session) => session.splitsMs.slice(0, session.rounds);

export const roundSeconds = (splitsMs) =>
  splitsMs.map((split, index) => Math.round((split - (splitsMs[index - 1] ?? 0)) / 1000));
