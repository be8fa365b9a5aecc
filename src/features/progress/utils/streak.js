// `rules` is `{ today, weeklyGoal, pastGoals }`.
import { daysAfter, mondayOf } from '@/shared/utils/days';
import { fillsRing, goalOfWeek, isCompleted } from './week';

/** `days` is the streak, and `metWeeks` the run of weeks met. The rest is about the latest week. */
export const NO_STREAK = { days: 0, metWeeks: 0, trainedDay: '', monday: '', nextMonday: '', ringCount: 0 };

/** The streak in the week of `day`, with the weeks that have ended since judged. */
function inWeekOf(streak, day, rules) {
  if (day < streak.nextMonday) return streak;
  const monday = mondayOf(day);
  const isMissed = streak.nextMonday <= rules.today && streak.ringCount < goalOfWeek(rules, streak.monday);
  const isKept = monday === streak.nextMonday && !isMissed;
  return { ...(isKept ? streak : NO_STREAK), monday, nextMonday: daysAfter(monday, 7), ringCount: 0 };
}

/** The streak after one more session. They must come oldest first. */
export function streakAfter(before, session, rules) {
  // After a flight west, a session can be dated tomorrow.
  const isToCome = session.day > rules.today && session.day > daysAfter(rules.today, 1);
  if (!isCompleted(session) || isToCome) return before;
  const streak = inWeekOf(before, session.day, rules);
  const ringCount = streak.ringCount + Number(fillsRing(session));
  const meetsGoal = fillsRing(session) && ringCount === goalOfWeek(rules, streak.monday);
  return {
    ...streak,
    days: streak.days + Number(session.day !== streak.trainedDay),
    metWeeks: streak.metWeeks + Number(meetsGoal),
    trainedDay: session.day,
    ringCount,
  };
}

export const streakDays = (streak, rules) => inWeekOf(streak, rules.today, rules).days;
