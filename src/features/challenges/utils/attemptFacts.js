import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { sumOf } from '@/shared/utils/arithmetic';
import { dateOf, daysAfter } from '@/shared/utils/days';

const SESSIONS_FOR_A_PACE = 2;
const CHART_DAYS = 30;

export const repsOn = (attempt, day) =>
  sumOf(attempt.sessions, (session) => (session.day === day ? session.totalReps : 0));

export const bestSet = (attempt) =>
  Math.max(0, ...attempt.sessions.flatMap((session) => session.sets.map((set) => set.reps)));

export const repsLeft = (attempt, target) => Math.max(0, target - attempt.reps);

/** At the attempt's average so far. Null until there is a pace to go on, and once it is complete. */
export function sessionsLeft(attempt, target) {
  const withReps = attempt.sessions.filter((session) => session.totalReps > 0).length;
  if (attempt.completion || withReps < SESSIONS_FOR_A_PACE) return null;
  return Math.max(1, Math.ceil((repsLeft(attempt, target) * withReps) / attempt.reps));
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
