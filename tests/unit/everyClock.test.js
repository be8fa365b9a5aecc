import { advance, hasWaitedLong, isSettled, nextWakeAt, secondsUp, TICK } from '@/features/engine';
import { withAmrapScore } from '@/features/sessions/utils/amrapScore';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { withoutSet, withSetCount } from '@/features/sessions/utils/setCorrections';
import { begin, HOUR, MINUTE, NOON, ownPlan, playOut, SECOND, tap, wait } from '../support/runs';

const [YES, NO] = [true, false].map((counts) => ({ type: 'answerDoubt', counts }));

const started = (...sections) => wait(begin(ownPlan(...sections)), 5 * SECOND);
const up = (run) => secondsUp(run, run.seenAt);
const totalsOf = ({ sets }) =>
  sets.reduce(
    (totals, { exerciseId, reps }) => ({ ...totals, [exerciseId]: (totals[exerciseId] ?? 0) + reps }),
    {},
  );

describe('for time', () => {
  const couplet = {
    type: 'fortime',
    rounds: 1,
    capSec: 600,
    steps: ['swing', 'burpee'].map((exerciseId) => ({ exerciseId, reps: [21, 15, 9] })),
  };

  test('counts up through its steps, rounding down and leaving out pauses', () => {
    const second = tap(started(couplet), 'finishSet', 40_400);
    const resumed = tap(tap(second, 'pause', 500), 'resume', HOUR);
    expect([second, resumed, wait(resumed, 99), wait(resumed, 100)].map(up)).toEqual([40, 40, 40, 41]);
    expect(nextWakeAt(resumed, resumed.seenAt) - resumed.seenAt).toBe(100);
  });

  test('All done logs the steps that are left', () => {
    const session = sessionOfRun(
      tap(tap(started(couplet), 'finishSet', MINUTE), 'finishSection', 206 * SECOND),
    );
    expect([session.status, session.activeSec, session.sets.map(({ reps }) => reps)]).toEqual([
      'completed',
      266,
      [21, 21, 15, 15, 9, 9],
    ]);
  });

  test('is completed at its cap, which a pause moves, with the open step’s reps left to the trainee', () => {
    const resumed = tap(tap(tap(started(couplet), 'finishSet', MINUTE), 'pause'), 'resume', MINUTE);
    const session = sessionOfRun(wait(resumed, 20 * MINUTE));
    expect(session).toMatchObject({
      status: 'completed',
      activeSec: 600,
      totalReps: 21,
      endedAt: new Date(NOON + 665 * SECOND).toISOString(),
      sections: [{ capped: true }],
    });
    expect(withSetCount(session, 1, 17)).toMatchObject({ status: 'completed', totalReps: 38 });
  });

  test('Undo goes back a step with the clock running', () => {
    const undone = tap(tap(started(couplet), 'finishSet', MINUTE), 'undoSet', 2 * SECOND);
    expect([undone.phase, undone.sets, up(undone)]).toEqual(['work', [], 62]);
  });

  test('never doubts a long step, and offers nothing after 30 minutes', () => {
    const running = wait(started({ ...couplet, capSec: undefined }), 58 * MINUTE);
    const done = tap(running, 'finishSection', 0);
    expect([hasWaitedLong(running, running.seenAt), done.doubts, sessionOfRun(done).activeSec]).toEqual([
      false,
      [],
      58 * 60,
    ]);
  });

  test.each([
    [YES, { status: 'completed', activeSec: 3 * 3600 }],
    [NO, { status: 'abandoned', activeSec: 60 }],
  ])('with no cap stops at 3 hours, in doubt: %j', (answer, session) => {
    const forgotten = wait(
      wait(tap(started({ ...couplet, capSec: undefined }), 'finishSet', MINUTE), 178 * MINUTE),
      MINUTE,
    );
    expect([forgotten.phase, isSettled(forgotten)]).toEqual(['done', false]);
    expect(sessionOfRun(tap(forgotten, answer))).toMatchObject(session);
  });

  test('is in doubt if the app was closed while it counted up', () => {
    const running = wait(started(couplet), MINUTE);
    const reopened = advance(running, { ...TICK, wasClosed: true }, running.seenAt + 3 * MINUTE);
    expect([YES, NO].map((answer) => up(tap(reopened, answer)))).toEqual([241, 60]);
  });
});

