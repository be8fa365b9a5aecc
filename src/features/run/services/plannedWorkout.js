import { useProfile } from '@/features/profile/services/profileStore';
import { restBaseSec } from '@/features/profile/utils/restBase';
import { choiceFor, useChoices } from '@/features/programme/services/choiceStore';
import { repFactorOf, useRepFactors } from '@/features/programme/services/repFactorStore';
import { planOfWorkout } from '../utils/plans';

/** A workout's plan as it would start now, with the trainee's rest base, rep factor and choices. */
export const plannedWorkout = (workout, attempt, overrides) =>
  planOfWorkout(workout, {
    restBaseSec: restBaseSec(useProfile.getState()),
    repFactor: repFactorOf(useRepFactors.getState().items, workout.id),
    attempt,
    ...choiceFor(workout.id),
    ...overrides,
  });

export function usePlannedWorkout(workout, attempt) {
  useProfile();
  useRepFactors();
  useChoices();
  return plannedWorkout(workout, attempt);
}
