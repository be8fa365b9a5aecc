// Moves a run from one phase to the next. Each work phase logs one set, so `sets.length` is the position.
// `at` is on the run's own clock, which stands still at `pausedAt`.
import { GET_READY_MS, LONGEST_SET_MS } from './limits';
import {
  blockOfSet,
  ESTIMATED_SEC_PER_REP,
  minSetReps,
  opensSection,
  restSecAfterSet,
  setCount,
  spanOfSet,
  sumReps,
} from './plan';
import { traitsOf } from './sectionTypes';

export const runClock = (run, now) => run.pausedAt ?? now;

/** Of the set being worked, or else the one about to be. */
export const currentSection = (run) => spanOfSet(run.plan, run.sets.length).section;

export const currentTraits = (run) => traitsOf(currentSection(run));

export const awaitsTap = (run) => run.phase === 'work' && run.phaseEndsAt === null;

export const isWaitedThrough = (run, at) => awaitsTap(run) && at - run.phaseStartedAt > LONGEST_SET_MS;

export function activeMsOfPhase(run, at) {
  return run.phase === 'ready' || run.phase === 'done' || isWaitedThrough(run, at)
    ? 0
    : at - run.phaseStartedAt;
}

/** A cumulative challenge's reps so far, earlier sessions of the attempt included. */
export const challengeReps = (run) => run.plan.challenge.repsBefore + sumReps(run.sets);

export const challengeRepsLeft = (run) =>
  run.plan.challenge ? run.plan.challenge.target - challengeReps(run) : Infinity;

const isSameStep = (block, other) =>
  ['exerciseId', 'name', 'reps'].every((field) => block[field] === other[field]);

/** The count that the next set to be done opens on. */
export function suggestedReps(run) {
  const { plan, sets } = run;
  const block = blockOfSet(plan, sets.length);
  if (block.reps === null || !currentTraits(run).carriesCount) return block.reps;
  const { first } = spanOfSet(plan, sets.length);
  const last = sets.findLast(
    ({ reps }, number) => number >= first && reps > 0 && isSameStep(blockOfSet(plan, number), block),
  );
  return Math.max(minSetReps(plan), Math.min(last?.reps ?? block.reps, challengeRepsLeft(run)));
}

/** Adds active time to the run, and to the section of `setNumber` if one is given. */
export function withActiveMs(run, ms, setNumber) {
  const index = setNumber === undefined ? -1 : spanOfSet(run.plan, setNumber).index;
  const sectionsMs = run.sectionsMs.map((total, other) => (other === index ? total + ms : total));
  return { ...run, activeMs: run.activeMs + ms, sectionsMs };
}

export const isBetweenSections = (run) => run.phase !== 'work' && opensSection(run.plan, run.sets.length);

/** Counts the time of the running phase up to `at`. */
export const withPhaseCounted = (run, at) => ({
  ...withActiveMs(run, activeMsOfPhase(run, at), isBetweenSections(run) ? undefined : run.sets.length),
  phaseStartedAt: at,
  waited: run.waited || isWaitedThrough(run, at),
});

export function openPhase(run, phase, at, lengthMs) {
  return {
    ...withPhaseCounted(run, at),
    phase,
    phaseSerial: run.phaseSerial + 1,
    phaseOpenedAt: at,
    openedByClock: false,
    phaseStartedAt: at,
    phaseEndsAt: lengthMs === null ? null : at + lengthMs,
    reps: null,
    extraRestMs: 0,
  };
}

export function openWork(run, at) {
  const { timeSec } = blockOfSet(run.plan, run.sets.length);
  return {
    ...openPhase(run, 'work', at, timeSec === null ? null : timeSec * 1000),
    reps: suggestedReps(run),
  };
}

/** Opens the next set with no rest before it, so a timed one gives the trainee a moment to get in place. */
export const openWithGetReady = (run, at) =>
  blockOfSet(run.plan, run.sets.length).timeSec === null
    ? openWork(run, at)
    : openPhase(run, 'ready', at, GET_READY_MS);

export const finish = (run, at, status) => ({ ...openPhase(run, 'done', at, null), pausedAt: null, status });

export const restMs = (run) => restSecAfterSet(run.plan, run.sets.length - 1, run.restScale) * 1000;

/** The `outcome` of a set of this count, or of a timed one for null. */
export const outcomeOf = (reps) => (reps === 0 ? 'failed' : undefined);

/** A set that was waited through counts by its reps, until the trainee says that it did take that long. */
function doubtingItsLength(run, at) {
  const doubt = { kind: 'longSet', setNumber: run.sets.length, tookMs: at - run.phaseStartedAt };
  return {
    ...run,
    phaseStartedAt: at - Math.min(LONGEST_SET_MS, run.reps * ESTIMATED_SEC_PER_REP * 1000),
    doubts: [...run.doubts, doubt],
  };
}

/** The run with its open set logged, and the phase still to be closed. */
export function withSetLogged(open, at, outcome) {
  const run = isWaitedThrough(open, at) && outcome !== 'passed' ? doubtingItsLength(open, at) : open;
  const { exerciseId, name, perSide, kg, holdSec, timeSec } = blockOfSet(run.plan, run.sets.length);
  const tookMs = activeMsOfPhase(run, at);
  const set = {
    exerciseId,
    name,
    perSide,
    kg,
    reps: run.reps ?? 0,
    durationSec: holdSec ?? Math.round(tookMs / 1000),
    outcome,
    target: outcome === 'stopped' ? timeSec : undefined,
    splitsMs: run.splitsMs.length > 0 ? run.splitsMs : undefined,
  };
  return { ...withPhaseCounted(run, at), sets: [...run.sets, set], splitsMs: [] };
}

/** The `sets` and `doubts` of a run that goes back to its first `count` sets. */
export const keepingSets = ({ sets, doubts }, count) => ({
  sets: sets.slice(0, count),
  doubts: doubts.filter(({ setNumber = -1 }) => setNumber < count),
});

export function closeWork(run, at, outcome = outcomeOf(run.reps)) {
  const logged = withSetLogged(run, at, outcome);
  if (logged.sets.length >= setCount(run.plan) || challengeRepsLeft(logged) <= 0) {
    return finish(logged, at, 'completed');
  }
  if (outcome === 'passed') return openWithGetReady(logged, at);
  return restMs(logged) > 0 ? openPhase(logged, 'rest', at, restMs(logged)) : openWork(logged, at);
}

/** Ends the running phase at `at` and opens the one that follows. */
export const closePhase = (run, at) => (run.phase === 'work' ? closeWork(run, at) : openWork(run, at));
