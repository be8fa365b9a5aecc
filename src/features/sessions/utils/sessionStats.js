import { traitsOf } from '@/features/engine';
import { hasMovement } from '@/features/programme/utils/wording';
import { clockDuration } from '@/shared/utils/durations';
import { scoreInFigures } from './amrapScore';
import { isSetOfReps } from './loggedAmount';
import { lastFullInterval, sectionScoreInWords } from './sectionResult';
import { sectionsOf } from './sections';

const wasDone = ({ outcome, reps }) => outcome !== 'passed' && !(outcome === 'cut' && reps === 0);

function countOf(t, session) {
  const [section, ...later] = sectionsOf(session);
  const counted = (unit, count, value = count) => ({ value, label: t(`stats.${unit}`, { count }) });
  if (later.length > 0) return counted('sections', later.length + 1);
  const { score, sets, untilMissed, intervalSec } = section;
  if (score) return sectionScoreInWords(t, section) && counted('rounds', score.rounds, scoreInFigures(score));
  if (untilMissed) return counted(intervalSec === 60 ? 'minutes' : 'rounds', lastFullInterval(section));
  if (sets.every(hasMovement)) return counted('sets', sets.filter(wasDone).length);
  return !traitsOf(section).forTime && counted('rounds', sets.length);
}

/** Those of a session's duration, reps, and rounds or sets that it has, each as `{ id?, value, label }`. */
export function sessionStats(t, session) {
  const { activeSec, totalReps, sets, logged } = session;
  return [
    !logged && { id: 'duration', value: clockDuration(activeSec), label: t('stats.duration') },
    sets.some(isSetOfReps) && { id: 'reps', value: totalReps, label: t('stats.reps', { count: totalReps }) },
    countOf(t, session),
  ].filter(Boolean);
}
