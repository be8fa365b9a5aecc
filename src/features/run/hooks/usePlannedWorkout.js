import { useProfile } from '@/features/profile/services/profileStore';
import { restBaseSec } from '@/features/profile/utils/restBase';
import { repFactorOf, useRepFactors } from '@/features/programme/services/repFactorStore';
import { planOfWorkout } from '../utils/plans';

/** A workout's plan as it would start now, with the trainee's rest base and rep factor. */
export function usePlannedWorkout(workout, attempt) {
  const restBase = useProfile(restBaseSec);
  const repFactor = useRepFactors(({ items }) => repFactorOf(items, workout.id));
  return planOfWorkout(workout, { restBaseSec: restBase, repFactor, attempt });
}
