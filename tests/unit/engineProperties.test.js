import { array, assert, constant, integer, oneof, property } from 'fast-check';
import { parse } from 'valibot';
import { totalOf } from '@/features/editor/utils/planWording';
import {
  advance,
  awaitsTap,
  clockRunsUntil,
  currentBlock,
  isFullyTimed,
  MAX_AMRAP_ROUNDS,
  nextWakeAt,
  partsOf,
  remainingMs,
  TICK,
} from '@/features/engine';
import { sectionsSchema } from '@/features/programme/services/sectionSchema';
import { repsOfRound } from '@/features/programme/utils/workoutFacts';
import { runSchema } from '@/features/run/services/runSchema';
import { planOfWorkout } from '@/features/run/utils/plans';
import { sessionSchema } from '@/features/sessions/services/sessionSchema';
import { withAmrapScore } from '@/features/sessions/utils/amrapScore';
import { sectionsOf } from '@/features/sessions/utils/sections';
import { enteredSession, sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import {
  SESSION_SEC,
  withoutSet,
  withSessionTime,
  withSetCount,
  withSetSeconds,
  withSetWeight,
  withWeight,
} from '@/features/sessions/utils/setCorrections';
import { createTranslator } from '@/shared/copy/translator';
import { sumOf } from '@/shared/utils/arithmetic';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration } from '@/shared/utils/durations';
import { anyOwnWorkout, anyPlan, anySteps, SEED } from '../support/arbitraries';
import { throughStorage } from '../support/history';
import { begin, HOUR, NOON, SECOND, tap, wait } from '../support/runs';

const OPTIONS = { seed: SEED, numRuns: 150 };

const play = (plan, steps, pass) =>
  steps.reduce((run, { afterMs, action }) => tap(pass(run, afterMs), action, 0), begin(plan));

function tickingOften(startRun, ms) {
  const end = startRun.seenAt + ms;
  let run = startRun;
  while (run.seenAt < end) run = advance(run, TICK, Math.min(end, nextWakeAt(run, run.seenAt) ?? end));
  return run;
}

const reloading = (run, ms) =>
  wait(
    throughStorage(runSchema, wait(throughStorage(runSchema, run), Math.floor(ms / 2))),
    Math.ceil(ms / 2),
  );

test('ticking often, ticking once and reloading from storage at any point give the same run', () => {
  assert(
    property(anyPlan, anySteps(40), (plan, steps) => {
      const once = play(plan, steps, wait);
      expect(play(plan, steps, tickingOften)).toEqual(once);
      expect(play(plan, steps, reloading)).toEqual(once);
    }),
    OPTIONS,
  );
});

test('whatever the clock does, the time left never grows by itself and the session can be stored', () => {
  const anyJumps = array(integer({ min: -2 * HOUR, max: 60_000 }), { minLength: 1 });
  assert(
    property(anyPlan, anySteps(30), anyJumps, (plan, steps, jumps) => {
      let turn = 0;
      const run = play(plan, steps, (before, ms) => {
        const jumped = wait(before, jumps[(turn += 1) % jumps.length]);
        if (jumped.phaseSerial === before.phaseSerial && before.phaseEndsAt !== null) {
          expect(remainingMs(jumped, jumped.seenAt)).toBeLessThanOrEqual(remainingMs(before, before.seenAt));
        }
        return wait(throughStorage(runSchema, jumped), ms);
      });
      const session = sessionOfRun(tap(run, 'end'));
      expect(throughStorage(sessionSchema, session)).toEqual(session);
      expect(session.activeSec).toBeLessThanOrEqual(
        Math.ceil((Date.parse(session.endedAt) - Date.parse(session.startedAt)) / 1000),
      );
    }),
    OPTIONS,
  );
});

test('the engine’s README describes every stored field', () => {
  const fieldsOf = (schema) => {
    const inner = schema.wrapped ?? schema.item;
    return inner
      ? fieldsOf(inner)
      : Object.entries(schema.entries ?? {}).flatMap(([name, field]) => [name, ...fieldsOf(field)]);
  };
  const readme = require('node:fs').readFileSync('src/features/engine/README.md', 'utf8');
  expect(fieldsOf(runSchema).length).toBeGreaterThan(30);
  expect(fieldsOf(runSchema).filter((name) => !readme.includes(`\`${name}\``))).toEqual([]);
});

test('any own workout with a set length takes the time and the reps that its editor shows, whatever the profile', () => {
  const { t } = createTranslator('en');
  const isOpenEnded = (section) =>
    section.type === 'fortime' || section.untilMissed || section.steps.some(({ countsUp }) => countsUp);
  assert(
    property(
      anyOwnWorkout.filter(({ sections }) => !sections.some(isOpenEnded)),
      (workout) => {
        let run = begin(planOfWorkout(workout, { restBaseSec: 113, repFactor: 1.5 }));
        const { at, finishes } = clockRunsUntil(run);
        const setMs = () =>
          SECOND * sumOf(partsOf(currentBlock(run)), ({ reps, timeSec }) => timeSec ?? 3 * reps);
        while (run.phase !== 'done')
          run = awaitsTap(run)
            ? tap(tap(run, 'finishSet', setMs()), { type: 'answerDoubt', counts: true }, 0)
            : advance(run, TICK, run.phaseEndsAt);
        const { activeSec, totalReps } = sessionOfRun(run);
        const took = dotted(clockDuration(activeSec), totalReps > 0 && t('units.reps', { count: totalReps }));
        expect(totalOf(t, planOfWorkout(workout)).replace('~', '')).toBe(took);
        expect(finishes && at === run.phaseOpenedAt).toBe(isFullyTimed(run.plan));
      },
    ),
    { ...OPTIONS, numRuns: 60 },
  );
});

test('whatever the editor and the corrections accept is read back', () => {
  const anyRounds = oneof(constant(MAX_AMRAP_ROUNDS), integer({ min: 0, max: MAX_AMRAP_ROUNDS }));
  assert(
    property(anyOwnWorkout, anyRounds, integer({ min: 0 }), (workout, rounds, pick) => {
      expect(parse(sectionsSchema(), JSON.parse(JSON.stringify(workout.sections)))).toEqual(workout.sections);
      let session = enteredSession(
        planOfWorkout(workout),
        { id: 'a', day: '2027-01-06', activeSec: 60 },
        NOON,
      );
      for (const { score, index, first, setCount, ...section } of sectionsOf(session).reverse()) {
        const set = first + (pick % setCount);
        if (score)
          session = withAmrapScore(session, { rounds, extraReps: repsOfRound(section, rounds) }, index);
        else if (setCount > 0)
          session = withoutSet(
            withSetWeight(withSetSeconds(withSetCount(session, set, 2000), set, 3 * 3600), set, 48),
            first,
          );
      }
      session = withWeight(withSessionTime(session, SESSION_SEC.max), undefined, 4);
      expect(throughStorage(sessionSchema, session)).toEqual(session);
    }),
    { ...OPTIONS, numRuns: 60 },
  );
});
