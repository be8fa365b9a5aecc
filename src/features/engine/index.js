export { hasWaitedLong } from './absence';
export {
  canCorrectSet,
  canCutShort,
  canFinishForToday,
  canMiss,
  canUndoSet,
  hasLogged,
  isCountingRounds,
  steppedReps,
} from './actions';
export {
  capAt,
  clockRunsUntil,
  comingPhases,
  deadlineOf,
  endsByItself,
  holdsSets,
  isCountingDown,
} from './clock';
export { groupsOf, isLadder, movementOf, rungsOf, sidesOf } from './layouts';
export {
  EXTRA_REST_MS,
  LONGEST_CAP_SEC,
  MAX_AMRAP_ROUNDS,
  MAX_SET_REPS,
  MAX_STEP_REPS,
  SETTLING_MS,
  WRITTEN_REST_BASE_SEC,
} from './limits';
export { isBetweenSections, outcomeOf } from './phases';
export {
  blockOfSet,
  counterOfSet,
  effectiveRestSec,
  expectedSec,
  firstRound,
  isCutOff,
  isCutShort,
  isDoneInFull,
  isFullyTimed,
  minSetReps,
  opensSection,
  partsOf,
  restSecAfterSet,
  roundSizesOf,
  setCount,
  spanOfSet,
  spansOf,
  sumReps,
} from './plan';
export {
  awaitsTap,
  currentBlock,
  currentSection,
  currentTraits,
  elapsedMs,
  isForTime,
  isLoneClock,
  isMaxHold,
  suggestedReps,
} from './position';
export {
  activeMs,
  challengeStanding,
  changedWeight,
  counter,
  fractionDone,
  holdSecondsLeft,
  nextWakeAt,
  phaseLengthMs,
  remainingMs,
  secondsLeft,
  secondsUp,
  workoutSecondsLeft,
} from './readouts';
export { advance, createRun, endWhereLastSeen, isSettled, runAsPlanned, TICK } from './run';
export {
  adaptsToRatings,
  followsProfileRest,
  hasSetsToAmend,
  isCumulative,
  maxRepsOf,
  recordKindOf,
  SECTION_TYPES,
  traitsOf,
} from './sectionTypes';
