import { sessionsOf } from '@/features/progress/utils/attempts';
import { sessionsSince } from '@/features/progress/utils/week';
import { sumOf } from '@/shared/utils/arithmetic';
import { daysAfter, daysSpanned } from '@/shared/utils/days';
import { clockDuration } from '@/shared/utils/durations';

const PACE_DAYS = 14;
const CHART_DAYS = 30;

export const repsOn = (attempt, day) =>
  sumOf(attempt.sessions, (session) => (session.day === day ? session.totalReps : 0));

export const daysStat = (t, days) => ({ value: days, label: t('stats.days', { count: days }) });

/** The time that a completed attempt took, or its days if any set was logged without the player. */
export const tookInWords = (t, { days, activeSec }) =>
  days ? t('units.days', { count: days }) : clockDuration(activeSec);

export const repsLeft = (attempt, target) => Math.max(0, target - attempt.reps);

/** The day that the last two weeks' reps a day would finish it on. Null with no such reps, or none left. */
export function forecastDay(workout, attempt, sessions, today) {
  if (attempt.reps >= workout.target || attempt.reps === 0) return null;
  const days = Math.min(daysSpanned(attempt.firstDay, today), PACE_DAYS);
  const recent = sessionsOf(sessionsSince(sessions, daysAfter(today, 1 - days)), workout);
  const reps = sumOf(recent, (session) => (session.attempt === attempt.number ? session.totalReps : 0));
  return reps === 0 ? null : daysAfter(today, Math.ceil((repsLeft(attempt, workout.target) * days) / reps));
}

/** `{ day, reps }` for each day from the attempt's first session to its last, the latest 30 at most. */
export function repsByDay(attempt) {
  const lastDay = attempt.sessions.at(-1).day;
  const count = Math.min(daysSpanned(attempt.sessions[0].day, lastDay), CHART_DAYS);
  return Array.from({ length: count }, (_, index) => {
    const day = daysAfter(lastDay, index + 1 - count);
    return { day, reps: repsOn(attempt, day) };
  });
}

/** The reps a day, today included, that finish it by its last day. Null with no such day to come, or none left. */
export function repsADay({ target, lastDay }, attempt, today) {
  const left = repsLeft(attempt, target);
  return lastDay >= today && left > 0 ? Math.ceil(left / daysSpanned(today, lastDay)) : null;
}
