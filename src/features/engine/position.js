// Where a run stands. Each work phase logs one set, so `sets.length` is its place in the plan.
import { LONGEST_SET_MS } from './limits';
import { blockOfSet, minSetReps, spanOfSet, sumReps } from './plan';
import { traitsOf } from './sectionTypes';

export const runClock = (run, now) => run.pausedAt ?? now;

/** Of the set being worked, or else the one about to be. */
export const currentSection = (run) => spanOfSet(run.plan, run.sets.length).section;

export const currentBlock = (run) => blockOfSet(run.plan, run.sets.length);

export const currentTraits = (run) => traitsOf(currentSection(run));

export const awaitsTap = (run) => run.phase === 'work' && run.phaseEndsAt === null;

export const isForTime = (run) => run.phase === 'work' && Boolean(currentTraits(run).forTime);

/** A section with nothing to step through. */
export const isLoneClock = (run) =>
  currentSection(run).steps.length === 0 && spanOfSet(run.plan, run.sets.length).count === 1;

export const isMaxHold = (run) => run.phase === 'work' && Boolean(currentBlock(run).countsUp);

/** What a clock that counts up has reached: a max hold's own time, or a whole section's. Otherwise null. */
export function elapsedMs(run, now) {
  const ofPhase = runClock(run, now) - run.phaseStartedAt;
  if (isForTime(run)) return run.sectionsMs[spanOfSet(run.plan, run.sets.length).index] + ofPhase;
  return isMaxHold(run) ? ofPhase : null;
}

export const isWaitedThrough = (run, at) =>
  awaitsTap(run) && !isForTime(run) && at - run.phaseStartedAt > LONGEST_SET_MS;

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
  ['exerciseId', 'name', 'reps', 'rung'].every((field) => block[field] === other[field]);

/** The count that the next set to be done opens on. */
export function suggestedReps(run) {
  const { plan, sets } = run;
  const block = blockOfSet(plan, sets.length);
  if (block.reps === null || block.rung || !currentTraits(run).carriesCount) return block.reps;
  const { first } = spanOfSet(plan, sets.length);
  const last = sets.findLast(
    ({ reps }, number) => number >= first && reps > 0 && isSameStep(blockOfSet(plan, number), block),
  );
  return Math.max(minSetReps(plan), Math.min(last?.reps ?? block.reps, challengeRepsLeft(run)));
}
