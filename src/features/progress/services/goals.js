import { usePastGoals, useProfile } from '@/features/profile/services/profileStore';

/** What the streak is judged by, or null while that cannot be read. */
export function currentGoals() {
  const { weeklyGoal, goalChangedAt } = useProfile.getState();
  if (!useProfile.isRead() || !usePastGoals.isRead()) return null;
  return { weeklyGoal, goalChangedAt, pastGoals: usePastGoals.getState().items };
}
