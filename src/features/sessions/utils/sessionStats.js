import { hasMovement } from '@/features/programme/utils/wording';
import { clockDuration } from '@/shared/utils/durations';
import { isSetOfReps } from './loggedAmount';

/** Those of a session's duration, reps, and rounds or sets that it has, each as `{ id?, value, label }`. */
export function sessionStats(t, { activeSec, totalReps, rounds, sets, logged }) {
  const countsRounds = rounds !== undefined || sets.some((set) => !hasMovement(set));
  const count = rounds ?? sets.length;
  return [
    !logged && { id: 'duration', value: clockDuration(activeSec), label: t('stats.duration') },
    sets.some(isSetOfReps) && { id: 'reps', value: totalReps, label: t('stats.reps', { count: totalReps }) },
    { value: count, label: t(countsRounds ? 'stats.rounds' : 'stats.sets', { count }) },
  ].filter(Boolean);
}
