import {
  array,
  boolean,
  check,
  minLength,
  nullable,
  object,
  optional,
  picklist,
  pipe,
  string,
} from 'valibot';
import { restScaleSchema } from '@/features/profile/services/profileSchemas';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { exerciseIdSchema, workoutIdSchema } from '@/features/programme/services/idSchemas';
import { packedSetsSchema, statusSchema } from '@/features/sessions/services/sessionSchema';
import { localDay, wholeNumber } from '@/storage/fieldSchemas';

// The latest time that a Date can hold.
const time = wholeNumber(0, 8.64e15);

const blockSchema = object({
  exerciseId: exerciseIdSchema,
  reps: nullable(wholeNumber(1)),
  timeSec: nullable(wholeNumber(1)),
  restSec: wholeNumber(),
});

function isCoherentPlan({ type, workoutId, templateId, name, rounds, challenge }) {
  const knownType = workoutId ? WORKOUT_BY_ID[workoutId]?.type : templateId && name && 'interval';
  const isOpenEnded = type === 'challenge';
  return type === knownType && isOpenEnded === Boolean(challenge) && isOpenEnded === (rounds === null);
}

const planSchema = pipe(
  object({
    type: string(),
    workoutId: optional(workoutIdSchema),
    templateId: optional(string()),
    name: optional(string()),
    rounds: nullable(wholeNumber(1, 99)),
    restBaseSec: wholeNumber(1),
    blocks: pipe(array(blockSchema), minLength(1)),
    challenge: optional(
      object({ attempt: wholeNumber(1), repsBefore: wholeNumber(), target: wholeNumber(1) }),
    ),
  }),
  check(isCoherentPlan, 'The plan does not fit its type'),
);

function isCoherentRun({ phase, phaseEndsAt, sets, status }) {
  if (phase === 'done') return status !== null;
  return phase === 'work' || (phaseEndsAt !== null && (phase === 'ready' || sets.length > 0));
}

export const runSchema = pipe(
  object({
    sessionId: string(),
    plan: planSchema,
    day: localDay,
    restScale: restScaleSchema,
    startedAt: time,
    seenAt: time,
    touchedAt: time,
    phase: picklist(['ready', 'work', 'rest', 'done']),
    phaseSerial: wholeNumber(),
    phaseOpenedAt: time,
    openedByClock: optional(boolean(), false),
    phaseStartedAt: time,
    phaseEndsAt: nullable(time),
    pausedAt: nullable(time),
    extraRestMs: wholeNumber(),
    activeMs: wholeNumber(),
    waited: optional(boolean(), false),
    reps: nullable(wholeNumber()),
    sets: packedSetsSchema,
    splitsMs: array(wholeNumber()),

    status: nullable(statusSchema),
  }),
  check(isCoherentRun, 'The run does not fit its phase'),
);

export const sightingSchema = object({ runSeenAt: time, seenAt: time });
