import { array, boolean, object, optional, record, string } from 'valibot';
import { MAX_AMRAP_ROUNDS } from '@/features/engine';
import { splitsSchema } from '@/features/sessions/services/sessionSchema';
import { instant, localDay, shortText, wholeNumber } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';
import { achievementSchema } from './progressStores';

/** Raise this when a rule of the tally changes, so that stored ones are worked out again. */
export const TALLY_VERSION = 1;

const recordSchema = object({
  key: string(),
  value: wholeNumber(),
  sessionId: string(),
  date: instant,
  totalReps: optional(wholeNumber()),
});

const finisher = { id: shortText, day: localDay, endedAt: instant };

const attemptSchema = object({
  number: wholeNumber(1),
  reps: wholeNumber(),
  activeSec: wholeNumber(),
  firstDay: localDay,
  untimed: optional(boolean()),
  finisher: optional(object(finisher)),
  completion: optional(
    object({ ...finisher, activeSec: optional(wholeNumber()), days: optional(wholeNumber()) }),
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
      lastSet: optional(object({ reps: wholeNumber(), at: instant })),
    }),
  ),
  bestAmraps: record(
    string(),
    object({ rounds: wholeNumber(1, MAX_AMRAP_ROUNDS), extraReps: wholeNumber(), splitsMs: splitsSchema }),
  ),
});

/** At most one item: the `tally` of the `monthCount` stored months up to and including `lastMonth`. */
export const useStoredTally = createStoredList(
  KEY.tally,
  object({ version: wholeNumber(), lastMonth: shortText, monthCount: wholeNumber(), tally: tallySchema }),
  'version',
);
