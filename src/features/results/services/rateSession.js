import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { adjustRepFactor } from '@/features/programme/services/repFactorStore';
import { adaptsToRatings } from '@/features/programme/utils/repTargets';
import { updateSession } from '@/features/sessions/services/sessionStore';

export function rateSession(session, rating) {
  updateSession({ ...session, rating });
  if (adaptsToRatings(WORKOUT_BY_ID[session.workoutId])) adjustRepFactor(session, rating);
}
