import { isDoneInFull, traitsOf } from '@/features/engine';
import { MOVEMENT_IDS } from '@/features/programme/constants/movements';
import { ALL_CHALLENGES, WORKOUT_BY_ID, WORKOUTS } from '@/features/programme/constants/workouts';
import { amrapKeyOf, compareScores } from './amrapAttempts';

/** The key of a built-in workout's own record. */
const recordKeyOf = (workout) => `${traitsOf(workout).record}:${workout.id}`;

export const bestSetKeyOf = (exerciseId) => `maxReps:${exerciseId}`;

const BUILT_IN_KEYS = [
  ...[...ALL_CHALLENGES, ...WORKOUTS].filter((workout) => traitsOf(workout).record).map(recordKeyOf),
  ...MOVEMENT_IDS.map(bestSetKeyOf),
];

/** Challenges, workouts, movements, and then the trainee's own workouts. */
export const inListOrder = (records) => [
  ...BUILT_IN_KEYS.flatMap((listed) => records.filter(({ key }) => key === listed)),
  ...records.filter(({ name }) => name),
];

export const amrapRecordKey = (planOrSession, lengthSec) =>
  `maxRounds:${amrapKeyOf(planOrSession, lengthSec)}`;

function withAmrap(records, session) {
  const key = amrapRecordKey(session, session.activeSec);
  const { rounds, extraReps, name, splitsMs } = session;
  const held = records[key] ?? { value: 0, extraReps: Infinity };
  if (compareScores(session, { ...held, rounds: held.value }) <= 0) return records;
  return withRecord(records, key, rounds, session, { extraReps, splitsMs, name });
}

export const findRecord = (records, workout) => records.find(({ key }) => key === recordKeyOf(workout));

const withRecord = (records, key, value, session, details) => ({
  ...records,
  [key]: { key, value, sessionId: session.id, date: session.endedAt, ...details },
});

const withMost = (records, key, value, session, details) =>
  value > (records[key]?.value ?? 0) ? withRecord(records, key, value, session, details) : records;

/** `result` has a session's `id` and `endedAt`, and an `activeSec`. A faster one with fewer reps is no better. */
export function withTime(records, workout, result, totalReps) {
  const key = recordKeyOf(workout);
  const held = records[key];
  const isBetter = !held || (result.activeSec < held.value && totalReps >= held.totalReps);
  return isBetter ? withRecord(records, key, result.activeSec, result, { totalReps }) : records;
}

/** The records by key after one more completed session. */
export function recordsAfter(before, session) {
  const workout = WORKOUT_BY_ID[session.workoutId];
  const { countsRounds, cumulative, record } = traitsOf(session);
  if (countsRounds) return withAmrap(before, session);
  const records = session.sets.reduce(
    (best, { exerciseId, reps, perSide }) =>
      exerciseId ? withMost(best, bestSetKeyOf(exerciseId), reps, session, { perSide }) : best,
    before,
  );
  const hasTime = workout && record && !cumulative && !session.noBestTime && session.sets.every(isDoneInFull);
  return hasTime ? withTime(records, workout, session, session.totalReps) : records;
}
