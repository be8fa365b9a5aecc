// A cumulative challenge is done in numbered attempts, and each of its sessions carries its attempt.

import { workoutIdOf } from '@/features/programme/utils/workoutFacts';
import { weightsOf } from '@/features/sessions/utils/weights';
import { daysSpanned } from '@/shared/utils/days';
import { isCompleted } from './week';

export const sessionsOf = (sessions, workout) =>
  sessions.filter((session) => workoutIdOf(session) === workout.id);

export const emptyAttempt = (number) => ({ number, reps: 0, activeSec: 0 });

/**
 * An attempt after one more of its sessions. Its `completion` has the session's `id`, `day` and `endedAt`,
 * and the `activeSec` that the attempt took, or its `days` if any set was logged without the player.
 */
export function attemptAfter(before, session, target) {
  const { id, day, endedAt } = session;
  const weights = weightsOf([...session.sets, ...(before.weights ?? []).map((kg) => ({ kg }))]);
  const lastSet = session.sets.at(-1);
  const attempt = {
    ...before,
    reps: before.reps + session.totalReps,
    activeSec: before.activeSec + session.activeSec,
    firstDay: before.firstDay ?? day,
    untimed: before.untimed || session.logged,
    noBestTime:
      before.noBestTime ||
      session.logged ||
      session.noBestTime ||
      session.sections[0].noBestTime ||
      session.sets.some(({ entered }) => entered),
    weights: weights.length > 0 ? weights : undefined,
    lastDay: day,
    ...(lastSet && endedAt >= (before.lastSetAt ?? '') && { lastSetAt: endedAt, lastReps: lastSet.reps }),
  };
  if (attempt.completion || attempt.reps < target || !isCompleted(session)) return attempt;
  const took = attempt.untimed
    ? { days: daysSpanned(attempt.firstDay, day) }
    : { activeSec: attempt.activeSec };
  return { ...attempt, completion: { id, day, endedAt, ...took } };
}

/** Every attempt with its `sessions`, oldest first. */
export function attemptsAt(workout, sessions) {
  const own = sessionsOf(sessions, workout).filter((session) => session.attempt);
  return [...new Set(own.map((session) => session.attempt))]
    .sort((a, b) => a - b)
    .map((number) => {
      const ofAttempt = own.filter((session) => session.attempt === number);
      const start = { ...emptyAttempt(number), sessions: ofAttempt };
      return ofAttempt.reduce((attempt, session) => attemptAfter(attempt, session, workout.target), start);
    });
}
