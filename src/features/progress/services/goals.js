import { useMemo } from 'react';
import { usePastGoals, useProfile } from '@/features/profile/services/profileStore';

export const currentGoals = () => ({
  weeklyGoal: useProfile.getState().weeklyGoal,
  pastGoals: usePastGoals.getState().items,
});

export function useGoals() {
  const weeklyGoal = useProfile((profile) => profile.weeklyGoal);
  const pastGoals = usePastGoals((past) => past.items);
  return useMemo(() => ({ weeklyGoal, pastGoals }), [weeklyGoal, pastGoals]);
}
