import { deadlineOf, isSettling, waitingSince } from './clock';
import { ABSENCE_MS, SETTLING_MS } from './limits';
import {
  blockOfSet,
  counterOfSet,
  counterUnit,
  expectedSec,
  expectedSetSec,
  partsOf,
  restSecAfterSet,
  setCount,
} from './plan';
import { activeMsOfPhase, challengeReps, currentBlock, elapsedMs, runClock } from './position';

export const phaseLengthMs = (run) => run.phaseEndsAt - run.phaseStartedAt;

export const remainingMs = (run, now) => Math.max(0, run.phaseEndsAt - runClock(run, now));

/** Rounds up, so a 60 s rest opens on 60. Null in an untimed phase. */
export const secondsLeft = (run, now) =>
  run.phaseEndsAt === null ? null : Math.ceil(remainingMs(run, now) / 1000);

/** Rounds down. Null unless a clock counts up. */
export function secondsUp(run, now) {
  const ms = elapsedMs(run, now);
  return ms === null ? null : Math.floor(ms / 1000);
}

/** What is left of an EMOM's timed step, which is 0 for the rest of its interval. Otherwise null. */
export function holdSecondsLeft(run, now) {
  const { holdSec, timeSec } = currentBlock(run);
  return run.phase === 'work' && holdSec ? Math.max(0, secondsLeft(run, now) - (timeSec - holdSec)) : null;
}

export const activeMs = (run, now) => run.activeMs + activeMsOfPhase(run, runClock(run, now));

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

/** The bell of the set being worked or about to be, if it is not the one that was used last. */
export function changedWeight({ plan, sets }) {
  const weightsAt = (setNumber) => partsOf(blockOfSet(plan, setNumber)).flatMap(({ kg }) => kg ?? []);
  const [kg] = weightsAt(sets.length);
  const last = sets.findLastIndex((_, setNumber) => weightsAt(setNumber).length > 0);
  if (last >= 0) return weightsAt(last).at(-1) === kg ? undefined : kg;
  return plan.sections.some(({ steps }) => steps.some((step) => step.kg && step.kg !== kg)) ? kg : undefined;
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
  const wakeAt = Math.min(settledAt, nextTickAt(run, now), deadlineOf(run));
  return wakeAt === Infinity ? null : wakeAt;
}

// A countdown ticks on the second boundaries of its own deadline.
function nextTickAt(run, now) {
  if (run.pausedAt !== null) {
    const offerAt = waitingSince(run) + ABSENCE_MS + 1;
    return offerAt > now ? offerAt : Infinity;
  }
  if (run.phaseEndsAt === null)
    return now + 1000 - ((elapsedMs(run, now) ?? now - run.phaseStartedAt + run.activeMs) % 1000);
  return run.phaseEndsAt - (secondsLeft(run, now) - 1) * 1000;
}
