import { streakDays } from '@/features/progress/utils/streak';
import { weekSummary } from '@/features/progress/utils/week';
import { dateOf, daysAfter, mondayOf } from '@/shared/utils/days';

/**
 * What the widget shows now, and under `upcoming` what takes over at each of the next two week starts if
 * no session is added. After the second, nothing changes any more: an empty week has ended any streak.
 */
export function widgetData(t, { sessions, streak }, goals, today) {
  const valuesOn = (day) => ({
    sessions: weekSummary(sessions, day).ringCount,
    goal: goals.weeklyGoal,
    streak: streakDays(streak, { ...goals, today: day }),
  });
  const mondays = [7, 14].map((days) => daysAfter(mondayOf(today), days));
  return {
    ...valuesOn(today),
    labels: { week: t('home.title'), streak: t('stats.dayStreak') },
    upcoming: mondays.map((monday) => ({ from: dateOf(monday).getTime(), ...valuesOn(monday) })),
  };
}
