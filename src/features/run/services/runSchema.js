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
  union,
} from 'valibot';
import { blockOfSet, isCumulative, setCount } from '@/features/engine';
import { restScaleSchema } from '@/features/profile/services/profileSchemas';
import { sectionsSchema } from '@/features/programme/services/sectionSchema';
import { statusSchema } from '@/features/sessions/services/sessionSchema';
import { packedSetsSchema, splitsSchema } from '@/features/sessions/services/setsSchema';
import { localDay, milliseconds, orElse, shortText, wholeNumber } from '@/storage/fieldSchemas';

// The engine's README.md describes each field.

const planSchema = pipe(
  object({
    workoutId: optional(shortText),
    templateId: optional(shortText),
    name: optional(shortText),
    easier: optional(boolean()),
    restBaseSec: wholeNumber(1, 600),
    sections: sectionsSchema({ recordSplitsMs: orElse(splitsSchema) }),
    challenge: optional(
      object({ attempt: wholeNumber(1), repsBefore: wholeNumber(), target: wholeNumber(1) }),
    ),
  }),
  check((plan) => Boolean(plan.workoutId ?? plan.name), 'The plan has no workout and no name'),
  check((plan) => isCumulative(plan) === Boolean(plan.challenge), 'The plan does not fit its type'),
);

function isCoherentRun({ plan, phase, phaseEndsAt, sets, sectionsMs, status }) {
  if (sectionsMs.length !== plan.sections.length) return false;
  if (phase === 'done') return status !== null;
  if (sets.length >= setCount(plan)) return false;
  if (phase === 'work') return (phaseEndsAt === null) === (blockOfSet(plan, sets.length).timeSec === null);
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
  openedByClock: boolean(),
  phaseStartedAt: milliseconds,
  phaseEndsAt: nullable(milliseconds),
  pausedAt: nullable(milliseconds),
  extraRestMs: milliseconds,
  activeMs: milliseconds,
  sectionsMs: array(milliseconds),
  waited: boolean(),
  reps: nullable(wholeNumber()),
  splitsMs: splitsSchema,
  status: nullable(statusSchema),
};

const doubtSchema = union([
  object({
    kind: picklist(['closed', 'endedUnseen', 'ranAway']),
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
    doubts: array(doubtSchema),
  }),
  check(isCoherentRun, 'The run does not fit its phase'),
);

export const lastSeenSchema = object({ runSeenAt: milliseconds, seenAt: milliseconds });
