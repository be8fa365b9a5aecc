import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { onForegroundChange } from '../services/foreground';
import { dayOf } from '../utils/days';

// Nothing reports a change of clock or time zone, so the date is also checked this often.
const RECHECK_MS = 60_000;

function watchDate(onChange) {
  let timer;
  function check() {
    const now = Date.now();
    clearTimeout(timer);
    timer = setTimeout(check, Math.min(RECHECK_MS, startOfDay(addDays(now, 1)) - now));
    onChange();
  }
  check();
  const stopListening = onForegroundChange(check);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

const today = () => dayOf(Date.now());

/** The local date, which rolls over at midnight. */
export const useToday = () => useSyncExternalStore(watchDate, today);
