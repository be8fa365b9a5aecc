import { usePastGoals, useProfile } from '@/features/profile/services/profileStore';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { useToday } from '@/shared/hooks/useToday';
import { currentTally } from '../services/tallying';

/** The tally of the whole history, or null for as long as that is not known. */
export function useTally() {
  useToday();
  useSessions();
  usePastGoals();
  useProfile();
  return currentTally();
}
