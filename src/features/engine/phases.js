// Moves a run from one phase to the next.
// `at` is on the run's own clock, which stands still at `pausedAt`.
import { GET_READY_MS, LONGEST_SET_MS } from './limits';
import { blockOfSet, expectedSetSec, opensSection, restSecAfterSet, setCount, spanOfSet } from './plan';
import {
  activeMsOfPhase,
  challengeRepsLeft,
  currentBlock,
  currentTraits,
  elapsedMs,
  isMaxHold,
  isWaitedThrough,
  suggestedReps,
} from './position';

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

function openPhase(run, phase, at, lengthMs) {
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

function openWork(run, at) {
  const { timeSec } = blockOfSet(run.plan, run.sets.length);
  return {
    ...openPhase(run, 'work', at, timeSec === null ? null : timeSec * 1000),
    reps: suggestedReps(run),
  };
}

const startsCountingUp = (run) =>
  currentBlock(run).countsUp ||
  (currentTraits(run).forTime && (run.phase !== 'work' || elapsedMs(run, run.phaseStartedAt) === 0));

const openGetReady = (run, at) => openPhase(run, 'ready', at, GET_READY_MS);

/** Opens the next set with no rest before it, so a clock gives the trainee a moment to get in place. */
export const openWithGetReady = (run, at) =>
  currentBlock(run).timeSec !== null || startsCountingUp(run) ? openGetReady(run, at) : openWork(run, at);

export const finish = (run, at, status) => ({ ...openPhase(run, 'done', at, null), pausedAt: null, status });

export const restMs = (run) => restSecAfterSet(run.plan, run.sets.length - 1, run.restScale) * 1000;

/** The `outcome` of a set of this count, or of a timed one for null. */
export const outcomeOf = (reps) => (reps === 0 ? 'failed' : undefined);

/** A set that was waited through counts by its reps, until the trainee says that it did take that long. */
function doubtingItsLength(run, at) {
  const doubt = { kind: 'longSet', setNumber: run.sets.length, tookMs: at - run.phaseStartedAt };
  const estimatedMs = isMaxHold(run) ? 0 : expectedSetSec({ ...currentBlock(run), reps: run.reps }) * 1000;
  return {
    ...run,
    phaseStartedAt: at - Math.min(LONGEST_SET_MS, estimatedMs),
    doubts: [...run.doubts, doubt],
  };
}

/** What a block logs with `reps`, which for a complex are either 0 or those of its parts. */
export function setOfBlock({ exerciseId, name, perSide, kg, countsUp, parts }, reps) {
  const partReps = parts?.map((part) => (reps === 0 ? 0 : (part.reps ?? 0)));
  return { exerciseId, name, perSide, kg, countsUp, partReps, reps: reps ?? 0, durationSec: 0 };
}

/** The run with its open set logged, and the phase still to be closed. */
export function withSetLogged(open, at, outcome) {
  const run = isWaitedThrough(open, at) && outcome !== 'passed' ? doubtingItsLength(open, at) : open;
  const block = currentBlock(run);
  const set = {
    ...setOfBlock(block, run.reps),
    durationSec: Math.min(
      block.holdSec ?? Infinity,
      (block.countsUp ? Math.floor : Math.round)(activeMsOfPhase(run, at) / 1000),
    ),
    outcome,
    splitsMs: run.splitsMs.length > 0 ? run.splitsMs : undefined,
  };
  return { ...withPhaseCounted(run, at), sets: [...run.sets, set], splitsMs: [] };
}

/** The `sets` and `doubts` of a run that goes back to its first `count` sets. */
export const keepingSets = ({ sets, doubts }, count) => ({
  sets: sets.slice(0, count),
  doubts: doubts.filter(({ setNumber = -1 }) => setNumber < count),
});

function openNext(logged, at) {
  if (logged.sets.length >= setCount(logged.plan) || challengeRepsLeft(logged) <= 0)
    return finish(logged, at, 'completed');
  const isPassedOver = logged.sets.at(-1).outcome === 'passed';
  if (restMs(logged) > 0 && (!isPassedOver || opensSection(logged.plan, logged.sets.length)))
    return openPhase(logged, 'rest', at, restMs(logged));
  return isPassedOver || startsCountingUp(logged) ? openWithGetReady(logged, at) : openWork(logged, at);
}

export const closeWork = (run, at, outcome = outcomeOf(run.reps)) =>
  openNext(withSetLogged(run, at, outcome), at);

function closeSection(run, at, outcome, setOf) {
  const { first, count } = spanOfSet(run.plan, run.sets.length);
  const logged = withSetLogged(run, at, outcome);
  const sets = Array.from(
    { length: first + count },
    (_, number) => logged.sets[number] ?? setOf(blockOfSet(run.plan, number)),
  );
  return openNext({ ...logged, sets }, at);
}

/** Logs the open set and the rest of its section as they were planned. */
export const completeSection = (run, at) =>
  closeSection(run, at, outcomeOf(run.reps), (block) => setOfBlock(block, block.reps));

// It only holds the set's place in the plan.
export const UNREACHED = { exerciseId: null, reps: 0, durationSec: 0, outcome: 'unreached' };

/** Ends a section at its cap or at a miss. How much of the open set was done is the trainee's to say. */
export const cutSection = (run, at) => closeSection({ ...run, reps: 0 }, at, 'cut', () => UNREACHED);

/** Ends the running phase at `at` and opens the one that follows. */
export const closePhase = (run, at) => (run.phase === 'work' ? closeWork(run, at) : openWork(run, at));
