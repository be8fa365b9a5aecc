import { LONGEST_CAP_SEC, MAX_STEP_REPS } from '@/features/engine';

export const MAX_NAME_LENGTH = 30;
export const MAX_SECTIONS = 10;
export const MAX_STEPS = 30;
export const MAX_RUNGS = 99;

const seconds = (min, start) => ({ min, max: 600, start, step: 5, unit: 'seconds' });

/** Each number of a section or a step, and the value that its field `start`s on. */
export const RANGES = {
  rounds: { min: 1, max: 99, start: 3 },
  roundRestSec: seconds(0, 60),
  intervalSec: { ...seconds(20, 60), step: 10 },
  intervals: { min: 1, max: 99, start: 10 },
  capSec: { ...seconds(5, 600), max: LONGEST_CAP_SEC, step: 60 },
  restAfterSec: seconds(0, 60),
  reps: { min: 1, max: MAX_STEP_REPS, start: 10 },
  timeSec: { ...seconds(5, 30), max: 3600 },
  sets: { min: 1, max: 20, start: 1 },
  restSec: seconds(0, 15),
};

export const MAX_OWN_CHALLENGES = 20;
export const CHALLENGE_REPS = { min: 10, max: 100_000, start: 1000, step: 100 };
