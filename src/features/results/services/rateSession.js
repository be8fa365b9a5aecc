import { adaptsToRatings } from '@/features/engine';
import { adjustRepFactor } from '@/features/programme/services/repFactorStore';
import { updateSession } from '@/features/sessions/services/sessionStore';

export function rateSession(session, rating) {
  updateSession({ ...session, rating });
  if (adaptsToRatings(session)) adjustRepFactor(session, rating);
}
