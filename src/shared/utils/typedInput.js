// Readers return `{ value }`, or `{ problem: { key, values } }` with a copy key that names the cause.

const problem = (name, values) => ({ problem: { key: `problems.${name}`, values } });

const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

// Full-width digits are digits. Normalising everything would also turn "3²" into 32.
const plain = (text) =>
  text
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .trim();

const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
// "1,000" is one to some and a thousand to others, and fits no field either way.
const GROUPED = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** A number within `min` and `max`, with a decimal point or comma. */
export function readNumber(text, { min, max, integerOnly }) {
  const typed = plain(text);
  if (typed === '') return problem('empty');
  if (!DECIMAL.test(typed)) return problem(integerOnly ? 'notDigits' : 'notANumber');
  if (GROUPED.test(typed)) return problem('outOfRange', { min, max });
  const value = Number(typed.replace(',', '.')) || 0;
  if (integerOnly && !Number.isInteger(value)) return problem('notWhole');
  return value < min || value > max ? problem('outOfRange', { min, max }) : { value };
}

// Units in every language of the app, as `caseless` writes them.
const MINUTES = /(\d+(?:[.,]\d+)?) ?(?:M|MINS?|MINUTE[NS]?|DK|DAK|DAKIKA)\.?/.source;
const SECONDS = /(\d+) ?(?:S|SECS?|SECONDS?|SEK|SEKUNDEN?|SN|SANIYE)?\.?/.source;
const WITH_UNITS = new RegExp(`^(?:${MINUTES})? ?(?:${SECONDS})?$`);
const AS_CLOCK = /^(\d*) ?: ?([0-5]\d)$/;

/** Seconds within `range`, from "90", "90 s", "1:30", "1,5 min" or "1 min 30". */
function readDuration(text, range) {
  const typed = caseless(text);
  if (typed === '' || DECIMAL.test(typed)) return readNumber(typed, { ...range, integerOnly: true });
  const [match, minutes = '0', seconds = '0'] = AS_CLOCK.exec(typed) ?? WITH_UNITS.exec(typed) ?? [];
  if (!match) return problem('notADuration');
  return readDuration(String(Math.round(Number(minutes.replace(',', '.')) * 60) + Number(seconds)), range);
}

/** A whole number within `range`, whose `unit` may be 'seconds' or 'minutes'. */
export function readAmount(text, range) {
  if (range.unit === 'seconds') return readDuration(text, range);
  const hasUnit = range.unit === 'minutes' && !DECIMAL.test(plain(text));
  const { value: seconds } = hasUnit ? readDuration(text, { min: 0, max: Infinity }) : {};
  return readNumber(seconds === undefined ? text : String(Number((seconds / 60).toFixed(2))), {
    ...range,
    integerOnly: true,
  });
}

export const characterCount = (text) => [...text].length;

// Turkish pairs İ with i and I with ı, and no one case rule suits every language: all four count as one.
export const caseless = (name) =>
  plain(name)
    .toLowerCase()
    .toUpperCase()
    .replace(/I\u0307/g, 'I')
    .normalize('NFC')
    .replace(/\s+/g, ' ');

/** A trimmed name of up to `maxLength` characters that matches none of `taken`, whatever the case. */
export function readName(text, { maxLength, taken }) {
  const value = text
    .normalize('NFC')
    .replace(/\p{Cc}/gu, ' ')
    .trim();
  if (plain(value) === '') return problem('noName');
  if (characterCount(value) > maxLength) return problem('nameTooLong', { max: maxLength });
  return taken.some((name) => caseless(name) === caseless(value)) ? problem('nameTaken') : { value };
}

/** A 24-hour time as `HH:mm`, from "7:30", "07.30", "7,30", "730" or "7". */
export function readTime(text) {
  const match = /^(\d{1,2})(?:\s*[:., ]?\s*(\d\d))?$/.exec(plain(text));
  const [, hours, minutes = '00'] = match ?? [];
  if (!match || Number(hours) > 23 || Number(minutes) > 59) return problem('notATime');
  return { value: `${hours.padStart(2, '0')}:${minutes}` };
}
