import { parse } from 'valibot';
import { ALL_CHALLENGES, TABATA, WARM_UP, WORKOUTS } from '@/features/programme/constants/workouts';
import { RATINGS } from '@/features/programme/utils/repTargets';
import { packSets } from '@/features/sessions/services/setsSchema';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { KEY, SESSIONS_PREFIX } from '@/storage/keyRegistry';
import { amrapSession, begin, challengeSession, DAY, HOUR, playOut, SECOND, tap, workoutPlan } from './runs';
import { seededRandom } from './seededRandom';

const PROFILE = {
  goal: 'general',
  level: 'intermediate',
  weeklyGoal: 3,
  kbWeightKg: 12,
  restScale: 1,
  restBaseSec: 60,
  language: 'system',
  sound: true,
  voice: true,
  haptics: true,
  onboarded: true,
};

/** `count` sessions of every kind, played through the engine about one a day, the last before `now`. */
export function generateHistory(count, seed, now) {
  const random = seededRandom(seed);
  const attempts = {};
  const several = (min, max, make) => Array.from({ length: random.between(min, max) }, make);

  function play({ id, sections: [{ type }], target }, start) {
    if (type === 'amrap')
      return amrapSession(
        id,
        several(6, 14, () => random.between(35, 50) * SECOND),
        start,
      );
    if (type === 'cumulative') {
      const attempt = attempts[id] ?? { number: 1, reps: 0 };
      const session = challengeSession(
        id,
        several(4, 12, () => random.between(5, 20)),
        { attempt, ...start },
      );
      const reps = attempt.reps + session.totalReps;
      attempts[id] = reps >= target ? { number: attempt.number + 1, reps: 0 } : { ...attempt, reps };
      return session;
    }
    const run = begin(
      workoutPlan(id, { repFactor: random.between(8, 13) / 10, bellKg: random.pick([12, 16, 24]) }),
      start,
    );
    if (random.chance(0.05)) return sessionOfRun(tap(tap(run, 'finishSet', 30 * SECOND), 'end'));
    const session = sessionOfRun(playOut(run, () => random.between(15, 45) * SECOND));
    return random.chance(0.6) ? { ...session, rating: random.pick(RATINGS) } : session;
  }

  return Array.from({ length: count }, (_, index) => {
    const startsAt = now - (count - index) * DAY + random.between(-3, 8) * HOUR;
    return play(random.pick([...WORKOUTS, ...ALL_CHALLENGES, TABATA, WARM_UP]), { now: startsAt });
  });
}

const asLines = (records) => records.map((record) => JSON.stringify(record)).join('\n');

/** The stored keys of a trainee who has been through setup. `lists` holds records by name in KEY. */
export function storageOf({ sessions = [], profile, ...lists } = {}) {
  const months = {};
  for (const session of sessions)
    (months[SESSIONS_PREFIX + session.day.slice(0, 7)] ??= []).push(packSets(session));
  const records = {
    [KEY.profile]: [{ ...PROFILE, ...profile }],
    ...Object.fromEntries(Object.entries(lists).map(([name, items]) => [KEY[name], items])),
    ...months,
  };
  return Object.fromEntries(Object.entries(records).map(([key, items]) => [key, asLines(items)]));
}

/** The sessions in a copy of storage, as they are stored. */
export const sessionsIn = (storage) =>
  Object.keys(storage)
    .filter((key) => key.startsWith(SESSIONS_PREFIX))
    .sort()
    .flatMap((key) => storage[key].split('\n').map((line) => JSON.parse(line)));

/** A run or session as it is read back. */
export const throughStorage = (schema, record) => parse(schema, JSON.parse(JSON.stringify(packSets(record))));
