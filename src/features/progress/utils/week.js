import { sumOf } from '@/shared/utils/arithmetic';
import { daysOfWeek } from '@/shared/utils/days';

export const RING_MIN_SEC = 300;

export const isCompleted = (session) => session.status === 'completed';

export const fillsRing = (session) => isCompleted(session) && session.activeSec >= RING_MIN_SEC;

/** Logged sets have no time at all, so they are not called short. */
export const isTooShort = (session) => isCompleted(session) && !fillsRing(session) && !session.logged;

/** `goals` is `{ weeklyGoal, pastGoals }`. A week keeps the goal that was in force when it ended. */
export function goalOfWeek({ weeklyGoal, pastGoals }, monday) {
  const later = pastGoals.filter((past) => past.before > monday);
  return later.length === 0 ? weeklyGoal : later.reduce((a, b) => (a.before < b.before ? a : b)).goal;
}

/** Searches from the end, so years of earlier sessions cost nothing. */
export const sessionsSince = (sessions, firstDay) =>
  sessions.slice(sessions.findLastIndex(({ day }) => day < firstDay) + 1);

/** The Monday-to-Sunday week around `today`. */
export function weekSummary(sessions, today) {
  const days = daysOfWeek(today);
  const inWeek = sessionsSince(sessions, days[0]).filter(({ day }) => day <= days[6]);
  const completed = inWeek.filter(isCompleted);
  return {
    ringCount: inWeek.filter(fillsRing).length,
    tooShort: inWeek.filter(isTooShort).length,
    sessionCount: completed.length,
    minutes: Math.round(sumOf(inWeek, (session) => session.activeSec) / 60),
    days: days.map((day) => ({ day, trained: completed.some((session) => session.day === day) })),
  };
}

export const hasTrainedOn = (sessions, day) =>
  sessionsSince(sessions, day).some((session) => session.day === day && isCompleted(session));
