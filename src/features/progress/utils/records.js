import { traitsOf } from '@/features/engine';
import { MOVEMENT_IDS } from '@/features/programme/constants/movements';
import { CHALLENGES, WORKOUT_BY_ID, WORKOUTS } from '@/features/programme/constants/workouts';
import { attemptsAt } from './attempts';
import { isCompleted } from './week';

const REPS_KEY = Object.fromEntries(MOVEMENT_IDS.map((id) => [id, `maxReps:${id}`]));

/** The key of a workout's own record: rounds for an AMRAP, and otherwise time. */
const recordKeyOf = (workout) => `${traitsOf(workout).record}:${workout.id}`;

/** Every record there can be, in the order that they are listed. */
export const RECORD_KEYS = [...[...CHALLENGES, ...WORKOUTS].map(recordKeyOf), ...Object.values(REPS_KEY)];

export const findRecord = (records, workout) => records.find(({ key }) => key === recordKeyOf(workout));

/** The personal records that `sessions` (oldest first) set, on top of any `standing` ones. */
export function recordsFrom(sessions, standing = []) {
  const best = new Map(standing.map((record) => [record.key, record]));
  const set = (key, value, session, totalReps) =>
    best.set(key, { key, value, sessionId: session.id, date: session.endedAt, totalReps });

  function offerMost(key, value, session) {
    if (value > (best.get(key)?.value ?? 0)) set(key, value, session);
  }

  // A faster time with fewer reps is not a better one.
  function offerTime(workout, seconds, session, totalReps) {
    const key = recordKeyOf(workout);
    const held = best.get(key);
    if (!held || (seconds < held.value && totalReps >= held.totalReps)) set(key, seconds, session, totalReps);
  }

  for (const session of sessions.filter(isCompleted)) {
    const workout = WORKOUT_BY_ID[session.workoutId];
    if (workout?.type === 'amrap') {
      offerMost(recordKeyOf(workout), session.rounds, session);
      continue;
    }
    if (workout?.type === 'circuit' && !session.noBestTime)
      offerTime(workout, session.activeSec, session, session.totalReps);
    for (const { exerciseId, reps } of session.sets) offerMost(REPS_KEY[exerciseId], reps, session);
  }

  for (const workout of CHALLENGES.filter(({ type }) => type === 'challenge')) {
    for (const { completion } of attemptsAt(workout, sessions)) {
      if (completion) offerTime(workout, completion.activeSec, completion.session, workout.target);
    }
  }
  return RECORD_KEYS.flatMap((key) => best.get(key) ?? []);
}
