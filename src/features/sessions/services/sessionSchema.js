import { array, boolean, check, object, optional, picklist, pipe, transform } from 'valibot';
import { MAX_AMRAP_ROUNDS } from '@/features/engine';
import { MAX_SECTIONS } from '@/features/programme/constants/ranges';
import { sectionTypeSchema, stepsSchema } from '@/features/programme/services/sectionSchema';
import { RATINGS } from '@/features/programme/utils/repTargets';
import { sumOf } from '@/shared/utils/arithmetic';
import { instant, listOf, localDay, orElse, shortText, wholeNumber } from '@/storage/fieldSchemas';
import { splitsFor, withScoredSets } from '../utils/amrapScore';
import { MAX_SAVED_SETS, packedSetsSchema, splitsSchema } from './setsSchema';

export const statusSchema = picklist(['completed', 'abandoned']);

const scoreSchema = pipe(
  object({
    rounds: orElse(wholeNumber(0, MAX_AMRAP_ROUNDS)),
    extraReps: orElse(wholeNumber(), 0),
    splitsMs: orElse(splitsSchema, []),
  }),
  transform(({ splitsMs, rounds = splitsMs.length, extraReps }) => ({
    rounds,
    extraReps,
    splitsMs: splitsFor({ rounds, splitsMs }, rounds),
  })),
);

const sectionSchema = pipe(
  object({
    type: sectionTypeSchema,
    setCount: wholeNumber(0, MAX_SAVED_SETS),
    activeSec: wholeNumber(),
    roundSizes: orElse(array(wholeNumber(0, MAX_SAVED_SETS))),
    intervalSec: orElse(wholeNumber()),
    capSec: orElse(wholeNumber()),
    rounds: orElse(wholeNumber()),
    roundRestSec: orElse(wholeNumber()),
    untilMissed: orElse(boolean()),
    capped: orElse(boolean()),
    noBestTime: orElse(boolean()),
    steps: orElse(stepsSchema),
    score: optional(scoreSchema),
  }),
  check(({ score, steps }) => !score || Boolean(steps), 'Its round is missing'),
);

export const sessionSchema = pipe(
  object({
    id: shortText,
    workoutId: orElse(shortText),
    templateId: orElse(shortText),
    name: orElse(shortText),
    day: localDay,
    startedAt: instant,
    endedAt: instant,
    activeSec: wholeNumber(),
    status: statusSchema,
    sets: packedSetsSchema,
    sections: listOf(sectionSchema, 1, MAX_SECTIONS),
    totalReps: wholeNumber(),
    plannedSets: orElse(wholeNumber(0, MAX_SAVED_SETS)),
    rating: orElse(picklist(RATINGS)),
    noBestTime: orElse(boolean()),
    attempt: orElse(wholeNumber(1)),
    logged: orElse(boolean()),
    easier: orElse(boolean()),
    enteredAt: orElse(instant),
  }),
  check((session) => Boolean(session.workoutId ?? session.name), 'It has no workout and no name'),
  check(
    ({ sets, sections }) => sets.length === sumOf(sections, ({ setCount }) => setCount),
    'Its sets do not fit its sections',
  ),
  transform(withScoredSets),
);
