// A cumulative challenge is done in numbered attempts, and each of its sessions carries its attempt.
import { traitsOf } from '@/features/engine';
import { sumOf } from '@/shared/utils/arithmetic';
import { isCompleted } from './week';

export const sessionsOf = (sessions, workout) => sessions.filter(({ workoutId }) => workoutId === workout.id);

function summariseAttempt(number, sessions, target) {
  let reps = 0;
  let activeSec = 0;
  let completion = null;
  for (const session of sessions) {
    reps += session.totalReps;
    activeSec += session.activeSec;
    if (!completion && reps >= target && isCompleted(session)) completion = { session, activeSec };
  }
  return { number, sessions, reps, activeSec, completion };
}

/** Every attempt with a session, oldest first, and then the one numbered `opened` if it has none yet. */
export function attemptsAt(workout, sessions, opened = 1) {
  const byNumber = new Map();
  for (const session of sessionsOf(sessions, workout)) {
    if (!byNumber.has(session.attempt)) byNumber.set(session.attempt, []);
    byNumber.get(session.attempt).push(session);
  }
  if (opened > Math.max(0, ...byNumber.keys())) byNumber.set(opened, []);
  return [...byNumber]
    .sort(([a], [b]) => a - b)
    .map(([number, ofAttempt]) => summariseAttempt(number, ofAttempt, workout.target));
}

export const completesAmrap = (session) => isCompleted(session) && session.rounds > 0;

/** The session that first completed a challenge of either kind, if any has. */
export function firstCompletion(workout, sessions) {
  if (traitsOf(workout).countsRounds) return sessionsOf(sessions, workout).find(completesAmrap);
  return attemptsAt(workout, sessions).find((attempt) => attempt.completion)?.completion.session;
}

/** The ChallengeProgress record of a challenge: for a cumulative one, of its latest attempt. */
export function challengeProgress(workout, sessions, opened) {
  if (traitsOf(workout).countsRounds) {
    return {
      workoutId: workout.id,
      attempt: 1,
      repsDone: sumOf(sessionsOf(sessions, workout), (session) => session.totalReps),
      completedAt: firstCompletion(workout, sessions)?.endedAt,
    };
  }
  const { number, reps, completion } = attemptsAt(workout, sessions, opened).at(-1);
  return { workoutId: workout.id, attempt: number, repsDone: reps, completedAt: completion?.session.endedAt };
}
