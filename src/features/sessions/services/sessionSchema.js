import { boolean, check, custom, nullable, object, optional, picklist, pipe, transform } from 'valibot';
import { MAX_AMRAP_ROUNDS, MAX_SET_REPS, traitsOf, WORKOUT_TYPES } from '@/features/engine';
import { BELL_KG } from '@/features/profile/constants/choices';
import { RATINGS } from '@/features/programme/utils/repTargets';
import {
  instant,
  listOf,
  localDay,
  MAX_COUNT,
  milliseconds,
  numberIn,
  orElse,
  shortText,
  wholeNumber,
} from '@/storage/fieldSchemas';
import { withAmrapScore } from '../utils/amrapScore';
import { upgradeSession, withSides } from '../utils/firstRelease';

const MAX_SETS = 10_000;
const isCount = (value) => Number.isInteger(value) && value >= 0 && value <= MAX_COUNT;

// What a set may have beside its movement, reps and seconds.
const EXTRAS = {
  name: (name) => typeof name === 'string',
  outcome: (outcome) => ['failed', 'passed', 'stopped'].includes(outcome),
  target: isCount,
  perSide: (perSide) => typeof perSide === 'boolean',
};

function packSet({ exerciseId, reps, durationSec, ...extras }) {
  const hasExtras = Object.values(extras).some((value) => value !== undefined);
  return hasExtras ? [exerciseId, reps, durationSec, extras] : [exerciseId, reps, durationSec];
}

// Sets are most of the history, so each is stored as a short list.
export const packSets = (record) => ({ ...record, sets: record.sets.map(packSet) });

const unpackSet = (set) => ({ exerciseId: set[0], reps: set[1], durationSec: set[2], ...set[3] });

const isPackedSet = (set) =>
  Array.isArray(set) &&
  (set[0] === null || typeof set[0] === 'string') &&
  isCount(set[1]) &&
  isCount(set[2]) &&
  (!set[3] || Object.keys(set[3]).every((field) => EXTRAS[field]?.(set[3][field]) === true));

export const packedSetsSchema = pipe(
  // One check for the list: a schema for each of 100,000 sets would double the time to read them.
  custom((sets) => Array.isArray(sets) && sets.length <= MAX_SETS && sets.every(isPackedSet), 'Invalid sets'),
  transform((sets) => sets.map(unpackSet)),
);

export const statusSchema = picklist(['completed', 'abandoned']);

export const typeSchema = picklist(Object.keys(WORKOUT_TYPES));

export const splitsSchema = listOf(milliseconds, 0, MAX_AMRAP_ROUNDS);

export const MOVEMENT_FIELDS = {
  exerciseId: nullable(shortText),
  name: optional(shortText),
  reps: nullable(wholeNumber(1, 2 * MAX_SET_REPS)),
  perSide: optional(boolean()),
  timeSec: nullable(wholeNumber(1, 90 * 60)),
};

function withDefaults(stored) {
  const session = stored.type ? stored : upgradeSession(stored);
  if (!session.movements) return session;
  const { splitsMs = [], rounds = splitsMs.length, extraReps = 0 } = session;
  // Earlier releases kept stray taps, and left the part round out of the sets.
  return withAmrapScore({ ...session, splitsMs, rounds }, { rounds, extraReps });
}

export const sessionSchema = pipe(
  object({
    id: shortText,
    type: orElse(typeSchema),
    workoutId: orElse(shortText),
    templateId: orElse(shortText),
    name: orElse(shortText),
    day: localDay,
    startedAt: instant,
    endedAt: instant,
    activeSec: wholeNumber(),
    status: statusSchema,
    sets: packedSetsSchema,
    totalReps: wholeNumber(),
    plannedSets: orElse(wholeNumber(1, MAX_SETS)),
    roundSizes: orElse(listOf(wholeNumber(0, MAX_SETS), 1, 99)),
    bellKg: orElse(numberIn(BELL_KG)),
    rating: orElse(picklist(RATINGS)),
    noBestTime: orElse(boolean()),
    attempt: orElse(wholeNumber(1)),
    logged: orElse(boolean()),
    movements: orElse(listOf(object(MOVEMENT_FIELDS), 1, 30)),
    rounds: orElse(wholeNumber(0, MAX_AMRAP_ROUNDS)),
    extraReps: orElse(wholeNumber()),
    splitsMs: orElse(splitsSchema),
  }),
  transform(withDefaults),
  transform(withSides),
  check((session) => Boolean(session.workoutId ?? session.name), 'It has no workout and no name'),
  check(
    (session) => Boolean(session.movements) === Boolean(traitsOf(session).countsRounds),
    'Its round is missing',
  ),
);
