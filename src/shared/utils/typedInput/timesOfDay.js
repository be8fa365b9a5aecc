import { caseless, problem } from './text';

// In English and Turkish, as `caseless` writes them. Turkish puts its mark first.
const MARK = /(A\.? ?M\.?|ÖÖ)|(P\.? ?M\.?|ÖS)|UHR$/;

/** A time as 24-hour `HH:mm`, from "7:30", "07.30", "7,30", "730", "7", "6pm" or "18 Uhr". */
export function readTime(text) {
  const typed = caseless(text);
  const [, morning, afternoon] = MARK.exec(typed) ?? [];
  const [match, typedHours, minutes = '00'] =
    /^(\d{1,2})(?: ?[:., ]? ?(\d\d))?$/.exec(typed.replace(MARK, ' ').trim()) ?? [];
  const hours = Number(typedHours);
  const twelveHour = morning ?? afternoon;
  const fits = twelveHour ? hours >= 1 && hours <= 12 : hours <= 23;
  if (!match || !fits || Number(minutes) > 59) return problem('notATime');
  const dayHours = twelveHour ? (hours % 12) + (afternoon ? 12 : 0) : hours;
  return { value: `${String(dayHours).padStart(2, '0')}:${minutes}` };
}
