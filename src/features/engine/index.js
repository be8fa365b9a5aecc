export { hasWaitedLong } from './absence';
export {
  canCorrectLastSet,
  canCutShort,
  canFinishForToday,
  canUndoSet,
  hasLogged,
  isCountingRounds,
  steppedReps,
} from './actions';
export { clockRunsUntil, comingPhases, holdsSets, isCountingDown } from './clock';
export { movementOf, sidesOf } from './layouts';
export { EXTRA_REST_MS, MAX_AMRAP_ROUNDS, MAX_SET_REPS, SETTLING_MS, WRITTEN_REST_BASE_SEC } from './limits';
export {
  awaitsTap,
  currentSection,
  currentTraits,
  isBetweenSections,
  outcomeOf,
  suggestedReps,
} from './phases';
export {
  allowsReps,
  blockOfSet,
  counterOfSet,
  effectiveRestSec,
  expectedSec,
  firstRound,
  isCutShort,
  isDoneInFull,
  isFullyTimed,
  minSetReps,
  restSecAfterSet,
  roundSizesOf,
  setCount,
  spanOfSet,
  spansOf,
  sumReps,
} from './plan';
export {
  activeMs,
  challengeStanding,
  counter,
  currentBlock,
  fractionDone,
  nextWakeAt,
  phaseLengthMs,
  remainingMs,
  secondsLeft,
  workoutSecondsLeft,
} from './readouts';
export { advance, createRun, endWhereLastSeen, isSettled, TICK } from './run';
export { adaptsToRatings, followsProfileRest, isCumulative, SECTION_TYPES, traitsOf } from './sectionTypes';
