// `restSec` is the rest after a set at the 60 s base. One-arm reps are for each side.
const reps = (exerciseId, count, restSec = 0) => ({ exerciseId, reps: count, restSec });
const timed = (exerciseId, timeSec, restSec = 0) => ({ exerciseId, timeSec, restSec });

export const WORKOUTS = [
  {
    id: 'starter',
    difficulty: 'easy',
    accent: 'green',
    // The timed sets add up to 315 s, so that it fills the weekly ring with every rest skipped.
    sections: [
      {
        type: 'circuit',
        rounds: 3,
        steps: [
          reps('air-squat', 10, 60),
          reps('knee-push-up', 8, 30),
          timed('jumping-jacks', 45, 30),
          reps('glute-bridge', 12, 30),
          timed('wall-sit', 30, 30),
          timed('plank', 30, 60),
        ],
      },
    ],
  },
  {
    id: 'full-body',
    difficulty: 'medium',
    accent: 'blue',
    sections: [
      {
        type: 'circuit',
        rounds: 4,
        steps: [
          reps('pull-up', 4, 60),
          reps('push-up', 10, 30),
          reps('reverse-lunge', 12, 30),
          reps('air-squat', 15, 30),
          timed('plank', 40, 60),
        ],
      },
    ],
  },
  {
    id: 'kb-starter',
    difficulty: 'easy',
    accent: 'amber',
    sections: [
      {
        type: 'circuit',
        rounds: 3,
        steps: [
          reps('deadlift', 10, 30),
          reps('goblet-squat', 8, 30),
          reps('swing', 10, 60),
          reps('row', 6, 30),
          timed('suitcase-carry', 40, 60),
        ],
      },
    ],
  },
  {
    id: 'reps-circuit',
    difficulty: 'medium',
    accent: 'violet',
    sections: [
      {
        type: 'circuit',
        rounds: 5,
        steps: [
          reps('pull-up', 5, 20),
          reps('push-up', 12, 20),
          reps('air-squat', 20, 20),
          reps('hanging-knee-raise', 10, 60),
        ],
      },
    ],
  },
  {
    id: 'kb-shoulders',
    difficulty: 'medium',
    accent: 'green',
    sections: [
      {
        type: 'circuit',
        rounds: 4,
        steps: [
          reps('halo', 10, 30),
          reps('overhead-press', 5, 60),
          reps('row', 6, 30),
          timed('overhead-carry', 40, 60),
        ],
      },
    ],
  },
  {
    id: 'reps-hybrid',
    difficulty: 'medium',
    accent: 'blue',
    sections: [
      {
        type: 'circuit',
        rounds: 4,
        steps: [
          reps('swing', 15, 30),
          reps('push-up', 12, 30),
          reps('goblet-squat', 10, 30),
          reps('pull-up', 5, 60),
        ],
      },
    ],
  },
  {
    id: 'beast-mode',
    difficulty: 'hard',
    accent: 'red',
    sections: [
      {
        type: 'circuit',
        rounds: 5,
        steps: [
          reps('pull-up', 8, 30),
          reps('clean-and-press', 5, 30),
          reps('burpee', 10, 30),
          reps('swing', 20, 30),
          reps('goblet-squat', 12, 30),
          timed('mountain-climbers', 40, 60),
        ],
      },
    ],
  },
  {
    id: 'ultra',
    difficulty: 'hard',
    accent: 'violet',
    sections: [
      {
        type: 'emom',
        intervalSec: 60,
        intervals: 45,
        steps: [
          reps('swing', 15),
          reps('push-up', 12),
          reps('goblet-squat', 10),
          reps('pull-up', 5),
          reps('burpee', 8),
        ],
      },
    ],
  },
];

export const CUMULATIVE_CHALLENGES = [
  {
    id: 'pullups-500',
    accent: 'blue',
    target: 500,
    sections: [{ type: 'cumulative', steps: [reps('pull-up', 5, 60)] }],
  },
  {
    id: 'pushups-1000',
    accent: 'amber',
    target: 1000,
    sections: [{ type: 'cumulative', steps: [reps('push-up', 10, 60)] }],
  },
];

const AMRAP_CHALLENGES = [
  {
    id: 'cindy',
    accent: 'red',
    sections: [
      {
        type: 'amrap',
        capSec: 20 * 60,
        steps: [reps('pull-up', 5), reps('push-up', 10), reps('air-squat', 15)],
      },
    ],
  },
  {
    id: 'kb-amrap',
    accent: 'green',
    sections: [
      {
        type: 'amrap',
        capSec: 12 * 60,
        steps: [reps('swing', 10), reps('goblet-squat', 8), reps('clean-and-press', 3)],
      },
    ],
  },
];

export const ALL_CHALLENGES = [...CUMULATIVE_CHALLENGES, ...AMRAP_CHALLENGES];

export const TABATA = {
  id: 'tabata',
  accent: 'red',
  sections: [{ type: 'interval', rounds: 8, steps: [timed(null, 20, 10)] }],
};

export const WARM_UP = {
  id: 'warm-up',
  accent: 'amber',
  sections: [
    {
      type: 'interval',
      rounds: 1,
      steps: [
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
    },
  ],
};

export const STOPWATCH = {
  id: 'stopwatch',
  accent: 'green',
  sections: [{ type: 'fortime', rounds: 1, steps: [] }],
};

export const WORKOUT_BY_ID = Object.fromEntries(
  [...WORKOUTS, ...ALL_CHALLENGES, TABATA, WARM_UP, STOPWATCH].map((workout) => [workout.id, workout]),
);
