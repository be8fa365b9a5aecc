// A plan is a list of blocks, gone through once per round. Sets are numbered from 0 across rounds.
import { MAX_SET_REPS, WRITTEN_REST_BASE_SEC } from './limits';
import { traitsOf } from './workoutTypes';

export const ESTIMATED_SEC_PER_REP = 3;

const roundsByBlocks = new WeakMap();

/** The block of each set of one round. It is kept, since every tick walks the sets that are left. */
function roundOf({ blocks }) {
  if (!roundsByBlocks.has(blocks))
    roundsByBlocks.set(
      blocks,
      blocks.flatMap((block) => Array(block.sets ?? 1).fill(block)),
    );
  return roundsByBlocks.get(blocks);
}

export const setsPerRound = (plan) => roundOf(plan).length;

export const blockOfSet = (plan, setNumber) => roundOf(plan)[setNumber % setsPerRound(plan)];

/** Infinity for a cumulative challenge, which has no rounds. */
export const setCount = (plan) => plan.setLimit ?? (plan.rounds ?? Infinity) * setsPerRound(plan);

export const effectiveRestSec = (writtenSec, restBaseSec, restScale) =>
  Math.round((writtenSec * restBaseSec * restScale) / WRITTEN_REST_BASE_SEC);

export function restSecAfterSet(plan, setNumber, restScale) {
  if (setNumber + 1 >= setCount(plan)) return 0;
  const endsRound = (setNumber + 1) % setsPerRound(plan) === 0;
  const writtenSec = (endsRound ? plan.roundRestSec : null) ?? blockOfSet(plan, setNumber).restSec;
  return effectiveRestSec(writtenSec, plan.restBaseSec, restScale);
}

/** Exact for a timed set, and a guess from its reps otherwise. */
export const expectedSetSec = (block) => block.timeSec ?? block.reps * ESTIMATED_SEC_PER_REP;

/** The sets and rests from `firstSet` to the end of a plan that has rounds. */
export function expectedSec(plan, restScale, firstSet = 0) {
  let seconds = 0;
  for (let set = firstSet; set < setCount(plan); set += 1) {
    seconds += expectedSetSec(blockOfSet(plan, set)) + restSecAfterSet(plan, set, restScale);
  }
  return seconds;
}

export const isFullyTimed = (plan) => plan.blocks.every((block) => block.timeSec !== null);

/** What `counterOfSet` counts: 'minute', 'round', 'move' or 'set'. */
export function counterUnit(plan) {
  if (traitsOf(plan).onTheClock) return plan.blocks[0].timeSec === 60 ? 'minute' : 'round';
  if (plan.rounds > 1 || setCount(plan) === 1) return 'round';
  return setCount(plan) === plan.blocks.length ? 'move' : 'set';
}

export function counterOfSet(plan, setNumber) {
  const setsPerCount = traitsOf(plan).onTheClock || plan.rounds === 1 ? 1 : setsPerRound(plan);
  return { current: Math.floor(setNumber / setsPerCount) + 1, total: setCount(plan) / setsPerCount };
}

export const sumReps = (sets) => sets.reduce((sum, set) => sum + set.reps, 0);

/** A circuit's set may fail at zero reps; a challenge has no such set. */
export const minSetReps = (plan) => (traitsOf(plan).cumulative ? 1 : 0);

export const sidesOf = (block) => (block.perSide ? 2 : 1);

export const allowsReps = (plan, setNumber, reps) =>
  Number.isInteger(reps) &&
  reps >= minSetReps(plan) &&
  reps <= MAX_SET_REPS * sidesOf(blockOfSet(plan, setNumber));

export const isCutShort = ({ outcome }) => outcome === 'passed' || outcome === 'stopped';

export const isDoneInFull = ({ outcome }) => outcome === undefined;

/** A run that reached its end counts as completed only with half of its sets done in full. */
export const isEnoughDone = (sets, plannedSets) => 2 * sets.filter(isDoneInFull).length >= plannedSets;
