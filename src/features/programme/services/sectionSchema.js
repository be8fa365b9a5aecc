// The engine's README.md describes each field.
import { boolean, check, nullable, object, optional, picklist, pipe } from 'valibot';
import { isCumulative, SECTION_TYPES, traitsOf } from '@/features/engine';
import { BELL_KG } from '@/features/profile/constants/choices';
import { listOf, numberIn, shortText, wholeNumber } from '@/storage/fieldSchemas';
import { MAX_SECTIONS, MAX_STEPS, RANGES } from '../constants/ranges';

const numbers = (...fields) =>
  Object.fromEntries(
    fields.map((field) => [field, optional(wholeNumber(RANGES[field].min, RANGES[field].max))]),
  );

const stepSchema = pipe(
  object({
    exerciseId: nullable(shortText),
    name: optional(shortText),
    ...numbers('reps', 'timeSec', 'sets', 'restSec'),
    perSide: optional(boolean()),
    kg: optional(numberIn(BELL_KG)),
  }),
  check(({ reps, timeSec }) => Boolean(reps) !== Boolean(timeSec), 'A step has reps or a time'),
);

export const stepsSchema = listOf(stepSchema, 1, MAX_STEPS);

export const sectionTypeSchema = picklist(Object.keys(SECTION_TYPES));

function hasItsNumbers(section) {
  const { count, blockAt } = traitsOf(section).layOut(section);
  return Number.isFinite(count) !== isCumulative({ sections: [section] }) && blockAt(0).timeSec !== undefined;
}

/** The sections of a workout, or with `moreFields` those of a plan. */
export const sectionsSchema = (moreFields) =>
  listOf(
    pipe(
      object({
        type: sectionTypeSchema,
        ...numbers('rounds', 'roundRestSec', 'intervalSec', 'intervals', 'capSec', 'restAfterSec'),
        steps: stepsSchema,
        ...moreFields,
      }),
      check(hasItsNumbers, 'A section does not fit its type'),
    ),
    1,
    MAX_SECTIONS,
  );
