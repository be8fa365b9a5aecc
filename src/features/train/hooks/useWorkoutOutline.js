import { expectedSec, followsProfileRest, isFullyTimed } from '@/features/engine';
import { useProfile } from '@/features/profile/services/profileStore';
import { usePlannedWorkout } from '@/features/run/services/plannedWorkout';
import { UNKNOWN_FIGURE } from '@/shared/components/StatTiles';

/** A workout's plan and its length in minutes, which is marked with ~ where it is a guess. */
export function useWorkoutOutline(workout) {
  const plan = usePlannedWorkout(workout);
  const restScale = useProfile((profile) => (followsProfileRest(workout) ? profile.restScale : 1));
  const seconds = expectedSec(plan, restScale);
  if (seconds === 0 || plan.sections.some(({ untilMissed }) => untilMissed))
    return { plan, restScale, minutes: UNKNOWN_FIGURE };
  const minutes = Math.max(1, Math.round(seconds / 60));
  return { plan, restScale, minutes: isFullyTimed(plan) ? String(minutes) : `~${minutes}` };
}
