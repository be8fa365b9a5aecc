// All that is worked out from the history, built up one session at a time. It stays small however many there
// are, so a stored tally can stand in for the months that it covers.
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { workoutIdOf } from '@/features/programme/utils/workoutFacts';
import { hasScore } from '@/features/sessions/utils/amrapScore';
import { sumOf } from '@/shared/utils/arithmetic';
import { earnedAfter, withAchievement } from './achievements';
import { isAchieved } from './amrapAttempts';
import { attemptAfter, emptyAttempt } from './attempts';
import { challengeKeyOf, inListOrder } from './recordKeys';
import { recordsAfter, withResult } from './records';
import { NO_STREAK, streakAfter } from './streak';
import { isCompleted } from './week';

export const EMPTY_TALLY = {
  /** Of completed sessions. */
  count: 0,
  streak: NO_STREAK,
  /** By `recordIdOf`. */
  records: {},
  earned: {},
  /** Workout id → its latest `attempts`, and the number of `completions` of all. */
  cumulative: {},
  /** Workout id → when it was last `usedAt`, and the `id` and `day` of its latest `completed` session. */
  latest: {},
};

// More than one, since a clock that was set back can date a session among those of earlier attempts.
const KEPT_ATTEMPTS = 3;

/** What a challenge's part of the tally rests on. An own one can be edited. */
export const termsOf = ({ target, name = '' }) => `${target} ${name}`;

function withCumulative(tally, session, workout) {
  const { attempts: before = [], completions = 0 } = tally.cumulative[workout.id] ?? {};
  const old = before.find(({ number }) => number === session.attempt) ?? emptyAttempt(session.attempt);
  const attempt = attemptAfter(old, session, workout.target);
  const attempts = [...before.filter((other) => other !== old), attempt].sort((a, b) => a.number - b.number);
  const completes = Boolean(attempt.completion && !old.completion);
  const challenge = {
    attempts: attempts.slice(-KEPT_ATTEMPTS),
    completions: completions + Number(completes),
    terms: termsOf(workout),
  };
  const next = { ...tally, cumulative: { ...tally.cumulative, [workout.id]: challenge } };
  if (!completes) return next;
  const { completion, noBestTime, weights } = attempt;
  const result = {
    key: challengeKeyOf(workout),
    weights,
    value: completion.activeSec,
    totalReps: workout.target,
    name: workout.name,
  };
  return {
    ...next,
    earned: withAchievement(next.earned, workout.id, completion),
    records: noBestTime ? next.records : withResult(next.records, result, completion),
  };
}

function withCompleted(before, session, rules) {
  const tally = {
    ...before,
    count: before.count + 1,
    streak: streakAfter(before.streak, session, rules),
    records: recordsAfter(before.records, session),
  };
  return { ...tally, earned: earnedAfter(tally, session, rules) };
}

function withSession(before, session, rules) {
  const tally = isCompleted(session) ? withCompleted(before, session, rules) : before;
  const workout = WORKOUT_BY_ID[session.workoutId];
  if (workout && hasScore(session) && isAchieved(session))
    return { ...tally, earned: withAchievement(tally.earned, workout.id, session) };
  const challenge =
    session.attempt && (workout ?? rules.ownChallenges?.find(({ id }) => id === session.templateId));
  return challenge ? withCumulative(tally, session, challenge) : tally;
}

/** `start` after `sessions`, oldest first. `rules` is `{ today, weeklyGoal, pastGoals, goalChangedAt?, ownChallenges? }`. */
export function tallyOf(sessions, rules, start = EMPTY_TALLY) {
  const latest = { ...start.latest };
  for (const session of sessions.filter(workoutIdOf)) {
    const { id, day, endedAt } = session;
    const completed = isCompleted(session) ? { id, day } : latest[workoutIdOf(session)]?.completed;
    latest[workoutIdOf(session)] = { usedAt: endedAt, completed };
  }
  return sessions.reduce((tally, session) => withSession(tally, session, rules), { ...start, latest });
}

export const recordsOf = (tally) => inListOrder(Object.values(tally.records));

/**
 * A cumulative challenge's latest attempt, or the stored `attempt` if that has no session yet. Any but the first
 * has the day that it was `openedOn`, which where it was not stored is the last of the attempt before.
 */
export function currentAttempt(tally, workout, { attempt: opened = 1, openedOn } = {}) {
  const { attempts = [] } = tally.cumulative[workout.id] ?? {};
  const attempt = attempts.at(-1)?.number >= opened ? attempts.at(-1) : emptyAttempt(opened);
  return {
    ...attempt,
    openedOn: openedOn ?? attempts.findLast(({ number }) => number < attempt.number)?.lastDay,
  };
}

/** What is stored of a cumulative challenge. */
export function challengeProgress(tally, workout, stored) {
  const { number, reps, completion } = currentAttempt(tally, workout, stored);
  return {
    workoutId: workout.id,
    attempt: number,
    repsDone: reps,
    completedAt: completion?.endedAt,
    openedOn: stored?.openedOn,
  };
}

export const completionsIn = (tally) =>
  sumOf(Object.values(tally.cumulative), ({ completions }) => completions);
