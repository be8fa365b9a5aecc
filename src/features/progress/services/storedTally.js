import { array, boolean, check, literal, object, optional, pipe, record, string, union } from 'valibot';
import { BELL_KG } from '@/features/profile/constants/choices';
import { cumulativeChallenges } from '@/features/programme/services/ownChallengeStore';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { splitsSchema } from '@/features/sessions/services/setsSchema';
import { dayOf, mondayOf, monthOf } from '@/shared/utils/days';
import { instant, localDay, numberIn, shortText, wholeNumber } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';
import { termsOf } from '../utils/tally';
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
  lastDay: localDay,
  lastSetAt: optional(instant),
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
  latest: record(
    string(),
    object({ usedAt: instant, completed: optional(object({ id: shortText, day: localDay })) }),
  ),
  cumulative: record(
    string(),
    object({
      attempts: array(attemptSchema),
      completions: wholeNumber(),
      terms: string(),
    }),
  ),
});

/** At most one item: the `tally` of the `monthCount` stored months up to `lastMonth`, and their `size`. */
export const useStoredTally = createStoredList(
  KEY.tally,
  union([
    object({
      version: literal(TALLY_VERSION),
      lastMonth: shortText,
      monthCount: wholeNumber(),
      size: wholeNumber(),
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

/** The stored months that Home has no use for. It shows this week and the last session. */
export function earlierMonths() {
  const firstRecent = monthOf(mondayOf(dayOf(Date.now())));
  return useSessions
    .getState()
    .storedMonths.slice(0, -1)
    .filter((month) => month < firstRecent);
}

const hasTodaysTerms = ({ cumulative }) =>
  Object.entries(cumulative).every(([id, { terms }]) =>
    cumulativeChallenges().some((challenge) => challenge.id === id && termsOf(challenge) === terms),
  );

export function usableStoredTally() {
  const months = earlierMonths();
  return useStoredTally
    .getState()
    .items.find(
      ({ version, lastMonth, monthCount, tally }) =>
        version === TALLY_VERSION && months[monthCount - 1] === lastMonth && hasTodaysTerms(tally),
    );
}

/** Whether a month is one of those that the stored tally stands in for. */
export const isInStoredTally = (month) =>
  useStoredTally.getState().items.some(({ lastMonth }) => month <= lastMonth);

export const forgetStoredTally = () => useStoredTally.replace([]);
