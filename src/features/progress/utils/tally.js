// All that is worked out from the history, built up one session at a time. It stays small however many there
// are, so a stored tally can stand in for the months that it covers.
import { traitsOf } from '@/features/engine';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { earnedAfter, withAchievement } from './achievements';
import { amrapKeyOf, compareScores, completesAmrap } from './amrapAttempts';
import { attemptAfter, emptyAttempt } from './attempts';
import { RECORD_KEYS, recordsAfter, withTime } from './records';
import { NO_STREAK, streakAfter } from './streak';
import { isCompleted } from './week';

export const EMPTY_TALLY = {
  /** Of completed sessions. */
  count: 0,
  streak: NO_STREAK,
  records: {},
  earned: {},
  /** Workout id → `{ attempts, lastSet }`: the latest attempt and any left incomplete, by number. */
  cumulative: {},
  /** `amrapKeyOf` → the best attempt's score and splits. */
  bestAmraps: {},
};

function withCumulative(tally, session, workout) {
  const { attempts: before = [], lastSet: earlierSet } = tally.cumulative[workout.id] ?? {};
  const old = before.find(({ number }) => number === session.attempt) ?? emptyAttempt(session.attempt);
  const attempt = attemptAfter(old, session, workout.target);
  const attempts = [...before.filter((other) => other !== old), attempt]
    .sort((a, b) => a.number - b.number)
    .filter((other, index, all) => !other.completion || index === all.length - 1);
  const isLatest = session.sets.length > 0 && session.endedAt >= (earlierSet?.at ?? '');
  const lastSet = isLatest ? { reps: session.sets.at(-1).reps, at: session.endedAt } : earlierSet;
  const next = { ...tally, cumulative: { ...tally.cumulative, [workout.id]: { attempts, lastSet } } };

  const { completion, untimed } = attempt;
  if (!completion || old.completion) return next;
  return {
    ...next,
    earned: withAchievement(next.earned, workout.id, completion),
    records: untimed ? next.records : withTime(next.records, workout, completion, workout.target),
  };
}

function withAmrap(before, session, workout) {
  const tally = { ...before };
  if (!completesAmrap(session)) return tally;
  if (workout) tally.earned = withAchievement(tally.earned, workout.id, session);
  const key = amrapKeyOf(session, session.activeSec);
  const { rounds, extraReps, splitsMs } = session;
  const isBest = !tally.bestAmraps[key] || compareScores(session, tally.bestAmraps[key]) > 0;
  if (isBest) tally.bestAmraps = { ...tally.bestAmraps, [key]: { rounds, extraReps, splitsMs } };
  return tally;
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
  if (traitsOf(session).countsRounds) return withAmrap(tally, session, workout);
  return workout && session.attempt ? withCumulative(tally, session, workout) : tally;
}

/** `start` after `sessions`, oldest first. `rules` is `{ today, weeklyGoal, pastGoals, goalChangedAt? }`. */
export const tallyOf = (sessions, rules, start = EMPTY_TALLY) =>
  sessions.reduce((tally, session) => withSession(tally, session, rules), start);

export const recordsOf = (tally) => RECORD_KEYS.flatMap((key) => tally.records[key] ?? []);

/** A cumulative challenge's latest attempt, or the one numbered `opened` if that has no session yet. */
export function currentAttempt(tally, workout, opened = 1) {
  const { attempts = [], lastSet } = tally.cumulative[workout.id] ?? {};
  const attempt = attempts.at(-1)?.number >= opened ? attempts.at(-1) : emptyAttempt(opened);
  return { ...attempt, lastReps: lastSet?.reps };
}

/** What is stored of a cumulative challenge. */
export function challengeProgress(tally, workout, opened) {
  const { number, reps, completion } = currentAttempt(tally, workout, opened);
  return { workoutId: workout.id, attempt: number, repsDone: reps, completedAt: completion?.endedAt };
}
