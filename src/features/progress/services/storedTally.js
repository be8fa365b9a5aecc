import { array, boolean, check, literal, object, optional, pipe, record, string, union } from 'valibot';
import { BELL_KG } from '@/features/profile/constants/choices';
import { splitsSchema } from '@/features/sessions/services/setsSchema';
import { instant, localDay, numberIn, shortText, wholeNumber } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';
import { achievementSchema } from './progressStores';

/** Raise this when a rule of the tally changes, so that stored ones are worked out again. */
export const TALLY_VERSION = 2;

const weightsSchema = optional(array(numberIn(BELL_KG)));

const recordSchema = object({
  key: string(),
  value: wholeNumber(),
  sessionId: string(),
  date: instant,
  totalReps: optional(wholeNumber()),
  extraReps: optional(wholeNumber()),
  splitsMs: optional(splitsSchema),
  name: optional(shortText),
  perSide: optional(boolean()),
  intervalSec: optional(wholeNumber()),
  weights: weightsSchema,
  easier: optional(boolean()),
  isQuiet: optional(boolean()),
});

const attemptSchema = object({
  number: wholeNumber(1),
  reps: wholeNumber(),
  activeSec: wholeNumber(),
  firstDay: localDay,
  untimed: optional(boolean()),
  noBestTime: optional(boolean()),
  weights: weightsSchema,
  lastSessionId: shortText,
  lastReps: optional(wholeNumber()),
  completion: optional(
    object({
      id: shortText,
      day: localDay,
      endedAt: instant,
      activeSec: optional(wholeNumber()),
      days: optional(wholeNumber()),
    }),
  ),
});

const tallySchema = object({
  count: wholeNumber(),
  streak: object({
    days: wholeNumber(),
    metWeeks: wholeNumber(),
    trainedDay: string(),
    monday: string(),
    nextMonday: string(),
    ringCount: wholeNumber(),
  }),
  records: record(string(), recordSchema),
  earned: record(string(), achievementSchema),
  cumulative: record(
    string(),
    object({
      attempts: array(attemptSchema),
      completions: wholeNumber(),
    }),
  ),
});

/** At most one item: the `tally` of the `monthCount` stored months up to and including `lastMonth`. */
export const useStoredTally = createStoredList(
  KEY.tally,
  union([
    object({
      version: literal(TALLY_VERSION),
      lastMonth: shortText,
      monthCount: wholeNumber(),
      tally: tallySchema,
    }),
    // One that other rules made is of no use, but it is not damaged.
    object({
      version: pipe(
        wholeNumber(),
        check((version) => version !== TALLY_VERSION),
      ),
    }),
  ]),
  'version',
);
