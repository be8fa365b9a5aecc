import { readName, readNumber } from '@/shared/utils/typedInput';

export const MAX_NAME_LENGTH = 30;

export const TIMER_RANGES = {
  workSec: { min: 5, max: 600 },
  restSec: { min: 0, max: 600 },
  rounds: { min: 1, max: 99 },
};

/** The form's texts as `{ values }`, or `{ problems }` by field. */
export function readTimerForm(texts, takenNames) {
  const read = [
    ['name', readName(texts.name, { maxLength: MAX_NAME_LENGTH, taken: takenNames })],
    ...Object.entries(TIMER_RANGES).map(([field, range]) => [
      field,
      readNumber(texts[field], { ...range, whole: true }),
    ]),
  ];
  const pick = (part) => Object.fromEntries(read.map(([field, result]) => [field, result[part]]));
  return read.some(([, result]) => result.problem)
    ? { problems: pick('problem') }
    : { values: pick('value') };
}
