import { asOneClock, inIntervals, inRounds } from './layouts';
import { MAX_SET_REPS, MAX_STEP_REPS } from './limits';

/**
 * All that differs by a section's type. A trait that is left out is false.
 *
 * - `layOut`: one of layouts.js.
 * - `settings`, `stepSettings`: the numbers that it and its steps have.
 * - `maxReps`: the most that a step may have, if it need not be done in one set.
 * - `inEditor`: the trainee can build one.
 * - `mayBeBare`: with no steps it is a clock alone.
 * - `allowsMaxHolds`, `allowsUntilMissed`: its steps may count up; it may run until an interval is missed.
 * - `followsProfileRest`, `adaptsToRatings`: these hold for built-in workouts only.
 * - `allowsUndo`: the trainee sets the pace. A running clock's sets cannot be taken back.
 * - `allowsCuttingShort`: a timed set can be stopped, and a set of reps passed over.
 * - `carriesCount`: a changed count is that step's target from then on.
 * - `hasPlannedSets`: half of them must be done in full.
 * - `onTheClock`: a set begins at every interval, and those are counted in place of rounds.
 * - `countsRounds`: it is scored by a counter.
 * - `forTime`: one clock counts up through all of its sets, as far as its cap.
 * - `cumulative`: sets add up to a target over many sessions.
 * - `setsAreRecords`: its sets can be best sets.
 * - `recordOf(section)`: the kind of its own record, if it has one.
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
    allowsMaxHolds: true,
    hasPlannedSets: true,
    setsAreRecords: true,
    // Timed sets alone take as long as ever, and with a max hold quicker is worse.
    recordOf: ({ steps }) =>
      steps.some(({ reps }) => reps) && !steps.some(({ countsUp }) => countsUp) && 'bestTime',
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
    mayBeBare: true,
    allowsUntilMissed: true,
    hasPlannedSets: true,
    setsAreRecords: true,
    recordOf: ({ untilMissed }) => untilMissed && 'maxIntervals',
  },
  amrap: {
    layOut: asOneClock,
    settings: ['capSec'],
    stepSettings: [],
    inEditor: true,
    countsRounds: true,
    mayBeBare: true,
    recordOf: () => 'maxRounds',
  },
  fortime: {
    layOut: inRounds,
    settings: ['rounds', 'capSec'],
    stepSettings: [],
    inEditor: true,
    mayBeBare: true,
    forTime: true,
    maxReps: MAX_STEP_REPS,
    allowsUndo: true,
    hasPlannedSets: true,
    recordOf: () => 'bestTime',
  },
  cumulative: {
    layOut: inRounds,
    settings: [],
    stepSettings: ['restSec'],
    followsProfileRest: true,
    allowsUndo: true,
    carriesCount: true,
    cumulative: true,
    setsAreRecords: true,
  },
};

export const traitsOf = ({ type }) => SECTION_TYPES[type];

/** 'bestTime', 'maxRounds', 'maxIntervals' or undefined. A bare clock has no record. */
export const recordKindOf = (section) =>
  (section.steps?.length > 0 && traitsOf(section).recordOf?.(section)) || undefined;

export const maxRepsOf = (section) => traitsOf(section).maxReps ?? MAX_SET_REPS;

// These are asked of a whole workout, plan or session.
const holdsThroughout = (trait, { sections }) => sections.every((section) => traitsOf(section)[trait]);

export const isCumulative = (workout) => holdsThroughout('cumulative', workout);

// Only the trainee's own have a `name`, and they run the numbers that were typed.
export const followsProfileRest = (workout) =>
  !workout.name && holdsThroughout('followsProfileRest', workout);

export const adaptsToRatings = (workout) => !workout.name && holdsThroughout('adaptsToRatings', workout);

/** Whether any of its sets can be undone or corrected while it runs. */
export const hasSetsToAmend = ({ sections }) =>
  sections.some(
    (section) => section.steps.length > 0 && (traitsOf(section).allowsUndo || traitsOf(section).carriesCount),
  );
