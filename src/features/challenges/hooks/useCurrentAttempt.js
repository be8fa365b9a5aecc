import { storedProgressOf, useChallengeProgress } from '@/features/progress/services/progressStores';
import { useTally } from '@/features/progress/services/tallyStore';
import { currentAttempt } from '@/features/progress/utils/tally';

/** A cumulative challenge's current attempt, or null while what it rests on has not been read. */
export function useCurrentAttempt(workout) {
  const tally = useTally();
  const { items } = useChallengeProgress();
  return tally && useChallengeProgress.isRead()
    ? currentAttempt(tally, workout, storedProgressOf(items, workout))
    : null;
}
