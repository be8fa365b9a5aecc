import { isDoneInFull, traitsOf } from '@/features/engine';
import { MOVEMENT_IDS } from '@/features/programme/constants/movements';
import { ALL_CHALLENGES, WORKOUT_BY_ID, WORKOUTS } from '@/features/programme/constants/workouts';
import { sectionsOf } from '@/features/sessions/utils/sections';
import { caseless } from '@/shared/utils/typedInput';
import { compareScores } from './amrapAttempts';

const recordKeyOf = (workout) => sectionRecordKey({ workoutId: workout.id }, workout.sections[0]);

const contentsOf = ({ capSec, steps }) =>
  JSON.stringify([
    capSec,
    steps.map(({ exerciseId, name, reps, timeSec }) => [exerciseId ?? caseless(name ?? ''), reps, timeSec]),
  ]);

/** The key of the record that a section of a plan or session is for, if any. An own one goes by its contents. */
export function sectionRecordKey({ workoutId }, section) {
  const { record } = traitsOf(section);
  return record && (workoutId || section.steps) ? `${record}:${workoutId ?? contentsOf(section)}` : undefined;
}

export const bestSetKeyOf = (exerciseId) => `maxReps:${exerciseId}`;

const BUILT_IN_KEYS = [
  ...[...ALL_CHALLENGES, ...WORKOUTS].flatMap((workout) => recordKeyOf(workout) ?? []),
  ...MOVEMENT_IDS.map(bestSetKeyOf),
];

/** Challenges, workouts, movements, and then the trainee's own workouts. */
export const inListOrder = (records) => [
  ...BUILT_IN_KEYS.flatMap((listed) => records.filter(({ key }) => key === listed)),
  ...records.filter(({ name }) => name),
];

function withAmrap(records, key, session, { rounds, extraReps, splitsMs }) {
  const held = records[key] ?? { value: 0, extraReps: Infinity };
  if (compareScores({ rounds, extraReps }, { ...held, rounds: held.value }) <= 0) return records;
  return withRecord(records, key, rounds, session, { extraReps, splitsMs, name: session.name });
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

function withSection(before, session, section) {
  const key = sectionRecordKey(session, section);
  if (section.score) return withAmrap(before, key, session, section.score);
  const records = section.sets.reduce(
    (best, { exerciseId, reps, perSide }) =>
      exerciseId ? withMost(best, bestSetKeyOf(exerciseId), reps, session, { perSide }) : best,
    before,
  );
  const workout = WORKOUT_BY_ID[session.workoutId];
  const hasTime =
    workout && key && !session.attempt && !session.noBestTime && section.sets.every(isDoneInFull);
  return hasTime ? withTime(records, workout, session, session.totalReps) : records;
}

/** The records by key after one more completed session. */
export const recordsAfter = (before, session) =>
  sectionsOf(session).reduce((records, section) => withSection(records, session, section), before);
