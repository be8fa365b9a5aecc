import { MAX_NAME_LENGTH, RANGES } from '@/features/programme/constants/ranges';
import { readAmount, readName } from '@/shared/utils/typedInput';

/** The range of each field of a form. */
export const FIELD_RANGES = {
  ...RANGES,
  workSec: { ...RANGES.timeSec, max: 600 },
  minutes: { min: 1, max: 90, start: 10, unit: 'minutes' },
};

/** What a form opens on. */
export const textsOf = (fields, values) =>
  Object.fromEntries(fields.map((field) => [field, String(values?.[field] ?? FIELD_RANGES[field].start)]));

/** A form's `fields` as `{ values }`, or `{ problems }` by field. One of them may be `name`. */
export function readForm(fields, texts, takenNames = []) {
  const read = fields.map((field) => [
    field,
    field === 'name'
      ? readName(texts.name, { maxLength: MAX_NAME_LENGTH, taken: takenNames })
      : readAmount(texts[field], FIELD_RANGES[field]),
  ]);
  const pick = (part) => Object.fromEntries(read.map(([field, result]) => [field, result[part]]));
  return read.some(([, result]) => result.problem)
    ? { problems: pick('problem') }
    : { values: pick('value') };
}
