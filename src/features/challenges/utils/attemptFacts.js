import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { sessionsOf } from '@/features/progress/utils/attempts';
import { sessionsSince } from '@/features/progress/utils/week';
import { clamp, sumOf } from '@/shared/utils/arithmetic';
import { dateOf, daysAfter } from '@/shared/utils/days';

const PACE_DAYS = 14;
const CHART_DAYS = 30;

export const repsOn = (attempt, day) =>
  sumOf(attempt.sessions, (session) => (session.day === day ? session.totalReps : 0));

export const bestSet = (attempt) =>
  Math.max(0, ...attempt.sessions.flatMap((session) => session.sets.map((set) => set.reps)));

export const repsLeft = (attempt, target) => Math.max(0, target - attempt.reps);

/** The day that the last two weeks' reps a day would finish it on. Null with no such reps, or once complete. */
export function forecastDay(workout, attempt, sessions, today) {
  if (attempt.completion || attempt.reps === 0) return null;
  const daysUnderWay = differenceInCalendarDays(dateOf(today), dateOf(attempt.firstDay)) + 1;
  const days = clamp(daysUnderWay, { min: 1, max: PACE_DAYS });
  const recent = sessionsOf(sessionsSince(sessions, daysAfter(today, 1 - days)), workout);
  const reps = sumOf(recent, (session) => (session.attempt === attempt.number ? session.totalReps : 0));
  return reps === 0 ? null : daysAfter(today, Math.ceil((repsLeft(attempt, workout.target) * days) / reps));
}

/** `{ day, reps }` for each day from the attempt's first session to its last, the latest 30 at most. */
export function repsByDay(attempt) {
  const lastDay = attempt.sessions.at(-1).day;
  const span = differenceInCalendarDays(dateOf(lastDay), dateOf(attempt.sessions[0].day)) + 1;
  const count = Math.min(span, CHART_DAYS);
  return Array.from({ length: count }, (_, index) => {
    const day = daysAfter(lastDay, index + 1 - count);
    return { day, reps: repsOn(attempt, day) };
  });
}
