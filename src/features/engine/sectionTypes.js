import { asOneClock, inIntervals, inRounds } from './layouts';

/**
 * All that differs by a section's type. A trait that is left out is false.
 *
 * - `layOut`: one of layouts.js.
 * - `settings`, `stepSettings`: the numbers that it and its steps have.
 * - `inEditor`: the trainee can build one.
 * - `followsProfileRest`, `adaptsToRatings`: these hold for built-in workouts only.
 * - `allowsUndo`: the trainee sets the pace. A running clock's sets cannot be taken back.
 * - `allowsCuttingShort`: a timed set can be stopped, and a set of reps passed over.
 * - `carriesCount`: a changed count is that step's target from then on.
 * - `hasPlannedSets`: half of them must be done in full.
 * - `onTheClock`: a set begins at every interval, and those are counted in place of rounds.
 * - `countsRounds`: it is scored by a counter.
 * - `cumulative`: sets add up to a target over many sessions.
 * - `record`: the kind of its own record.
 */
export const SECTION_TYPES = {
  circuit: {
    layOut: inRounds,
    settings: ['rounds', 'roundRestSec'],
    stepSettings: ['sets', 'restSec'],
    inEditor: true,
    followsProfileRest: true,
    adaptsToRatings: true,
    allowsCuttingShort: true,
    allowsUndo: true,
    hasPlannedSets: true,
    record: 'bestTime',
  },
  interval: {
    layOut: inRounds,
    settings: ['rounds'],
    stepSettings: ['restSec'],
    allowsCuttingShort: true,
    hasPlannedSets: true,
  },
  emom: {
    layOut: inIntervals,
    settings: ['intervalSec', 'intervals'],
    stepSettings: [],
    inEditor: true,
    onTheClock: true,
    carriesCount: true,
    hasPlannedSets: true,
  },
  amrap: {
    layOut: asOneClock,
    settings: ['capSec'],
    stepSettings: [],
    inEditor: true,
    countsRounds: true,
    record: 'maxRounds',
  },
  cumulative: {
    layOut: inRounds,
    settings: [],
    stepSettings: ['restSec'],
    followsProfileRest: true,
    allowsUndo: true,
    carriesCount: true,
    cumulative: true,
    record: 'bestTime',
  },
};

export const traitsOf = ({ type }) => SECTION_TYPES[type];

// These are asked of a whole workout, plan or session.
const holdsThroughout = (trait, { sections }) => sections.every((section) => traitsOf(section)[trait]);

export const isCumulative = (workout) => holdsThroughout('cumulative', workout);

// Only the trainee's own have a `name`, and they run the numbers that were typed.
export const followsProfileRest = (workout) =>
  !workout.name && holdsThroughout('followsProfileRest', workout);

export const adaptsToRatings = (workout) => !workout.name && holdsThroughout('adaptsToRatings', workout);
