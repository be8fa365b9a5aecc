import { MAX_SET_REPS } from '@/features/engine';
import { readAmount, readName } from '@/shared/utils/typedInput';

export const MAX_NAME_LENGTH = 30;

const seconds = (min, start) => ({ min, max: 600, start, step: 5, unit: 'seconds' });

/** Each number of a timer, an own workout or one of its steps, and the value that it `start`s on. */
export const RANGES = {
  workSec: seconds(5, 30),
  restSec: seconds(0, 15),
  rounds: { min: 1, max: 99, start: 3 },
  roundRestSec: seconds(0, 60),
  intervalSec: { ...seconds(20, 60), step: 10 },
  intervals: { min: 1, max: 99, start: 10 },
  minutes: { min: 1, max: 90, start: 10, unit: 'minutes' },
  baseReps: { min: 1, max: MAX_SET_REPS, start: 10 },
  timeSec: seconds(5, 30),
  sets: { min: 1, max: 20, start: 1 },
};

export const TIMER_FIELDS = ['workSec', 'restSec', 'rounds'];

/** What a form opens on. */
export const textsOf = (fields, values) =>
  Object.fromEntries(fields.map((field) => [field, String(values?.[field] ?? RANGES[field].start)]));

/** A form's `fields` as `{ values }`, or `{ problems }` by field. One of them may be `name`. */
export function readForm(fields, texts, takenNames = []) {
  const read = fields.map((field) => [
    field,
    field === 'name'
      ? readName(texts.name, { maxLength: MAX_NAME_LENGTH, taken: takenNames })
      : readAmount(texts[field], RANGES[field]),
  ]);
  const pick = (part) => Object.fromEntries(read.map(([field, result]) => [field, result[part]]));
  return read.some(([, result]) => result.problem)
    ? { problems: pick('problem') }
    : { values: pick('value') };
}
