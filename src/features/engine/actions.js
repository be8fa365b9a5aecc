// Each action takes a run that is caught up to `now`, and returns the same object if it does not apply.
import { hasWaitedLong } from './absence';
import { shift, waitingSince } from './clock';
import { sidesOf } from './layouts';
import { EXTRA_REST_MS, MAX_AMRAP_ROUNDS } from './limits';
import {
  closePhase,
  closeWork,
  completeSection,
  cutSection,
  finish,
  keepingSets,
  openWithGetReady,
  outcomeOf,
  restMs,
  withPhaseCounted,
  withSetLogged,
} from './phases';
import { allowsReps, blockOfSet, isCutOff, isCutShort, opensSection, partsOf, traitsOfSet } from './plan';
import {
  activeMsOfPhase,
  awaitsTap,
  challengeRepsLeft,
  currentBlock,
  currentSection,
  currentTraits,
  isForTime,
  isMaxHold,
  isWaitedThrough,
  runClock,
  suggestedReps,
} from './position';
import { isCumulative } from './sectionTypes';

/** Not once a later section's clock has begun, which cannot be taken back. */
export const canUndoSet = (run) =>
  run.sets.length > 0 &&
  !isCutOff(run.sets.at(-1)) &&
  Boolean(traitsOfSet(run.plan, run.sets.length - 1).allowsUndo) &&
  (run.phase !== 'work' || !opensSection(run.plan, run.sets.length) || canCutShort(run));

export const canCutShort = (run) => run.phase === 'work' && Boolean(currentTraits(run).allowsCuttingShort);

export const canMiss = (run) => run.phase === 'work' && Boolean(currentSection(run).untilMissed);

export const hasLogged = (run) => run.sets.length + run.splitsMs.length > 0;

export const canFinishForToday = (run) => isCumulative(run.plan) && run.sets.length > 0;

/** The open set's count one step up or down, or null if it has none or that is out of range. */
export function steppedReps(run, by) {
  const reps = run.reps + by * sidesOf(currentBlock(run));
  return run.reps !== null && allowsReps(run.plan, run.sets.length, reps) ? reps : null;
}

export function canCorrectSet({ plan, sets }, setNumber) {
  const set = sets[setNumber];
  return (
    Boolean(set) &&
    !isCutShort(set) &&
    set.outcome !== 'unreached' &&
    partsOf(blockOfSet(plan, setNumber)).some(({ reps }) => reps !== null)
  );
}

function correctSet(run, { setNumber = run.sets.length - 1, part = 0, reps }, now) {
  if (!canCorrectSet(run, setNumber) || !allowsReps(run.plan, setNumber, reps, part)) return run;
  const set = run.sets[setNumber];
  const changes = set.partReps
    ? { partReps: set.partReps.map((count, index) => (index === part ? reps : count)) }
    : { reps, outcome: set.outcome === 'cut' ? 'cut' : outcomeOf(reps) };
  const corrected = {
    ...run,
    sets: run.sets.map((other, number) => (number === setNumber ? { ...set, ...changes } : other)),
  };
  if (challengeRepsLeft(corrected) <= 0) return finishForToday(corrected, now);
  return run.reps === suggestedReps(run) ? { ...corrected, reps: suggestedReps(corrected) } : corrected;
}

function finishSet(run, { reps = run.reps }, now) {
  if (!awaitsTap(run) || isMaxHold(run)) return run;
  return reps === null || allowsReps(run.plan, run.sets.length, reps)
    ? closeWork({ ...run, reps }, now)
    : run;
}

function undoSet(run, now) {
  if (!canUndoSet(run)) return run;
  const reopened = openWithGetReady(
    { ...withPhaseCounted(run, now), ...keepingSets(run, run.sets.length - 1) },
    now,
  );
  const { reps, outcome } = run.sets.at(-1);
  return reopened.reps === null || outcome === 'passed' ? reopened : { ...reopened, reps };
}

function extendRest(run) {
  if (run.phase === 'work') return run;
  return { ...shift(run, ['phaseEndsAt'], EXTRA_REST_MS), extraRestMs: run.extraRestMs + EXTRA_REST_MS };
}

