// The engine's README.md describes each field.
import { boolean, check, nullable, object, optional, picklist, pipe, union } from 'valibot';
import { isCumulative, SECTION_TYPES, traitsOf } from '@/features/engine';
import { BELL_KG } from '@/features/profile/constants/choices';
import { listOf, numberIn, shortText, wholeNumber } from '@/storage/fieldSchemas';
import { MAX_RUNGS, MAX_SECTIONS, MAX_STEPS, RANGES } from '../constants/ranges';

const inRange = (field) => wholeNumber(RANGES[field].min, RANGES[field].max);

const numbers = (...fields) => Object.fromEntries(fields.map((field) => [field, optional(inRange(field))]));

const stepSchema = pipe(
  object({
    exerciseId: nullable(shortText),
    name: optional(shortText),
    reps: optional(union([inRange('reps'), listOf(inRange('reps'), 2, MAX_RUNGS)])),
    countsUp: optional(boolean()),
    joined: optional(boolean()),
    ...numbers('timeSec', 'sets', 'restSec'),
    perSide: optional(boolean()),
    kg: optional(numberIn(BELL_KG)),
  }),
  check(
    ({ reps, timeSec, countsUp }) => [reps, timeSec, countsUp].filter(Boolean).length === 1,
    'A step has one amount',
  ),
);

export const stepsSchema = listOf(stepSchema, 0, MAX_STEPS);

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
        untilMissed: optional(boolean()),
        steps: stepsSchema,
        ...moreFields,
      }),
      check(hasItsNumbers, 'A section does not fit its type'),
    ),
    1,
    MAX_SECTIONS,
  );
