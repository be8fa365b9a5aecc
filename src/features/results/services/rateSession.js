import { adaptsToRatings } from '@/features/engine';
import { adjustRepFactor, canAdjustRepFactor } from '@/features/programme/services/repFactorStore';
import { isCompleted } from '@/features/progress/utils/week';
import { updateSession, useSessions } from '@/features/sessions/services/sessionStore';

/** Only a workout's latest session has a say in its reps. */
export function ratingSetsReps(session, sessions) {
  const latest = sessions.findLast(
    (other) =>
      other.id === session.id ||
      (other.workoutId === session.workoutId && (isCompleted(other) || other.rating)),
  );
  return adaptsToRatings(session) && latest?.id === session.id && canAdjustRepFactor(session);
}

export function rateSession(session, rating) {
  if (ratingSetsReps(session, useSessions.getState().sessions)) adjustRepFactor(session, rating);
  updateSession({ ...session, rating });
}
