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
export { EXTRA_REST_MS, MAX_AMRAP_ROUNDS, MAX_SET_REPS, SETTLING_MS, WRITTEN_REST_BASE_SEC } from './limits';
export { awaitsTap, challengeReps, outcomeOf, suggestedReps } from './phases';
export {
  allowsReps,
  blockOfSet,
  counterOfSet,
  counterUnit,
  effectiveRestSec,
  expectedSec,
  isCutShort,
  isDoneInFull,
  isEnoughDone,
  isFullyTimed,
  minSetReps,
  restSecAfterSet,
  setCount,
  setsPerRound,
  sidesOf,
  sumReps,
} from './plan';
export {
  activeMs,
  counter,
  currentBlock,
  fractionDone,
  nextWakeAt,
  phaseLengthMs,
  quarterJustPassed,
  quarterPassed,
  remainingMs,
  secondsLeft,
  workoutSecondsLeft,
} from './readouts';
export { advance, createRun, endWhereLastSeen, isSettled, TICK } from './run';
export { adaptsToRatings, followsProfileRest, traitsOf, WORKOUT_TYPES } from './workoutTypes';
