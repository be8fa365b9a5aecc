import { clockDuration } from '@/shared/utils/durations';

/** A session's duration, reps, and rounds or sets, each as `{ value, label }`. */
export function sessionStats(t, session) {
  const countsRounds = session.rounds !== undefined || session.sets[0]?.exerciseId === null;
  return [
    { value: clockDuration(session.activeSec), label: t('stats.duration') },
    { value: session.totalReps, label: t('stats.reps') },
    { value: session.rounds ?? session.sets.length, label: t(countsRounds ? 'stats.rounds' : 'stats.sets') },
  ];
}
