import { addWeeks } from 'date-fns/addWeeks';
import { getISODay } from 'date-fns/getISODay';
import { set } from 'date-fns/set';
import { clockRunsUntil } from '@/features/engine';
import { dayOf } from '@/shared/utils/days';

const DATED_WEEKS = 8;

// A running clock needs no one: it may well finish in a pocket before the app next runs.
function isCoveredBy(run, reminderAt) {
  if (run?.day !== dayOf(reminderAt)) return false;
  const { at, finishes } = clockRunsUntil(run);
  return finishes || at > reminderAt;
}

/**
 * The `{ id, when }` of each reminder to schedule. A weekly trigger cannot skip one occurrence, so when the
 * trainee has trained and today's is still ahead, that weekday becomes dated ones from next week.
 */
export function reminderTimes({ enabled, weekdays, time }, { trainedToday, run }, now) {
  if (!enabled) return [];
  const [hours, minutes] = time.split(':').map(Number);
  const inWeeks = (weeks) =>
    set(addWeeks(now, weeks), { hours, minutes, seconds: 0, milliseconds: 0 }).getTime();
  const skippedWeekday =
    (trainedToday || isCoveredBy(run, inWeeks(0))) && inWeeks(0) > now ? getISODay(now) : null;
  return weekdays.flatMap((weekday) =>
    weekday === skippedWeekday
      ? Array.from({ length: DATED_WEEKS }, (_, index) => ({
          id: `${weekday}+${index + 1}`,
          when: { at: inWeeks(index + 1) },
        }))
      : [{ id: String(weekday), when: { weekday, time } }],
  );
}
