// `restSec` is the rest after a set at the 60 s base. One-arm reps are for each side.
const reps = (exerciseId, baseReps, restSec = 0) => ({ exerciseId, baseReps, restSec });
const timed = (exerciseId, timeSec, restSec = 0) => ({ exerciseId, timeSec, restSec });

export const WORKOUTS = [
  {
    id: 'starter',
    type: 'circuit',
    difficulty: 'easy',
    accent: 'green',
    rounds: 3,
    // The timed sets add up to 315 s, so that it fills the weekly ring with every rest skipped.
    blocks: [
      reps('air-squat', 10, 60),
      reps('knee-push-up', 8, 30),
      timed('jumping-jacks', 45, 30),
      reps('glute-bridge', 12, 30),
      timed('wall-sit', 30, 30),
      timed('plank', 30, 60),
    ],
  },
  {
    id: 'full-body',
    type: 'circuit',
    difficulty: 'medium',
    accent: 'blue',
    rounds: 4,
    blocks: [
      reps('pull-up', 4, 60),
      reps('push-up', 10, 30),
      reps('reverse-lunge', 12, 30),
      reps('air-squat', 15, 30),
      timed('plank', 40, 60),
    ],
  },
  {
    id: 'kb-starter',
    type: 'circuit',
    difficulty: 'easy',
    accent: 'amber',
    rounds: 3,
    blocks: [
      reps('deadlift', 10, 30),
      reps('goblet-squat', 8, 30),
      reps('swing', 10, 60),
      reps('row', 6, 30),
      timed('suitcase-carry', 40, 60),
    ],
  },
  {
    id: 'reps-circuit',
    type: 'circuit',
    difficulty: 'medium',
    accent: 'violet',
    rounds: 5,
    blocks: [
      reps('pull-up', 5, 20),
      reps('push-up', 12, 20),
      reps('air-squat', 20, 20),
      reps('hanging-knee-raise', 10, 60),
    ],
  },
  {
    id: 'kb-shoulders',
    type: 'circuit',
    difficulty: 'medium',
    accent: 'green',
    rounds: 4,
    blocks: [
      reps('halo', 10, 30),
      reps('overhead-press', 5, 60),
      reps('row', 6, 30),
      timed('overhead-carry', 40, 60),
    ],
  },
  {
    id: 'reps-hybrid',
    type: 'circuit',
    difficulty: 'medium',
    accent: 'blue',
    rounds: 4,
    blocks: [
      reps('swing', 15, 30),
      reps('push-up', 12, 30),
      reps('goblet-squat', 10, 30),
      reps('pull-up', 5, 60),
    ],
  },
  {
    id: 'beast-mode',
    type: 'circuit',
    difficulty: 'hard',
    accent: 'red',
    rounds: 5,
    blocks: [
      reps('pull-up', 8, 30),
      reps('clean-and-press', 5, 30),
      reps('burpee', 10, 30),
      reps('swing', 20, 30),
      reps('goblet-squat', 12, 30),
      timed('mountain-climbers', 40, 60),
    ],
  },
  {
    id: 'ultra',
    type: 'emom',
    difficulty: 'hard',
    accent: 'violet',
    intervalSec: 60,
    intervals: 45,
    blocks: [
      reps('swing', 15),
      reps('push-up', 12),
      reps('goblet-squat', 10),
      reps('pull-up', 5),
      reps('burpee', 8),
    ],
  },
];

// Their type is stored as 'challenge'.
export const CUMULATIVE_CHALLENGES = [
  { id: 'pullups-500', type: 'challenge', accent: 'blue', target: 500, blocks: [reps('pull-up', 5, 60)] },
  { id: 'pushups-1000', type: 'challenge', accent: 'amber', target: 1000, blocks: [reps('push-up', 10, 60)] },
];

const AMRAP_CHALLENGES = [
  {
    id: 'cindy',
    type: 'amrap',
    accent: 'red',
    minutes: 20,
    blocks: [reps('pull-up', 5), reps('push-up', 10), reps('air-squat', 15)],
  },
  {
    id: 'kb-amrap',
    type: 'amrap',
    accent: 'green',
    minutes: 12,
    blocks: [reps('swing', 10), reps('goblet-squat', 8), reps('clean-and-press', 3)],
  },
];

export const ALL_CHALLENGES = [...CUMULATIVE_CHALLENGES, ...AMRAP_CHALLENGES];

export const TABATA = {
  id: 'tabata',
  type: 'interval',
  accent: 'red',
  rounds: 8,
  blocks: [timed(null, 20, 10)],
};

export const WARM_UP = {
  id: 'warm-up',
  type: 'interval',
  accent: 'amber',
  rounds: 1,
  blocks: [
    'march-in-place',
    'arm-circles',
    'hip-circles',
    'torso-twists',
    'leg-swings',
    'hip-hinge',
    'air-squat',
    'reverse-lunge',
    'inchworm',
    'jumping-jacks',
  ].map((exerciseId) => timed(exerciseId, 30)),
};

export const WORKOUT_BY_ID = Object.fromEntries(
  [...WORKOUTS, ...ALL_CHALLENGES, TABATA, WARM_UP].map((workout) => [workout.id, workout]),
);
