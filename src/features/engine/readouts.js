import { isSettling, waitingSince } from './clock';
import { ABSENCE_MS, SETTLING_MS } from './limits';
import { activeMsOfPhase, challengeReps, runClock } from './phases';
import {
  blockOfSet,
  counterOfSet,
  counterUnit,
  expectedSec,
  expectedSetSec,
  restSecAfterSet,
  setCount,
} from './plan';

export const phaseLengthMs = (run) => run.phaseEndsAt - run.phaseStartedAt;

export const remainingMs = (run, now) => Math.max(0, run.phaseEndsAt - runClock(run, now));

/** Rounds up, so a 60 s rest opens on 60. Null in an untimed phase. */
export const secondsLeft = (run, now) =>
  run.phaseEndsAt === null ? null : Math.ceil(remainingMs(run, now) / 1000);

export const activeMs = (run, now) => run.activeMs + activeMsOfPhase(run, runClock(run, now));

/** The block being worked, or else the one about to be. */
export const currentBlock = (run) => blockOfSet(run.plan, run.sets.length);

/** A rest belongs to the round before it. */
export function counter({ plan, sets, phase }) {
  const setNumber = sets.length - (phase === 'rest' ? 1 : 0);
  return { ...counterOfSet(plan, setNumber), unit: counterUnit(plan, setNumber) };
}

/** The time to the end of a plan that has rounds. */
export function workoutSecondsLeft(run, now) {
  const { plan, restScale } = run;
  const set = run.sets.length;
  if (run.phase === 'ready') return expectedSec(plan, restScale, set);
  if (run.phase === 'rest') return secondsLeft(run, now) + expectedSec(plan, restScale, set);
  const ofThisSet = secondsLeft(run, now) ?? expectedSetSec(currentBlock(run));
  return ofThisSet + restSecAfterSet(plan, set, restScale) + expectedSec(plan, restScale, set + 1);
}

export function fractionDone(run, now) {
  if (run.plan.challenge) return Math.min(1, challengeReps(run) / run.plan.challenge.target);
  const inTimedSet = run.phase === 'work' && run.phaseEndsAt !== null;
  const ofThisSet = inTimedSet ? 1 - remainingMs(run, now) / phaseLengthMs(run) : 0;
  return (run.sets.length + ofThisSet) / setCount(run.plan);
}

/** A challenge's `total` and `target`, with the `reps` of its last set. */
export const challengeStanding = (run) => ({
  total: challengeReps(run),
  reps: run.sets.at(-1)?.reps ?? 0,
  target: run.plan.challenge.target,
});

/** When the display next changes. Null if it never will. */
export function nextWakeAt(run, now) {
  // A doubt goes away if it came of a wrong clock that is then corrected.
  if (run.phase === 'done') return run.doubts.length > 0 ? now + 1000 : null;
  const settledAt = isSettling(run, now) ? run.phaseOpenedAt + SETTLING_MS : Infinity;
  const wakeAt = Math.min(settledAt, nextTickAt(run, now));
  return wakeAt === Infinity ? null : wakeAt;
}

// A countdown ticks on the second boundaries of its own deadline.
function nextTickAt(run, now) {
  if (run.pausedAt !== null) {
    const offerAt = waitingSince(run) + ABSENCE_MS + 1;
    return offerAt > now ? offerAt : Infinity;
  }
  if (run.phaseEndsAt === null) return now + 1000 - ((now - run.phaseStartedAt + run.activeMs) % 1000);
  return run.phaseEndsAt - (secondsLeft(run, now) - 1) * 1000;
}
