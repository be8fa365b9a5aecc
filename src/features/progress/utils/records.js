import { traitsOf } from '@/features/engine';
import { MOVEMENT_IDS } from '@/features/programme/constants/movements';
import { ALL_CHALLENGES, WORKOUT_BY_ID, WORKOUTS } from '@/features/programme/constants/workouts';

/** The key of a built-in workout's own record. */
const recordKeyOf = (workout) => `${traitsOf(workout).record}:${workout.id}`;

export const bestSetKeyOf = (exerciseId) => `maxReps:${exerciseId}`;

/** Every record there can be, in the order that they are listed. */
export const RECORD_KEYS = [
  ...[...ALL_CHALLENGES, ...WORKOUTS].filter((workout) => traitsOf(workout).record).map(recordKeyOf),
  ...MOVEMENT_IDS.map(bestSetKeyOf),
];

export const findRecord = (records, workout) => records.find(({ key }) => key === recordKeyOf(workout));

const withRecord = (records, key, value, session, totalReps) => ({
  ...records,
  [key]: { key, value, sessionId: session.id, date: session.endedAt, totalReps },
});

const withMost = (records, key, value, session) =>
  value > (records[key]?.value ?? 0) ? withRecord(records, key, value, session) : records;

/** `result` has a session's `id` and `endedAt`, and an `activeSec`. A faster one with fewer reps is no better. */
export function withTime(records, workout, result, totalReps) {
  const key = recordKeyOf(workout);
  const held = records[key];
  const isBetter = !held || (result.activeSec < held.value && totalReps >= held.totalReps);
  return isBetter ? withRecord(records, key, result.activeSec, result, totalReps) : records;
}

/** The records by key after one more completed session. */
export function recordsAfter(before, session) {
  const workout = WORKOUT_BY_ID[session.workoutId];
  const { countsRounds, cumulative, record } = traitsOf(session);
  if (countsRounds) return workout ? withMost(before, recordKeyOf(workout), session.rounds, session) : before;
  const records = session.sets.reduce(
    (best, { exerciseId, reps }) =>
      exerciseId ? withMost(best, bestSetKeyOf(exerciseId), reps, session) : best,
    before,
  );
  const hasTime = workout && record && !cumulative && !session.noBestTime;
  return hasTime ? withTime(records, workout, session, session.totalReps) : records;
}
