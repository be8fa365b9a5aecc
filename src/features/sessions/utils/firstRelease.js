// Release 1.0.0 left these facts to its catalogue. They are frozen here, so the catalogue is free to change.
import { roundSizesOf } from './rounds';

const TYPES = {
  ultra: 'emom',
  tabata: 'interval',
  'warm-up': 'interval',
  cindy: 'amrap',
  'kb-amrap': 'amrap',
  'pullups-500': 'challenge',
  'pushups-1000': 'challenge',
};

const round = (reps) =>
  Object.entries(reps).map(([exerciseId, count]) => ({ exerciseId, reps: count, timeSec: null }));

export const FIRST_AMRAP_ROUNDS = {
  cindy: round({ 'pull-up': 5, 'push-up': 10, 'air-squat': 15 }),
  'kb-amrap': round({ swing: 10, 'goblet-squat': 8, 'clean-and-press': 6 }),
};

const TIMED_MOVEMENTS = [
  'jumping-jacks',
  'wall-sit',
  'plank',
  'suitcase-carry',
  'overhead-carry',
  'mountain-climbers',
];

const markFailed = (set) =>
  set.reps > 0 || TIMED_MOVEMENTS.includes(set.exerciseId) ? set : { ...set, outcome: 'failed' };

/** A session stored by 1.0.0, which has no `type`, with all that it needs to stand on its own. */
export function upgradeSession(session) {
  const { workoutId, sets } = session;
  const type = workoutId ? (TYPES[workoutId] ?? 'circuit') : 'interval';
  if (!['circuit', 'emom'].includes(type))
    return { ...session, type, movements: FIRST_AMRAP_ROUNDS[workoutId] };
  // No movement came twice in a round.
  const roundSize = new Set(sets.map((set) => set.exerciseId)).size;
  return { ...session, type, sets: sets.map(markFailed), roundSizes: roundSizesOf(sets.length, roundSize) };
}

const ONE_SIDED = [
  'row',
  'suitcase-carry',
  'overhead-press',
  'overhead-carry',
  'clean-and-press',
  'leg-swings',
];

/** Earlier releases did not store which sets were done on each side. */
export const withSides = (session) => ({
  ...session,
  sets: session.sets.map((set) => (ONE_SIDED.includes(set.exerciseId) ? { ...set, perSide: true } : set)),
});
