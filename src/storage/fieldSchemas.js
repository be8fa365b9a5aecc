import { check, integer, maxValue, minValue, number, pipe, regex, string } from 'valibot';

export const wholeNumber = (min = 0, max = Number.MAX_SAFE_INTEGER) =>
  pipe(number(), integer(), minValue(min), maxValue(max));

export const numberIn = ({ min, max }) => pipe(number(), minValue(min), maxValue(max));

const isRealDate = check((text) => !Number.isNaN(Date.parse(text)), 'Invalid date');

export const instant = pipe(string(), regex(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/), isRealDate);

/** A date with no time or zone, as in `2027-01-06`. */
export const localDay = pipe(
  string(),
  regex(/^\d{4}-\d\d-\d\d$/),
  // Date.parse would take 30 February as a day in March.
  check((day) => new Date(day).getUTCDate() === Number(day.slice(8)), 'Invalid date'),
);
