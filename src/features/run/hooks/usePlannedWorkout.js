import { useProfile } from '@/features/profile/services/profileStore';
import { repFactorOf, useRepFactors } from '@/features/programme/services/repFactorStore';
import { planOfWorkout } from '../utils/plans';

/** A workout's plan as it would start now, with the trainee's rest base and rep factor. */
export function usePlannedWorkout(workout, attempt) {
  const restBaseSec = useProfile((profile) => profile.restBaseSec);
  const repFactor = useRepFactors(({ items }) => repFactorOf(items, workout.id));
  return planOfWorkout(workout, { restBaseSec, repFactor, attempt });
}
