import { array, boolean, check, custom, object, optional, picklist, pipe, string, transform } from 'valibot';
import { MOVEMENT_IDS } from '@/features/programme/constants/movements';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { workoutIdSchema } from '@/features/programme/services/idSchemas';
import { RATINGS } from '@/features/programme/utils/repTargets';
import { instant, localDay, wholeNumber } from '@/storage/fieldSchemas';

// Sets are most of the history, so each is stored as [exerciseId, reps, durationSec].
export const packSets = (record) => ({
  ...record,
  sets: record.sets.map(({ exerciseId, reps, durationSec }) => [exerciseId, reps, durationSec]),
});

const EXERCISE_IDS = new Set([null, ...MOVEMENT_IDS]);
const isCount = (value) => Number.isSafeInteger(value) && value >= 0;
const isPackedSet = (set) =>
  Array.isArray(set) && EXERCISE_IDS.has(set[0]) && isCount(set[1]) && isCount(set[2]);

export const packedSetsSchema = pipe(
  // One check for the list: a schema for each of 100,000 sets would double the time to read them.
  custom((sets) => Array.isArray(sets) && sets.every(isPackedSet), 'Invalid sets'),
  transform((sets) => sets.map(([exerciseId, reps, durationSec]) => ({ exerciseId, reps, durationSec }))),
);

export const statusSchema = picklist(['completed', 'abandoned']);

const FIELDS_OF_TYPE = {
  savedTimer: ['templateId', 'name'],
  challenge: ['attempt'],
  amrap: ['rounds', 'extraReps', 'splitsMs'],
};

function hasFieldsOfItsType(session) {
  const type = session.workoutId ? WORKOUT_BY_ID[session.workoutId]?.type : 'savedTimer';
  return FIELDS_OF_TYPE[type]?.every((field) => session[field] !== undefined) ?? true;
}

export const sessionSchema = pipe(
  object({
    id: string(),
    workoutId: optional(workoutIdSchema),
    templateId: optional(string()),
    name: optional(string()),
    day: localDay,
    startedAt: instant,
    endedAt: instant,
    activeSec: wholeNumber(),
    status: statusSchema,
    sets: packedSetsSchema,
    totalReps: wholeNumber(),
    rating: optional(picklist(RATINGS)),
    noBestTime: optional(boolean()),
    attempt: optional(wholeNumber(1)),
    rounds: optional(wholeNumber()),
    extraReps: optional(wholeNumber()),
    splitsMs: optional(array(wholeNumber())),
  }),
  check(hasFieldsOfItsType, 'A field of its workout type is missing'),
);