// While paused the run's own clock is behind the real one.
const endRest = (run, now) => ({ ...closePhase(run, runClock(run, now)), phaseOpenedAt: now });

function scaleRest(run, restScale, now) {
  if (run.phase !== 'rest' || restScale === run.restScale) return run;
  const scaled = { ...run, restScale };
  const phaseEndsAt = run.phaseStartedAt + restMs(scaled) + run.extraRestMs;
  return phaseEndsAt > runClock(run, now) ? { ...scaled, phaseEndsAt } : endRest(scaled, now);
}

export const isCountingRounds = (run) => currentTraits(run).countsRounds && run.phase === 'work';

function countRound(run, now) {
  if (!isCountingRounds(run) || run.splitsMs.length >= MAX_AMRAP_ROUNDS) return run;
  return { ...run, splitsMs: [...run.splitsMs, now - run.phaseStartedAt] };
}

const uncountRound = (run) =>
  run.splitsMs.length > 0 ? { ...run, splitsMs: run.splitsMs.slice(0, -1) } : run;

function resume(run, now) {
  // Taken up after a long wait, a set begins again without it.
  if (hasWaitedLong(run, now) && isWaitedThrough(run, runClock(run, now)))
    return { ...run, phaseStartedAt: now, pausedAt: null, waited: true };
  const pausedMs = now - runClock(run, now);
  return { ...shift(run, ['phaseStartedAt', 'phaseEndsAt'], pausedMs), pausedAt: null };
}

/** A run that has waited long ended when it was left. Its phase counts as active up to `activeUntil`. */
const leave = (run, now, status, activeUntil = runClock(run, now)) => ({
  ...finish(run, activeUntil, status),
  phaseOpenedAt: hasWaitedLong(run, now) ? waitingSince(run) : now,
});

function finishForToday(run, now) {
  if (!canFinishForToday(run)) return run;
  return leave(run, now, 'completed', awaitsTap(run) ? run.phaseStartedAt : undefined);
}

const canStop = (run) => isMaxHold(run) || (canCutShort(run) && !awaitsTap(run));

// A max hold is there to be stopped.
const outcomeOfStopping = (run) => (isMaxHold(run) ? undefined : 'stopped');

export function end(run, now) {
  const at = runClock(run, now);
  const wasHeld = canStop(run) && activeMsOfPhase(run, at) >= 1000;
  return leave(wasHeld ? withSetLogged(run, at, outcomeOfStopping(run)) : run, now, 'abandoned');
}

/** The controls that change what is logged. Their actions carry the `phaseSerial` that the trainee saw. */
export const SET_ACTIONS = {
  finishSet,
  stepReps: (run, { by }) => (steppedReps(run, by) === null ? run : { ...run, reps: steppedReps(run, by) }),
  correctSet,
  finishSection: (run, _, now) => (isForTime(run) ? completeSection(run, now) : run),
  miss: (run, _, now) => (canMiss(run) ? cutSection(run, now) : run),
  stopSet: (run, _, now) => (canStop(run) ? closeWork(run, now, outcomeOfStopping(run)) : run),
  passSet: (run, _, now) =>
    canCutShort(run) && !canStop(run) ? closeWork({ ...run, reps: 0 }, now, 'passed') : run,
  undoSet: (run, _, now) => undoSet(run, now),
  countRound: (run, _, now) => countRound(run, now),
  uncountRound,
};

/** These carry the `phaseSerial` too. Get ready has all but the scale. */
export const REST_ACTIONS = {
  skipRest: (run, _, now) => (run.phase === 'work' ? run : endRest(run, now)),
  extendRest,
  scaleRest: (run, { restScale }, now) => scaleRest(run, restScale, now),
};

/** The controls that mean the same in every phase. */
export const RUN_ACTIONS = {
  tick: (run) => run,
  pause: (run, _, now) => (run.pausedAt === null ? { ...run, pausedAt: now } : run),
  resume: (run, _, now) => resume(run, now),
  finishForToday: (run, _, now) => finishForToday(run, now),
  end: (run, _, now) => end(run, now),
};
