import { plain, problem } from './text';

export const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
// "1,000" is one to some and a thousand to others.
export const GROUPED = /^[1-9]\d{0,2}[.,]\d{3}(?!\d)/;

export const decimalOf = (digits) => Number(digits.replace(',', '.')) || 0;

/** `value`, if it is within `min` and `max`. */
export function within(value, { min, max, integerOnly }) {
  if (integerOnly && !Number.isInteger(value)) return problem('notWhole');
  return value < min || value > max ? problem('outOfRange', { min, max }) : { value };
}

/** A number within `range`, with a decimal point or comma. A whole one may have its thousands marked. */
export function readNumber(text, range) {
  const typed = plain(text);
  if (typed === '') return problem('empty');
  if (range.integerOnly && /^[1-9]\d{0,2}([.,\s]\d{3})+$/.test(typed))
    return within(Number(typed.replace(/\D/g, '')), range);
  if (!DECIMAL.test(typed)) return problem(range.integerOnly ? 'notDigits' : 'notANumber');
  if (GROUPED.test(typed)) return problem('outOfRange', { min: range.min, max: range.max });
  return within(decimalOf(typed), range);
}
