import { addWeeks } from 'date-fns/addWeeks';
import { dateOf, dayOf, daysAfter, mondayOf } from '@/shared/utils/days';
import { fillsRing, goalOfWeek, isCompleted } from './week';

/**
 * Replays the history (oldest first) week by week, and returns the day streak on `today`.
 * `onSession` sees each completed session with the streak and the run of met weeks that it brought.
 */
export function replayStreak(sessions, goals, today, onSession) {
  if (sessions.length === 0) return 0;
  // After a flight west, a session can be dated tomorrow.
  const lastDay = daysAfter(today, 1);
  let monday = mondayOf(sessions[0].day);
  let weekStart = dateOf(monday);
  let next = 0;
  let streak = 0;
  let metWeeks = 0;
  let trainedDay = null;

  while (monday <= lastDay) {
    weekStart = addWeeks(weekStart, 1);
    const nextMonday = dayOf(weekStart);
    const goal = goalOfWeek(goals, monday);
    let ringCount = 0;
    for (; next < sessions.length && sessions[next].day < nextMonday; next += 1) {
      const session = sessions[next];
      if (!isCompleted(session) || session.day > lastDay) continue;
      if (session.day !== trainedDay) streak += 1;
      trainedDay = session.day;
      if (fillsRing(session)) {
        ringCount += 1;
        if (ringCount === goal) metWeeks += 1;
      }
      onSession?.(session, { streak, metWeeks });
    }
    if (nextMonday <= today && ringCount < goal) {
      streak = 0;
      metWeeks = 0;
    }
    monday = nextMonday;
  }
  return streak;
}
