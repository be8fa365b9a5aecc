import { DECIMAL, decimalOf, GROUPED, readNumber, within } from './numbers';
import { caseless, problem } from './text';

// Units in every language of the app, as `caseless` writes them.
const HOUR = /(?:H|HRS?|HOURS?|STD|STUNDEN?|SA|SAAT)\.?/.source;
const MINUTE = /(?:M|MINS?|MINUTE[NS]?|DK|DAK|DAKIKA)\.?/.source;
const SECOND = /(?:S|SECS?|SECONDS?|SEK|SEKUNDEN?|SN|SANIYE)\.?/.source;

const NUMBER = /(\d+(?:[.,]\d+)?) ?/.source;
const WITH_UNITS = new RegExp(`^(?:${NUMBER}${HOUR} ?)?(?:${NUMBER}${MINUTE} ?)?(?:(\\d+) ?(${SECOND})?)?$`);
const AS_CLOCK = new RegExp(
  `^(\\d*) ?: ?([0-5]\\d)(?: ?: ?([0-5]\\d))? ?(?:(${HOUR})|${MINUTE}|${SECOND})?$`,
);
// "1.30 min" is 78 seconds to some and 90 to others. "2.00 min" is the same to all, but not a bare "2.00".
const POINT_FOR_COLON = new RegExp(`^(\\d+)[.,](?!00 ?[A-Z])([0-5]\\d) ?(?:(${HOUR})|${MINUTE})?$`);

const secondsOf = (hours = '0', minutes = '0', seconds = '0') =>
  Math.round(decimalOf(hours) * 3600 + decimalOf(minutes) * 60) + Number(seconds);

function clockSeconds(typed) {
  const [match, first, second, third, hourUnit] = AS_CLOCK.exec(typed) ?? [];
  if (!match) return null;
  return third || hourUnit ? secondsOf(first, second, third) : secondsOf('0', first, second);
}

function unitSeconds(typed) {
  const [match, hours, minutes, last, lastUnit] = WITH_UNITS.exec(typed) ?? [];
  if (!match) return null;
  // A last number with no unit takes the next smaller one: "1 h 30", "1 min 30".
  return hours && !minutes && !lastUnit ? secondsOf(hours, last) : secondsOf(hours, minutes, last);
}

const UNITS = {
  seconds: { length: 1, unreadable: 'notADuration' },
  minutes: { length: 60, unreadable: 'notMinutes' },
};

/**
 * A whole number within `range`. If its `unit` is 'seconds' or 'minutes', it may be typed as a duration:
 * "90 s", "1:30", "1:30 min", "1,5 min", "1 min 30", "1:30:00" or "1 h".
 */
export function readAmount(text, { min, max, unit }) {
  const typed = caseless(text);
  const range = { min, max, integerOnly: true };
  const isBare = typed === '' || DECIMAL.test(typed);
  if (!UNITS[unit] || (isBare && unit === 'minutes')) return readNumber(typed, range);

  const [ambiguous, whole, part, hourUnit] = POINT_FOR_COLON.exec(typed) ?? [];
  if (ambiguous) return problem('pointForColon', { clock: `${whole}:${part}${hourUnit ? ':00' : ''}` });
  if (isBare) return readNumber(typed, range);

  const seconds = clockSeconds(typed) ?? unitSeconds(typed);
  if (seconds === null) return problem(UNITS[unit].unreadable);
  return GROUPED.test(typed)
    ? problem('outOfRange', { min, max })
    : within(seconds / UNITS[unit].length, range);
}
