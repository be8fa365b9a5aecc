import { ALL_CHALLENGES } from '@/features/programme/constants/workouts';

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

export const ACHIEVEMENTS = [...RULES, ...ALL_CHALLENGES.map(({ id }) => ({ id, icon: 'award' }))];

export const withAchievement = (earned, id, session) =>
  earned[id] ? earned : { ...earned, [id]: { id, unlockedAt: session.endedAt, sessionId: session.id } };

/** The achievements by id after one more completed session, which brought the tally to `count` and `streak`. */
export function earnedAfter({ earned, count, streak }, session, { goalChangedAt = '' }) {
  // A session cannot earn anything by a goal that was set after it.
  const metWeeks = session.endedAt >= goalChangedAt ? streak.metWeeks : 0;
  const history = { count, streak: streak.days, metWeeks, workoutId: session.workoutId };
  return RULES.reduce((all, { id, met }) => (met(history) ? withAchievement(all, id, session) : all), earned);
}
