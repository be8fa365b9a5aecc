import { expectedSec, isFullyTimed } from '@/features/engine';
import { useProfile } from '@/features/profile/services/profileStore';
import { usePlannedWorkout } from '@/features/run/services/plannedWorkout';

/** A workout's plan and its length in minutes, which is marked with ~ where it is a guess. */
export function useWorkoutOutline(workout) {
  const plan = usePlannedWorkout(workout);
  const restScale = useProfile((profile) => profile.restScale);
  const minutes = Math.round(expectedSec(plan, restScale) / 60);
  return { plan, restScale, minutes: isFullyTimed(plan) ? String(minutes) : `~${minutes}` };
}
