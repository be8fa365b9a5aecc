import { advance, awaitsTap, createRun, TICK } from '@/features/engine';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { planOfWorkout } from '@/features/run/utils/plans';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { workoutOfTimer } from '@/features/timer/utils/quickTimer';
import { dayOf } from '@/shared/utils/days';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Wednesday noon, local time. */
export const NOON = new Date(2027, 0, 6, 12).getTime();

export const workoutPlan = (id, options) =>
  planOfWorkout(WORKOUT_BY_ID[id], {
    restBaseSec: 60,
    attempt: WORKOUT_BY_ID[id].target && { number: 1, reps: 0 },
    ...options,
  });

export const timerPlan = (workSec, restSec, rounds) =>
  planOfWorkout(workoutOfTimer({ id: 'timer', name: 'Timer', workSec, restSec, rounds }));

export const ownWorkout = (...sections) => ({ id: 'own', name: 'Mine', sections });

export const ownPlan = (...sections) => planOfWorkout(ownWorkout(...sections));

export const begin = (plan, { now = NOON, restScale = 1, sessionId = `s${now}` } = {}) =>
  createRun(plan, { sessionId, day: dayOf(now), restScale }, now);

export const wait = (run, ms) => advance(run, TICK, run.seenAt + ms);

/** Waits, looks at the screen, and taps. */
export function tap(run, action, afterMs = SECOND) {
  const seen = wait(run, afterMs);
  const named = typeof action === 'string' ? { type: action } : action;
  return advance(seen, { ...named, phaseSerial: seen.phaseSerial }, seen.seenAt);
}

/** Does every set, each untimed one in `setMs()`, and sits out every rest. */
export function playOut(startedRun, setMs = () => 20 * SECOND) {
  let run = startedRun;
  while (run.phase !== 'done') {
    run = awaitsTap(run) ? tap(run, 'finishSet', setMs()) : advance(run, TICK, run.phaseEndsAt);
  }
  return run;
}

/** An AMRAP session with a round counted after each of `roundsMs`. */
export function amrapSession(id, roundsMs, start) {
  const started = wait(begin(workoutPlan(id, { bellKg: 12 }), start), 5 * SECOND);
  return sessionOfRun(playOut(roundsMs.reduce((run, ms) => tap(run, 'countRound', ms), started)));
}

/** A session of a cumulative challenge with these sets, left by the action `leave` unless they finish it. */
export function challengeSession(
  id,
  sets,
  { attempt = { number: 1, reps: 0 }, leave = 'finishForToday', ...start } = {},
) {
  const doSet = (run, reps) => tap(tap(run, 'skipRest'), { type: 'finishSet', reps }, 21 * SECOND);
  return sessionOfRun(tap(sets.reduce(doSet, begin(workoutPlan(id, { attempt }), start)), leave));
}

/** A completed workout that began at `now`, with any `fields` changed. */
export const workoutSession = (id, now, fields) => ({
  ...sessionOfRun(playOut(begin(workoutPlan(id), { now }))),
  ...fields,
});
