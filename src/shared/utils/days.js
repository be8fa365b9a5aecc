// A day is a local date as text, such as `2027-01-06`. Days sort as text, and no time zone can move one.
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

export const dayOf = (time) => lightFormat(time, 'yyyy-MM-dd');

export const dateOf = (day) => parseISO(day);

export const daysAfter = (day, count) => dayOf(addDays(dateOf(day), count));

/** Both ends count. */
export const daysSpanned = (first, last) =>
  Math.abs(differenceInCalendarDays(dateOf(last), dateOf(first))) + 1;

export const mondayOf = (day) => dayOf(startOfISOWeek(dateOf(day)));

/** Monday to Sunday. */
export const daysOfWeek = (day) => [0, 1, 2, 3, 4, 5, 6].map((offset) => daysAfter(mondayOf(day), offset));

/** As in `2027-01`. */
export const monthOf = (day) => day.slice(0, 7);
