const inRounds = ({ rounds, roundRestSec }, blocks) => ({ rounds, roundRestSec, blocks });

/**
 * All that differs by a workout's type. A trait that is left out is false.
 *
 * - `layOut(workout, blocks)`: the plan's shape, from the workout and its steps as blocks.
 * - `settings`, `stepSettings`: the numbers that the editor asks for. A type without them has no editor.
 * - `followsProfileRest`, `adaptsToRatings`: these hold for built-in workouts only.
 * - `allowsUndo`: the trainee sets the pace. A running clock's sets cannot be taken back.
 * - `allowsCuttingShort`: a timed set can be stopped, and a set of reps passed over.
 * - `carriesCount`: a changed count is that step's target from then on.
 * - `onTheClock`: a set begins at every interval, and those are counted in place of rounds.
 * - `countsRounds`: one long timed set, scored by a counter.
 * - `cumulative`: sets add up to a target over many sessions.
 * - `record`: the kind of a built-in workout's own record.
 */
export const WORKOUT_TYPES = {
  circuit: {
    layOut: inRounds,
    settings: ['rounds', 'roundRestSec'],
    stepSettings: ['sets', 'restSec'],
    followsProfileRest: true,
    adaptsToRatings: true,
    allowsCuttingShort: true,
    allowsUndo: true,
    record: 'bestTime',
  },
  interval: { layOut: inRounds, allowsCuttingShort: true },
  emom: {
    layOut: ({ intervalSec, intervals }, blocks) => ({
      rounds: Math.ceil(intervals / blocks.length),
      setLimit: intervals,
      blocks: blocks.map((block) => ({
        ...block,
        timeSec: intervalSec,
        holdSec: block.timeSec ?? undefined,
      })),
    }),
    settings: ['intervalSec', 'intervals'],
    stepSettings: [],
    onTheClock: true,
    carriesCount: true,
  },
  amrap: {
    layOut: ({ minutes }, blocks) => ({
      rounds: 1,
      blocks: [{ exerciseId: null, reps: null, timeSec: minutes * 60, restSec: 0 }],
      movements: blocks.map(({ restSec, ...movement }) => movement),
    }),
    settings: ['minutes'],
    stepSettings: [],
    countsRounds: true,
    record: 'maxRounds',
  },
  challenge: {
    layOut: (_, blocks) => ({ rounds: null, blocks }),
    followsProfileRest: true,
    allowsUndo: true,
    carriesCount: true,
    cumulative: true,
    record: 'bestTime',
  },
};

/** Of a workout, a plan or a session. */
export const traitsOf = ({ type }) => WORKOUT_TYPES[type];

// Only the trainee's own have a `name`, and they run the numbers that were typed.
export const followsProfileRest = (workout) => !workout.name && Boolean(traitsOf(workout).followsProfileRest);

export const adaptsToRatings = (workout) => !workout.name && Boolean(traitsOf(workout).adaptsToRatings);
