import {
  array,
  check,
  fallback,
  integer,
  maxLength,
  maxValue,
  minLength,
  minValue,
  nonEmpty,
  number,
  pipe,
  regex,
  string,
  transform,
  unknown,
} from 'valibot';
import { logProblem } from '@/shared/services/problems';

/** A field that is worth less than its record: if it is missing or damaged, `standIn` takes its place. */
export const orElse = (schema, standIn) =>
  fallback(schema, (failed) => {
    if (failed?.value !== undefined) logProblem('stored field', failed.issues[0].message);
    return standIn;
  });

/** An id or a name. */
export const shortText = pipe(string(), nonEmpty(), maxLength(100));

export const listOf = (schema, min, max) => pipe(array(schema), minLength(min), maxLength(max));

export const MAX_COUNT = 1_000_000_000;

export const wholeNumber = (min = 0, max = MAX_COUNT) =>
  pipe(number(), integer(), minValue(min), maxValue(max));

/** Milliseconds, up to the end of the year 9999. */
export const milliseconds = wholeNumber(0, 253_402_300_799_999);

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

/** `schema`, for a record that `upgrade` first brings from any earlier format. */
export const upgrading = (upgrade, schema) => pipe(unknown(), transform(upgrade), schema);
