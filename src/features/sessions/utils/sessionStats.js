import { hasMovement } from '@/features/programme/utils/wording';
import { clockDuration } from '@/shared/utils/durations';
import { scoreInFigures } from './amrapScore';
import { isSetOfReps } from './loggedAmount';

/** Those of a session's duration, reps, and rounds or sets that it has, each as `{ id?, value, label }`. */
export function sessionStats(t, { activeSec, totalReps, sections, sets, logged }) {
  const { rounds, extraReps } = sections[0].score ?? {};
  const countsRounds = rounds !== undefined || sets.some((set) => !hasMovement(set));
  const count = rounds ?? sets.filter(({ outcome }) => outcome !== 'passed').length;
  return [
    !logged && { id: 'duration', value: clockDuration(activeSec), label: t('stats.duration') },
    sets.some(isSetOfReps) && { id: 'reps', value: totalReps, label: t('stats.reps', { count: totalReps }) },
    {
      value: scoreInFigures({ rounds: count, extraReps }),
      label: t(countsRounds ? 'stats.rounds' : 'stats.sets', { count }),
    },
  ].filter(Boolean);
}
