import { MAX_SET_REPS } from '@/features/engine';
import { BELL_KG } from '@/features/profile/constants/choices';
import { CHALLENGE_REPS, MAX_NAME_LENGTH, RANGES } from '@/features/programme/constants/ranges';
import { repsText } from '@/features/programme/utils/stepWording';
import { DECIMAL, plain, problem, readAmount, readName, readWeight } from '@/shared/utils/typedInput';
import { readReps } from './ladders';

/** The range of each field that holds a number. */
export const FIELD_RANGES = {
  ...RANGES,
  workSec: { ...RANGES.timeSec, max: 600 },
  minutes: { min: 1, max: 90, start: 10, unit: 'minutes' },
  count: { ...RANGES.reps, max: MAX_SET_REPS },
  target: CHALLENGE_REPS,
  days: { min: 1, max: 999, start: 30 },
  restBeforeSec: RANGES.restAfterSec,
};

function readCap(text) {
  const typed = plain(text);
  if (typed === '') return {};
  const cap = readAmount(DECIMAL.test(typed) ? `${typed} min` : typed, RANGES.capSec);
  return cap.problem?.key === 'problems.outOfRange' ? problem('capOutOfRange') : cap;
}

// `limits` holds what differs from form to form: the `taken` names, and the `maxReps`.
const READERS = {
  name: (text, { taken = [] }) => readName(text, { maxLength: MAX_NAME_LENGTH, taken }),
  movement: (text) => readName(text, { maxLength: MAX_NAME_LENGTH, taken: [] }),
  reps: (text, { maxReps = MAX_SET_REPS }) => readReps(text, { min: 1, max: maxReps }),
  cap: readCap,
  kg: (text) => readWeight(text, BELL_KG),
};

export const readField = (field, text, limits = {}) =>
  READERS[field]?.(text, limits) ?? readAmount(text, FIELD_RANGES[field]);

/** What a form opens on. */
export const textsOf = (fields, values) =>
  Object.fromEntries(fields.map((field) => [field, repsText(values?.[field] ?? FIELD_RANGES[field].start)]));

/** A form's `fields` as `{ values }`, or as `{ problems }` by field, with the `firstWrong`. */
export function readForm(fields, texts, limits) {
  const read = fields.map((field) => [field, readField(field, texts[field], limits)]);
  const pick = (part) => Object.fromEntries(read.map(([field, result]) => [field, result[part]]));
  const [firstWrong] = read.find(([, result]) => result.problem) ?? [];
  return firstWrong ? { problems: pick('problem'), firstWrong } : { values: pick('value') };
}
