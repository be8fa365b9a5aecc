import { outcomeOf } from '@/features/engine';
import { setTarget } from '@/features/programme/utils/wording';
import { shortDuration } from '@/shared/utils/durations';

export const isSetOfReps = ({ reps, outcome, countsUp }) =>
  reps > 0 || (!countsUp && ['failed', 'passed', 'cut'].includes(outcome));

/** A part round can leave a total that two sides cannot share. */
export const isPerSide = ({ perSide, reps }) => Boolean(perSide) && reps % 2 === 0;

export const repsInWords = (t, { reps, perSide }) =>
  setTarget(t, { reps, perSide: isPerSide({ reps, perSide }) });

/** A logged set as "8 reps", "4 each side", "30 s" or "Passed". */
export function loggedAmount(t, set) {
  if (set.outcome === 'passed') return t('session.passed');
  return isSetOfReps(set) ? repsInWords(t, set) : shortDuration(t, set.durationSec);
}

/** One set for each movement, with its totals. */
export function totalsByMovement(sets) {
  const totals = new Map();
  for (const set of sets) {
    const key = JSON.stringify([set.exerciseId, set.name, Boolean(set.perSide), isSetOfReps(set)]);
    const { reps = 0, durationSec = 0 } = totals.get(key) ?? {};
    totals.set(key, {
      ...set,
      key,
      outcome: isSetOfReps(set) ? outcomeOf(reps + set.reps) : undefined,
      reps: reps + set.reps,
      durationSec: durationSec + set.durationSec,
    });
  }
  return [...totals.values()];
}
