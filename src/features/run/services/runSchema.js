import {
  array,
  boolean,
  check,
  literal,
  nullable,
  object,
  optional,
  picklist,
  pipe,
  string,
  transform,
  union,
} from 'valibot';
import { isFullyTimed, setCount, traitsOf } from '@/features/engine';
import { BELL_KG } from '@/features/profile/constants/choices';
import { restScaleSchema } from '@/features/profile/services/profileSchemas';
import {
  MOVEMENT_FIELDS,
  packedSetsSchema,
  splitsSchema,
  statusSchema,
  typeSchema,
} from '@/features/sessions/services/sessionSchema';
import { FIRST_AMRAP_ROUNDS } from '@/features/sessions/utils/firstRelease';
import {
  listOf,
  localDay,
  milliseconds,
  numberIn,
  orElse,
  shortText,
  wholeNumber,
} from '@/storage/fieldSchemas';

// The engine's README.md describes each field.

const blockSchema = pipe(
  object({
    ...MOVEMENT_FIELDS,
    holdSec: optional(wholeNumber(1, 600)),
    sets: optional(wholeNumber(1, 20)),
    restSec: wholeNumber(0, 600),
  }),
  check(({ reps, timeSec }) => reps !== null || timeSec !== null, 'A block has no reps and no time'),
);

function isCoherentPlan(plan) {
  const { cumulative = false, countsRounds = false } = traitsOf(plan);
  return (
    Boolean(plan.workoutId ?? plan.name) &&
    cumulative === Boolean(plan.challenge) &&
    cumulative === (plan.rounds === null) &&
    !(cumulative && isFullyTimed(plan)) &&
    countsRounds === Boolean(plan.movements)
  );
}

const planSchema = pipe(
  object({
    type: typeSchema,
    workoutId: optional(shortText),
    templateId: optional(shortText),
    name: optional(shortText),
    rounds: nullable(wholeNumber(1, 99)),
    setLimit: optional(wholeNumber(1, 99)),
    roundRestSec: optional(wholeNumber(0, 600)),
    restBaseSec: wholeNumber(1, 600),
    blocks: listOf(blockSchema, 1, 30),
    movements: optional(listOf(object(MOVEMENT_FIELDS), 1, 30)),
    recordSplitsMs: orElse(splitsSchema),
    bellKg: orElse(numberIn(BELL_KG)),
    challenge: optional(
      object({ attempt: wholeNumber(1), repsBefore: wholeNumber(), target: wholeNumber(1) }),
    ),
  }),
  transform((plan) => ({ movements: FIRST_AMRAP_ROUNDS[plan.workoutId], ...plan })),
  check(isCoherentPlan, 'The plan does not fit its type'),
);

function isCoherentRun({ plan, phase, phaseEndsAt, reps, sets, status }) {
  if (phase === 'done') return status !== null;
  if (sets.length >= setCount(plan)) return false;
  if (phase === 'work') return phaseEndsAt !== null || reps !== null;
  return phaseEndsAt !== null && (phase === 'ready' || sets.length > 0);
}

const STATE_FIELDS = {
  restScale: restScaleSchema,
  startedAt: milliseconds,
  seenAt: milliseconds,
  touchedAt: milliseconds,
  phase: picklist(['ready', 'work', 'rest', 'done']),
  phaseSerial: wholeNumber(),
  phaseOpenedAt: milliseconds,
  openedByClock: optional(boolean(), false),
  phaseStartedAt: milliseconds,
  phaseEndsAt: nullable(milliseconds),
  pausedAt: nullable(milliseconds),
  extraRestMs: milliseconds,
  activeMs: milliseconds,
  waited: optional(boolean(), false),
  reps: nullable(wholeNumber()),
  splitsMs: splitsSchema,
  status: nullable(statusSchema),
};

const doubtSchema = union([
  object({
    kind: picklist(['closed', 'endedUnseen']),
    lastSeen: object({ ...STATE_FIELDS, setsLogged: wholeNumber() }),
  }),
  object({ kind: literal('longSet'), setNumber: wholeNumber(), tookMs: milliseconds }),
]);

export const runSchema = pipe(
  object({
    sessionId: string(),
    plan: planSchema,
    day: localDay,
    ...STATE_FIELDS,
    sets: packedSetsSchema,
    doubts: optional(array(doubtSchema), []),
  }),
  check(isCoherentRun, 'The run does not fit its phase'),
);

export const lastSeenSchema = object({ runSeenAt: milliseconds, seenAt: milliseconds });
