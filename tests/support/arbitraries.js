import { array, constant, constantFrom, integer, oneof, record, tuple } from 'fast-check';
import { EDITABLE_TYPES } from '@/features/editor/utils/draft';
import { problemOfWorkout } from '@/features/editor/utils/workoutProblems';
import { SECTION_TYPES } from '@/features/engine';
import { MOVEMENT_IDS } from '@/features/programme/constants/movements';
import { MAX_STEPS, RANGES } from '@/features/programme/constants/ranges';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { planOfWorkout } from '@/features/run/utils/plans';
import { ownWorkout, timerPlan, workoutPlan } from './runs';

export const SEED = 20270106;

const anyNumbers = (fields) => Object.fromEntries(fields.map((field) => [field, integer(RANGES[field])]));

function anyOwnWorkoutOf(type) {
  const { settings, stepSettings } = SECTION_TYPES[type];
  const anyMovement = oneof(
    record({ exerciseId: constantFrom(...MOVEMENT_IDS) }),
    record({
      exerciseId: constant(null),
      name: constantFrom('Get-up', '%{count} <b>', '💪'.repeat(30), 'constructor'),
    }),
  );
  const anyAmounts = oneof(
    ...['reps', 'timeSec'].map((amount) => record(anyNumbers([amount, ...stepSettings]))),
  );
  const anyStep = tuple(anyMovement, anyAmounts).map(([movement, amounts]) => ({ ...movement, ...amounts }));
  const steps = oneof(
    ...[3, MAX_STEPS].map((maxLength) => array(anyStep, { minLength: 1, maxLength, size: 'max' })),
  );
  return record({
    type: constant(type),
    ...anyNumbers(settings.filter((field) => field !== 'capSec' || type === 'amrap')),
    steps,
  })
    .map((section) => ownWorkout(section))
    .filter((workout) => !problemOfWorkout(workout));
}

/** Any workout that the editor can make. */
export const anyOwnWorkout = oneof(...EDITABLE_TYPES.map(anyOwnWorkoutOf));

export const anyPlan = oneof(
  anyOwnWorkout.map((workout) => planOfWorkout(workout)),
  tuple(constantFrom(...Object.keys(WORKOUT_BY_ID)), integer({ min: 34, max: 113 })).map(
    ([id, restBaseSec]) => workoutPlan(id, { restBaseSec }),
  ),
  tuple(integer({ min: 5, max: 60 }), integer({ min: 0, max: 30 }), integer({ min: 1, max: 99 })).map(
    (numbers) => timerPlan(...numbers),
  ),
);

const PLAIN_ACTIONS = [
  'finishSet',
  'skipRest',
  'extendRest',
  'undoSet',
  'stopSet',
  'passSet',
  'countRound',
  'uncountRound',
  'pause',
  'resume',
];

const anyAction = oneof(
  { weight: 20, arbitrary: record({ type: constantFrom(...PLAIN_ACTIONS, 'finishSet', 'resume') }) },
  {
    weight: 3,
    arbitrary: record({ type: constant('scaleRest'), restScale: constantFrom(0.5, 0.75, 1, 1.5, 2) }),
  },
  { weight: 3, arbitrary: record({ type: constant('stepReps'), by: constantFrom(-1, 1) }) },
  {
    weight: 2,
    arbitrary: record({
      type: constantFrom('finishSet', 'correctSet'),
      reps: integer({ min: -1, max: 201 }),
    }),
  },
  { weight: 1, arbitrary: record({ type: constantFrom('end', 'finishForToday', 'finishForToday') }) },
);

const anyGap = oneof(
  integer({ min: 0, max: 600 }),
  integer({ min: 0, max: 20_000 }),
  integer({ min: 0, max: 90_000 }),
);

/** Actions, each with the milliseconds before it. */
export const anySteps = (maxLength) =>
  array(record({ afterMs: anyGap, action: anyAction }), { maxLength, size: 'max' });