describe('a max hold', () => {
  const hang = (restSec) => ({
    type: 'circuit',
    rounds: 1,
    steps: [{ exerciseId: 'dead-hang', countsUp: true, sets: 2, restSec }],
  });

  test('counts up until Stop, and has Get ready unless a rest leads into it', () => {
    const [rested, unrested] = [30, 0].map((restSec) => tap(started(hang(restSec)), 'stopSet', 74_700));
    expect([wait(rested, 30 * SECOND).phase, unrested.phase]).toEqual(['work', 'ready']);
    expect(sessionOfRun(tap(unrested, 'stopSet', 45 * SECOND))).toMatchObject({
      status: 'completed',
      sets: [{ durationSec: 74, outcome: undefined }, { durationSec: 40 }],
    });
  });

  test.each([
    [YES, { durationSec: 660 }],
    [NO, { durationSec: 0, outcome: 'passed' }],
  ])('of 11 minutes is asked about: %j', (answer, set) => {
    expect(tap(tap(started(hang(30)), 'stopSet', 11 * MINUTE), answer).sets).toMatchObject([set]);
  });
});

test('5 ladders of 1-5, one of them each side, are 150 and 75 reps', () => {
  const steps = ['clean-and-press', 'pull-up'].map((exerciseId) => ({ exerciseId, reps: [1, 2, 3, 4, 5] }));
  expect(totalsOf(sessionOfRun(playOut(begin(ownPlan({ type: 'circuit', rounds: 5, steps })))))).toEqual({
    'clean-and-press': 150,
    'pull-up': 75,
  });
});

test('a complex shares its minute, and each movement is logged and can be corrected', () => {
  const steps = Object.entries({ clean: 2, 'overhead-press': 1, 'front-squat': 3 }).map(
    ([exerciseId, reps], index) => ({ exerciseId, reps, perSide: false, joined: index > 0 }),
  );
  const run = tap(
    started({ type: 'emom', intervalSec: 60, intervals: 20, steps }),
    { type: 'correctSet', setNumber: 0, part: 2, reps: 2 },
    150 * SECOND,
  );
  const session = sessionOfRun(playOut(run));
  expect([session.activeSec, totalsOf(session)]).toEqual([
    1200,
    { clean: 40, 'overhead-press': 20, 'front-squat': 59 },
  ]);
  expect(
    [1, 2, 3].map(
      (count) =>
        Array(count)
          .fill(0)
          .reduce((less) => withoutSet(less, 0), session).activeSec,
    ),
  ).toEqual([1200, 1200, 1140]);
});

test('an EMOM until a miss in its 14th minute is completed with 91 reps, and a ladder carries no count', () => {
  const steps = [{ exerciseId: 'burpee', reps: Array.from({ length: 30 }, (_, rung) => rung + 1) }];
  const run = started({ type: 'emom', intervalSec: 60, intervals: 99, untilMissed: true, steps });
  expect(sessionOfRun(tap(run, 'miss', 13 * MINUTE + 40 * SECOND))).toMatchObject({
    status: 'completed',
    totalReps: 91,
  });
  expect(wait(tap(run, { type: 'stepReps', by: 1 }), 30 * MINUTE).reps).toBe(1);
});

test('an AMRAP’s ladder takes the next rung each round', () => {
  const run = started({ type: 'amrap', capSec: 60, steps: [{ exerciseId: 'burpee', reps: [1, 2, 3] }] });
  expect(withAmrapScore(sessionOfRun(playOut(run)), { rounds: 4, extraReps: 1 }).totalReps).toBe(8);
});

test.each([[{ type: 'amrap', capSec: 1200 }], [{ type: 'emom', intervalSec: 120, intervals: 10 }]])(
  'a bare clock runs its length: %j',
  (section) => {
    expect(sessionOfRun(playOut(started({ ...section, steps: [] })))).toMatchObject({
      status: 'completed',
      activeSec: 1200,
    });
  },
);
