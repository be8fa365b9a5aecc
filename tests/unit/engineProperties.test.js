import { array, assert, integer, property } from 'fast-check';
import { totalOf } from '@/features/editor/utils/planWording';
import {
  advance,
  awaitsTap,
  clockRunsUntil,
  isFullyTimed,
  nextWakeAt,
  remainingMs,
  TICK,
} from '@/features/engine';
import { runSchema } from '@/features/run/services/runSchema';
import { planOfWorkout } from '@/features/run/utils/plans';
import { sessionSchema } from '@/features/sessions/services/sessionSchema';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { createTranslator } from '@/shared/copy/translator';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration } from '@/shared/utils/durations';
import { anyOwnWorkout, anyPlan, anySteps, SEED } from '../support/arbitraries';
import { throughStorage } from '../support/history';
import { begin, HOUR, SECOND, tap, wait } from '../support/runs';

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

test('any own workout takes the time and the reps that its editor shows, whatever the profile', () => {
  const { t } = createTranslator('en');
  assert(
    property(anyOwnWorkout, (workout) => {
      let run = begin(planOfWorkout(workout, { restBaseSec: 113, repFactor: 1.5 }));
      const { at, finishes } = clockRunsUntil(run);
      while (run.phase !== 'done')
        run = awaitsTap(run)
          ? tap(tap(run, 'finishSet', 3 * SECOND * run.reps), { type: 'answerDoubt', counts: true }, 0)
          : advance(run, TICK, run.phaseEndsAt);
      const { activeSec, totalReps } = sessionOfRun(run);
      const took = dotted(clockDuration(activeSec), totalReps > 0 && t('units.reps', { count: totalReps }));
      expect(totalOf(t, planOfWorkout(workout)).replace('~', '')).toBe(took);
      expect(finishes && at === run.phaseOpenedAt).toBe(isFullyTimed(run.plan));
    }),
    OPTIONS,
  );
});
