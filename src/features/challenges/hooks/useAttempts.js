import { useMemo } from 'react';
import { openedAttempt, useChallengeProgress } from '@/features/progress/services/progressStores';
import { attemptsAt } from '@/features/progress/utils/attempts';
import { useSessions } from '@/features/sessions/services/sessionStore';

/** A cumulative challenge's attempts, oldest first. The last is the current one. */
export function useAttempts(workout) {
  const sessions = useSessions((state) => state.sessions);
  const opened = useChallengeProgress(({ items }) => openedAttempt(items, workout));
  return useMemo(() => attemptsAt(workout, sessions, opened), [workout, sessions, opened]);
}
