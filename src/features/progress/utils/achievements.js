import { CHALLENGES } from '@/features/programme/constants/workouts';
import { firstCompletion } from './attempts';
import { replayStreak } from './streak';

// Each rule sees the history as it stood after one completed session.
const RULES = [
  { id: 'first-session', icon: 'flag', met: ({ count }) => count >= 1 },
  { id: 'sessions-10', icon: 'layers', met: ({ count }) => count >= 10 },
  { id: 'sessions-50', icon: 'layers', met: ({ count }) => count >= 50 },
  { id: 'streak-3', icon: 'zap', met: ({ streak }) => streak >= 3 },
  { id: 'streak-7', icon: 'zap', met: ({ streak }) => streak >= 7 },
  { id: 'streak-30', icon: 'zap', met: ({ streak }) => streak >= 30 },
  { id: 'first-week', icon: 'target', met: ({ metWeeks }) => metWeeks >= 1 },
  { id: 'four-weeks', icon: 'calendar', met: ({ metWeeks }) => metWeeks >= 4 },
  { id: 'first-tabata', icon: 'clock', met: ({ workoutId }) => workoutId === 'tabata' },
  { id: 'ultra', icon: 'activity', met: ({ workoutId }) => workoutId === 'ultra' },
];

export const ACHIEVEMENTS = [...RULES, ...CHALLENGES.map(({ id }) => ({ id, icon: 'award' }))];

/** `unlocked` plus those that the history has earned since, each with the session that earned it. */
export function withEarnedAchievements(unlocked, sessions, goals, today) {
  const all = new Map(unlocked.map((achievement) => [achievement.id, achievement]));
  function unlock(id, session) {
    if (session && !all.has(id)) all.set(id, { id, unlockedAt: session.endedAt, sessionId: session.id });
  }

  const openRules = RULES.filter(({ id }) => !all.has(id));
  let count = 0;
  replayStreak(sessions, goals, today, (session, standing) => {
    count += 1;
    const history = { ...standing, count, workoutId: session.workoutId };
    for (const { id, met } of openRules) if (met(history)) unlock(id, session);
  });
  for (const workout of CHALLENGES.filter(({ id }) => !all.has(id))) {
    unlock(workout.id, firstCompletion(workout, sessions));
  }
  return [...all.values()];
}
