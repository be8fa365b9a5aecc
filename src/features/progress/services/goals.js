import { usePastGoals, useProfile } from '@/features/profile/services/profileStore';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { dayOf, daysAfter, mondayOf } from '@/shared/utils/days';
import { goalOfWeek, sessionsSince } from '../utils/week';

/** What the streak is judged by, or null while that cannot be read. */
export function currentGoals() {
  const { weeklyGoal, goalChangedAt } = useProfile.getState();
  if (!useProfile.isRead() || !usePastGoals.isRead()) return null;
  return { weeklyGoal, goalChangedAt, pastGoals: usePastGoals.getState().items };
}

const JUST_TRAINED_MS = 3_600_000;

// With sessions that are still to come, it may be the clock that is behind.
function isClockCredible(now, tomorrow) {
  const recent = sessionsSince(useSessions.getState().sessions, dayOf(now));
  const hasJustEnded = ({ endedAt }) => Math.abs(now - Date.parse(endedAt)) < JUST_TRAINED_MS;
  return recent.every(({ day }) => day <= tomorrow) || recent.some(hasJustEnded);
}

/** A goal that was changed while the clock was ahead would hold until that date. This week takes the new one. */
export function settleGoalOfThisWeek() {
  const [goals, now] = [currentGoals(), Date.now()];
  const [monday, tomorrow] = [mondayOf(dayOf(now)), daysAfter(dayOf(now), 1)];
  if (!goals?.pastGoals.some(({ before }) => before > tomorrow) || !isClockCredible(now, tomorrow)) return;
  if (goalOfWeek(goals, monday) === goals.weeklyGoal) return;
  usePastGoals.put({ before: monday, goal: goalOfWeek(goals, daysAfter(monday, -7)) });
  usePastGoals.put({ before: daysAfter(monday, 7), goal: goals.weeklyGoal });
  if (Date.parse(goals.goalChangedAt) > now)
    useProfile.update({ goalChangedAt: new Date(now).toISOString() });
}
