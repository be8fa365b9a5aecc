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

const roundLengths = (splitsMs) => splitsMs.map((split, index) => split - (splitsMs[index - 1] ?? 0));

export const roundSeconds = (splitsMs) => roundLengths(splitsMs).map((ms) => Math.round(ms / 1000));

/** The clock at each tap that still counts. A round taken away is the shortest, which a stray tap made. */
export function countedSplitsMs({ splitsMs, rounds }) {
  const counted = [...splitsMs];
  while (counted.length > rounds) {
    const lengths = roundLengths(counted);
    counted.splice(lengths.lastIndexOf(Math.min(...lengths)), 1);
  }
  return counted;
}

/** "14 rounds + 3". */
export const scoreInWords = (t, { rounds, extraReps }) =>
  t('units.rounds', { count: rounds }) + (extraReps > 0 ? ` + ${extraReps}` : '');
