// A plan is a list of sections. Its sets are numbered from 0 across all of them, and each has a block.
import { groupsOf, rungsOf, sidesOf } from './layouts';
import { WRITTEN_REST_BASE_SEC } from './limits';
import { isCumulative, maxRepsOf, traitsOf } from './sectionTypes';

const ESTIMATED_SEC_PER_REP = 3;

const spansBySections = new WeakMap();

/** Each section with its `index`, its layout and the number of its `first` set. */
export function spansOf({ sections }) {
  if (!spansBySections.has(sections)) {
    const spans = [];
    for (const [index, section] of sections.entries()) {
      const first = index === 0 ? 0 : spans[index - 1].first + spans[index - 1].count;
      spans.push({ section, index, first, ...traitsOf(section).layOut(section), blocks: [] });
    }
    spansBySections.set(sections, spans);
  }
  return spansBySections.get(sections);
}

export const spanOfSet = (plan, setNumber) => spansOf(plan).findLast(({ first }) => first <= setNumber);

export const traitsOfSet = (plan, setNumber) => traitsOf(spanOfSet(plan, setNumber).section);

export function blockOfSet(plan, setNumber) {
  const { first, blocks, blockAt } = spanOfSet(plan, setNumber);
  // They are kept, since every tick walks the sets that are left.
  return (blocks[setNumber - first] ??= blockAt(setNumber - first));
}

/** Infinity for a cumulative challenge, which has no rounds. */
export function setCount(plan) {
  const { first, count } = spansOf(plan).at(-1);
  return first + count;
}

/** The blocks of a section's first round. */
export function firstRound(plan, sectionIndex = 0) {
  const { first, perRound } = spansOf(plan)[sectionIndex];
  return Array.from({ length: perRound }, (_, index) => blockOfSet(plan, first + index));
}

export const opensSection = (plan, setNumber) => spanOfSet(plan, setNumber).first === setNumber;

export const effectiveRestSec = (writtenSec, restBaseSec, restScale) =>
  Math.round((writtenSec * restBaseSec * restScale) / WRITTEN_REST_BASE_SEC);

export function restSecAfterSet(plan, setNumber, restScale) {
  if (setNumber + 1 >= setCount(plan)) return 0;
  const writtenSec = opensSection(plan, setNumber + 1)
    ? (spanOfSet(plan, setNumber).section.restAfterSec ?? 0)
    : blockOfSet(plan, setNumber).restSec;
  return effectiveRestSec(writtenSec, plan.restBaseSec, restScale);
}

const ESTIMATED_HOLD_SEC = 60;

/** The movements of a block: those of a complex, or else itself. */
export const partsOf = (block) => block.parts ?? [block];

/** Exact for a timed set, and a guess otherwise. */
export function expectedSetSec({ timeSec, countsUp, parts, reps }) {
  if (timeSec !== null) return timeSec;
  if (parts) return parts.reduce((sum, part) => sum + expectedSetSec(part), 0);
  return countsUp ? ESTIMATED_HOLD_SEC : reps * ESTIMATED_SEC_PER_REP;
}

/** The sets and rests from `firstSet` to the end of a plan that has rounds. */
export function expectedSec(plan, restScale, firstSet = 0) {
  let seconds = 0;
  for (let set = firstSet; set < setCount(plan); set += 1) {
    seconds += expectedSetSec(blockOfSet(plan, set)) + restSecAfterSet(plan, set, restScale);
  }
  return seconds;
}

export const isFullyTimed = (plan) =>
  plan.sections.every((_, index) => firstRound(plan, index).every(({ timeSec }) => timeSec !== null));

/** What `counterOfSet` counts: 'minute', 'ladder', 'round', 'move' or 'set'. */
export function counterUnit(plan, setNumber) {
  const { section, count, perRound } = spanOfSet(plan, setNumber);
  if (traitsOf(section).onTheClock) return section.intervalSec === 60 ? 'minute' : 'round';
  if (count === Infinity) return 'set';
  if (section.rounds > 1 && rungsOf(section) > 1) return 'ladder';
  if (count > perRound || count === 1) return 'round';
  return count === groupsOf(section).length ? 'move' : 'set';
}

/** A set's place within its section. */
export function counterOfSet(plan, setNumber) {
  const { section, first, count, perRound } = spanOfSet(plan, setNumber);
  const roundsPerCount = counterUnit(plan, setNumber) === 'ladder' ? rungsOf(section) : 1;
  const setsPerCount = traitsOf(section).onTheClock || count === perRound ? 1 : perRound * roundsPerCount;
  return { current: Math.floor((setNumber - first) / setsPerCount) + 1, total: count / setsPerCount };
}

export const sumReps = (sets) => sets.reduce((sum, set) => sum + set.reps, 0);

/** A circuit's set may fail at zero reps; a challenge has no such set. */
export const minSetReps = (plan) => (isCumulative(plan) ? 1 : 0);

export function allowsReps(plan, setNumber, reps, part = 0) {
  const movement = partsOf(blockOfSet(plan, setNumber))[part];
  if (!movement?.reps || !Number.isInteger(reps)) return false;
  return (
    reps >= minSetReps(plan) && reps <= maxRepsOf(spanOfSet(plan, setNumber).section) * sidesOf(movement)
  );
}

export const isCutShort = ({ outcome }) => outcome === 'passed' || outcome === 'stopped';

/** By a cap or a miss. */
export const isCutOff = ({ outcome }) => outcome === 'cut' || outcome === 'unreached';

export const isDoneInFull = ({ outcome }) => outcome === undefined;

/** How many sets each round has. Undefined where there is nothing to group: one round, or one set in each. */
export function roundSizesOf(loggedSets, roundSize) {
  if (roundSize === 1 || loggedSets <= roundSize) return undefined;
  return Array.from({ length: Math.ceil(loggedSets / roundSize) }, (_, round) =>
    Math.min(roundSize, loggedSets - round * roundSize),
  );
}
