import { array, boolean, constant, constantFrom, integer, oneof, record, tuple } from 'fast-check';
import { EDITABLE_TYPES } from '@/features/editor/utils/draft';
import { problemOfWorkout } from '@/features/editor/utils/workoutProblems';
import { maxRepsOf, SECTION_TYPES } from '@/features/engine';
import { MOVEMENT_IDS } from '@/features/programme/constants/movements';
import { MAX_STEPS, RANGES } from '@/features/programme/constants/ranges';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { planOfWorkout } from '@/features/run/utils/plans';
import { ownWorkout, timerPlan, workoutPlan } from './runs';

export const SEED = 20270106;

const anyNumbers = (fields) => Object.fromEntries(fields.map((field) => [field, integer(RANGES[field])]));

const sometimes = (arbitrary) => oneof({ weight: 3, arbitrary: constant(undefined) }, arbitrary);

const anyMovement = oneof(
  record({ exerciseId: constantFrom(...MOVEMENT_IDS) }),
  record({
    exerciseId: constant(null),
    name: constantFrom('Get-up', '%{count} <b>', '💪'.repeat(30), 'constructor'),
  }),
);

function anySectionOf(type, rungs) {
  const { settings, stepSettings, allowsMaxHolds, allowsUntilMissed, forTime } = SECTION_TYPES[type];
  const anyCount = integer({ min: 1, max: maxRepsOf({ type }) });
  const anyAmount = oneof(
    record({ reps: anyCount }),
    record({ reps: array(anyCount, { minLength: rungs, maxLength: rungs }) }),
    record({ timeSec: oneof(integer({ min: 5, max: 20 }), integer(RANGES.timeSec)) }),
    ...(allowsMaxHolds ? [constant({ countsUp: true })] : []),
  );
  const anyOptions = record({
    ...anyNumbers(stepSettings),
    perSide: sometimes(boolean()),
    joined: sometimes(constant(true)),
    kg: sometimes(constantFrom(4, 12.5, 48)),
  });
  const anyStep = tuple(anyMovement, anyAmount, anyOptions).map((parts) => Object.assign({}, ...parts));
  return record({
    type: constant(type),
    ...anyNumbers([...settings, 'restAfterSec']),
    ...(settings.includes('rounds') && {
      rounds: oneof(integer({ min: 1, max: 2 }), integer(RANGES.rounds)),
    }),
    ...(forTime && { capSec: sometimes(integer(RANGES.capSec)) }),
    ...(allowsUntilMissed && { untilMissed: sometimes(constant(true)) }),
    steps: oneof(...[3, 3, MAX_STEPS].map((maxLength) => array(anyStep, { maxLength, size: 'max' }))),
  }).filter((section) => !problemOfWorkout(ownWorkout(section)));
}

const anySection = oneof(
  ...EDITABLE_TYPES.flatMap((type) => [2, 5].map((rungs) => anySectionOf(type, rungs))),
);

/** Any workout that the editor can make. */
export const anyOwnWorkout = oneof(
  ...[1, 3].map((maxLength) => array(anySection, { minLength: 1, maxLength })),
)
  .map((sections) => ownWorkout(...sections))
  .filter((workout) => !problemOfWorkout(workout));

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
  'finishSection',
  'miss',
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
