import { useMemo } from 'react';
import { useTemplates } from '@/features/programme/services/templateStore';
import { useTally } from '../services/tallyStore';

/** The saved timers and workouts, the last used or saved first. */
export function useOwnWorkouts() {
  const { items } = useTemplates();
  const latest = useTally()?.latest;
  return useMemo(() => {
    const touchedAt = ({ id, savedAt }) =>
      Math.max(...[savedAt, latest?.[id]?.usedAt].map((time) => Date.parse(time) || 0));
    return items
      .map((workout) => [touchedAt(workout), workout])
      .reverse()
      .sort(([a], [b]) => b - a)
      .map(([, workout]) => workout);
  }, [items, latest]);
}
