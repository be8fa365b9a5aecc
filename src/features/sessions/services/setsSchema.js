import { custom, is, pipe, transform } from 'valibot';
import { MAX_AMRAP_ROUNDS } from '@/features/engine';
import { isBellWeight } from '@/features/profile/constants/choices';
import { listOf, MAX_COUNT, milliseconds } from '@/storage/fieldSchemas';

export const MAX_SAVED_SETS = 10_000;
const isCount = (value) => Number.isInteger(value) && value >= 0 && value <= MAX_COUNT;

export const splitsSchema = listOf(milliseconds, 0, MAX_AMRAP_ROUNDS);

const isFlag = (value) => typeof value === 'boolean';

// What a set may have beside its movement, reps and seconds.
const EXTRAS = {
  name: (name) => typeof name === 'string',
  outcome: (outcome) => ['failed', 'passed', 'stopped', 'cut', 'unreached'].includes(outcome),
  target: isCount,
  kg: isBellWeight,
  splitsMs: (splitsMs) => is(splitsSchema, splitsMs),
  partReps: (counts) => Array.isArray(counts) && counts.every(isCount),
  perSide: isFlag,
  countsUp: isFlag,
  joined: isFlag,
  entered: isFlag,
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
  custom(
    (sets) => Array.isArray(sets) && sets.length <= MAX_SAVED_SETS && sets.every(isPackedSet),
    'Invalid sets',
  ),
  transform((sets) => sets.map(unpackSet)),
);
