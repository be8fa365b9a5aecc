import { isCumulative, isLadder } from '@/features/engine';
import { ALL_CHALLENGES } from '../constants/workouts';
import { stepsOf } from './workoutFacts';

const EASIER = {
  'pull-up': { exerciseId: 'negative-pull-up', repsFor: (reps) => Math.ceil(reps / 2) },
  'push-up': { exerciseId: 'knee-push-up', repsFor: (reps) => reps },
};

/** The challenges are what they are. */
export const canBeEasier = (workout) =>
  !isCumulative(workout) &&
  !ALL_CHALLENGES.includes(workout) &&
  stepsOf(workout).some(({ exerciseId }) => exerciseId in EASIER);

export function easierStep(step) {
  const { exerciseId, repsFor } = EASIER[step.exerciseId] ?? {};
  if (!exerciseId) return step;
  return {
    ...step,
    exerciseId,
    reps: isLadder(step) ? step.reps.map(repsFor) : step.reps && repsFor(step.reps),
  };
}
