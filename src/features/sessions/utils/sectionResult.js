import { groupsOf, sumReps } from '@/features/engine';
import { scoreInWords } from './amrapScore';
import { isSetOfReps } from './loggedAmount';

const isFull = ({ reps, target, outcome }) => (target && reps > 0 ? reps >= target : !outcome);

/** The number of an EMOM's last interval in which everything was done. */
export function lastFullInterval({ sets }) {
  const intervals = sets.length > 0 ? groupsOf({ steps: sets }) : [];
  return intervals.findLastIndex((interval) => interval.every(isFull)) + 1;
}

export const intervalsInWords = (t, count, intervalSec) =>
  t(intervalSec === 60 ? 'units.minutesLong' : 'units.rounds', { count });

/** What a section with its sets is scored by, unless that is its time. */
export function sectionScoreInWords(t, section) {
  const { score, steps, sets, untilMissed, intervalSec, capped } = section;
  if (score) return (steps.length > 0 || score.rounds > 0) && scoreInWords(t, score);
  if (untilMissed) return intervalsInWords(t, lastFullInterval(section), intervalSec);
  return (
    capped &&
    sets.some(isSetOfReps) &&
    t('session.atTheCap', { reps: t('units.reps', { count: sumReps(sets) }) })
  );
}

/** "EMOM", or "Circuit" for a timer. */
export const sectionName = (t, { type }) =>
  t(`editor.types.${type}`, { defaultValue: t('editor.types.circuit') });
