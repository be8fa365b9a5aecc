// Release 1.0.0 left these facts to its catalogue. They are frozen here, so the catalogue is free to change.
import { roundSizesOf } from '@/features/engine';

const TYPES = {
  ultra: 'emom',
  tabata: 'interval',
  'warm-up': 'interval',
  cindy: 'amrap',
  'kb-amrap': 'amrap',
  'pullups-500': 'challenge',
  'pushups-1000': 'challenge',
};

const round = (reps) => Object.entries(reps).map(([exerciseId, count]) => ({ exerciseId, reps: count }));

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
  set[1] > 0 || TIMED_MOVEMENTS.includes(set[0]) ? set : [...set, { outcome: 'failed' }];

/** A session stored by 1.0.0, which has no `type`, as 1.1.0 would have stored it. */
export function withType(session) {
  const { workoutId, sets } = session;
  const type = workoutId ? (TYPES[workoutId] ?? 'circuit') : 'interval';
  if (!['circuit', 'emom'].includes(type))
    return { ...session, type, movements: FIRST_AMRAP_ROUNDS[workoutId] };
  // No movement came twice in a round.
  const roundSize = new Set(sets.map(([exerciseId]) => exerciseId)).size;
  return { ...session, type, sets: sets.map(markFailed), roundSizes: roundSizesOf(sets.length, roundSize) };
}
