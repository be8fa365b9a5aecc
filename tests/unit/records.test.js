import { currentSection } from '@/features/engine';
import { describeRecord } from '@/features/progress/utils/recordWording';
import { withSteps } from '@/features/run/utils/plans';
import { withAmrapScore } from '@/features/sessions/utils/amrapScore';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { createTranslator } from '@/shared/copy/translator';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { recordsFrom } from '../support/progress';
import { begin, DAY, NOON, ownPlan, playOut, SECOND, tap, workoutPlan } from '../support/runs';

const onDay = (plan, day) => begin(plan, { now: NOON + day * DAY });
const atWeight = (id, kg) => withSteps(workoutPlan(id), (step) => ({ ...step, kg }));
const listed = (sessions, kind) =>
  recordsFrom(sessions)
    .filter(({ key }) => key.startsWith(kind))
    .map((record) => Object.values(describeRecord(createTranslator('en').t, record)).join(', '));

describe('by weight', () => {
  const kbAmrap = (kg, rounds, day) =>
    withAmrapScore(sessionOfRun(playOut(onDay(atWeight('kb-amrap', kg), day))), { rounds });

  test('nine rounds at 24 kg are a record beside eleven at 16 kg, and the race is against the same bell', async () => {
    const sessions = [kbAmrap(16, 11, -2), kbAmrap(24, 9, -1)];
    expect(listed(sessions, 'maxRounds')).toEqual([
      'KB AMRAP · 24 kg, Most rounds, 9 rounds',
      'KB AMRAP · 16 kg, Most rounds, 11 rounds',
    ]);
    const phone = await launchPhone({ storage: storageOf({ sessions }) });
    await phone.start(atWeight('kb-amrap', 24));
    expect(currentSection(phone.run()).recordSplitsMs).toHaveLength(9);
  });

  test('a circuit at 8 kg leaves the best time at 32 kg, and is not celebrated until it is beaten', () => {
    const sessions = [
      [32, 30],
      [8, 20],
      [8, 10],
    ].map(([kg, seconds], day) =>
      sessionOfRun(playOut(onDay(atWeight('kb-starter', kg), day), () => seconds * SECOND)),
    );
    const bestTimes = (count) =>
      recordsFrom(sessions.slice(0, count))
        .slice(0, 2)
        .map(({ weights, value, isQuiet }) => [weights, value, isQuiet]);
    expect(bestTimes(2)).toEqual([
      [[32], 1050, undefined],
      [[8], 930, true],
    ]);
    expect(bestTimes(3)[1]).toEqual([[8], 810, undefined]);
  });
});

describe('of own workouts', () => {
  const test100 = { type: 'fortime', rounds: 1, capSec: 300, steps: [{ exerciseId: 'burpee', reps: 100 }] };
  const doneIn = (plan, seconds, day) =>
    sessionOfRun(playOut(tap(onDay(plan, day), 'finishSection', (5 + seconds) * SECOND)));

  test('for time sets a best time and no best set, and none at its cap', () => {
    expect(listed([doneIn(ownPlan(test100), 400, 0)], '')).toEqual([]);
    expect(
      listed(
        [280, 266, 270].map((seconds, day) => doneIn(ownPlan(test100), seconds, day)),
        '',
      ),
    ).toEqual(['Mine, Best time, 4:26']);
  });

  test('a copy of it in another workout does not take its record', () => {
    const day = {
      ...ownPlan(test100, { type: 'amrap', capSec: 60, steps: [] }),
      templateId: 'day',
      name: 'Day',
    };
    expect(listed([doneIn(ownPlan(test100), 280, 0), doneIn(day, 200, 1)], '')).toEqual([
      'Mine, Best time, 4:40',
      'Day, Best time, 3:20',
    ]);
  });

  test('the longest max hold is a record, of a typed movement too', () => {
    const held = (name, seconds, day) =>
      sessionOfRun(
        tap(
          onDay(
            ownPlan({ type: 'circuit', rounds: 1, steps: [{ exerciseId: null, name, countsUp: true }] }),
            day,
          ),
          'stopSet',
          (5 + seconds) * SECOND,
        ),
      );
    expect(listed([held('L-sit', 20, 0), held('l-SIT', 74, 1), held('L-sit', 30, 2)], '')).toEqual([
      'l-SIT, Longest hold, 74 s',
    ]);
  });
});
