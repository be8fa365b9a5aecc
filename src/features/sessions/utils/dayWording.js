import { dateOf, daysAfter } from '@/shared/utils/days';

/** "Today", "Yesterday", or the date in a `style` of `formats`. */
export function dayInWords({ t, date }, day, today, style = 'longDay') {
  const nearDays = { [today]: 'history.today', [daysAfter(today, -1)]: 'history.yesterday' };
  return nearDays[day] ? t(nearDays[day]) : date(dateOf(day), style);
}
