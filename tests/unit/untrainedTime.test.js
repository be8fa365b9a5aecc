import { nextWakeAt } from '@/features/engine';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { phoneScreens } from '../support/phoneScreens';
import { recordsFrom } from '../support/progress';
import {
  begin,
  DAY,
  HOUR,
  MINUTE,
  NOON,
  ownPlan,
  playOut,
  SECOND,
  tap,
  wait,
  workoutPlan,
} from '../support/runs';

const [YES, NO] = [true, false].map((counts) => ({ type: 'answerDoubt', counts }));

const open = phoneScreens();

describe('while paused', () => {
  test('Skip and Done for 16 minutes log nothing in REPS HYBRID', () => {
    const paused = tap(tap(begin(workoutPlan('reps-hybrid')), 'finishSet', 25 * SECOND), 'pause');
    const taps = Array(16).fill(['skipRest', 'finishSet']).flat();
    const run = taps.reduce((next, type) => tap(next, type, 30 * SECOND), paused);
    expect([run.phase, run.sets]).toEqual(['work', paused.sets]);
  });

  test('CINDY counts no round', () => {
    const paused = tap(begin(workoutPlan('cindy')), 'pause', MINUTE);
    expect([1, 2, 3].reduce((run) => tap(run, 'countRound', MINUTE), paused).splitsMs).toEqual([]);
  });
});

describe('waiting', () => {
  const starter = begin(workoutPlan('starter'));

  test('STARTER, left after 3 s and ended 3 hours later, has no time', () => {
    expect(sessionOfRun(tap(wait(starter, 3 * SECOND), 'end', 3 * HOUR)).activeSec).toBe(0);
  });

  test.each([3 * HOUR, 5 * MINUTE])(
    'one 30 s challenge set, finished for today %d ms later, is 1:30',
    (ms) => {
      const oneSet = tap(begin(workoutPlan('pullups-500')), 'finishSet', 30 * SECOND);
      expect(sessionOfRun(tap(oneSet, 'finishForToday', ms))).toMatchObject({
        activeSec: 90,
        status: 'completed',
      });
    },
  );

  test.each([
    [10 * MINUTE, NO, 600, true],
    [10 * MINUTE + 1, NO, 30, false],
    [11 * MINUTE, YES, 660, true],
  ])(
    'a set of 10 logged after %d ms, with the answer %j, counts %d s, and a best time is %s',
    (ms, answer, seconds, setsBestTime) => {
      const run = tap(tap(starter, 'finishSet', ms), answer);
      expect([run.sets[0].durationSec, run.activeMs]).toEqual([seconds, seconds * SECOND]);
      const records = recordsFrom([sessionOfRun(playOut(run))]);
      expect(records.some(({ key }) => key === 'bestTime:starter')).toBe(setsBestTime);
    },
  );

  test('after 10 minutes in a set of reps, the app still ticks once a second', () => {
    const run = wait(tap(starter, 'finishSet', 20_990), 15 * MINUTE);
    const wakeAt = nextWakeAt(run, run.seenAt);
    expect(nextWakeAt(run, wakeAt) - wakeAt).toBe(SECOND);
  });
});

describe('time in doubt', () => {
  async function killed(id, afterMs, awayMs) {
    const phone = await launchPhone();
    await phone.start(id);
    await phone.wait(afterMs);
    await phone.relaunch(awayMs);
    return phone;
  }

  test.each([
    [2 * MINUTE, 0],
    [2 * MINUTE + 1, 1],
  ])('ULTRA closed for %d ms has %d questions', async (awayMs, questions) => {
    expect((await killed('ultra', MINUTE, awayMs)).run().doubts).toHaveLength(questions);
  });

  test.each([
    [YES, { activeSec: 2527, totalReps: 427 }],
    [NO, { activeSec: 125, totalReps: 27 }],
  ])('ULTRA killed at 2:05, opened 40 minutes later and ended after %j', async (answer, session) => {
    const phone = await killed('ultra', 130 * SECOND, 40 * MINUTE);
    await phone.relaunch();
    await phone.tap(answer);
    expect(phone.run().pausedAt === null).toBe(answer.counts);
    await phone.tap('end');
    expect(phone.storedSessions()).toMatchObject([session]);
  });

  test('is not that of a locked phone, nor of a rest or a set of reps that passed while closed', async () => {
    const locked = await launchPhone({ storage: storageOf({ profile: { liveCues: false } }) });
    await locked.start('ultra');
    await locked.lockFor(40 * MINUTE);
    const resting = await killed('starter', 0, 5 * MINUTE);
    await resting.tap('finishSet');
    await resting.relaunch(5 * MINUTE);
    expect([locked.run().doubts, resting.run().doubts]).toEqual([[], []]);
  });

  test('STARTER killed before its last wall sit does not complete unasked', async () => {
    const phone = await open();
    await phone.start('starter');
    while (phone.run().sets.length < 16)
      await phone.tap(phone.run().phase !== 'work' ? 'skipRest' : phone.run().reps ? 'finishSet' : 'stopSet');
    await phone.relaunch(5 * MINUTE);
    expect([phone.shows('=Did you finish this workout?'), phone.storedSessions()]).toEqual([true, []]);
    await phone.press('cancel');
    expect(phone.sessions().map(({ status, sets }) => [status, sets.length])).toEqual([['abandoned', 16]]);
  });

  test('a run of 11 minutes as the last set is asked about before it is saved', async () => {
    const phone = await open();
    await phone.start(
      ownPlan({
        type: 'circuit',
        rounds: 1,
        steps: [{ exerciseId: null, name: 'Run', reps: 1 }],
      }),
    );
    await phone.relaunch(11 * MINUTE - SECOND);
    await phone.press('set-done');
    expect([phone.shows('=Did that set take 11:00?'), phone.storedSessions()]).toEqual([true, []]);
    await phone.press('confirm');
    expect(phone.find('results-duration')).toHaveTextContent('11:00');
  });

  test('goes when a clock that ran a day ahead is corrected, and CINDY goes on with its cues', async () => {
    const phone = await launchPhone();
    await phone.start('cindy');
    await phone.wait(65 * SECOND);
    await phone.moveClock(DAY);
    expect(phone.run().doubts).toHaveLength(1);
    await phone.moveClock(-DAY);
    expect([phone.run().doubts, phone.secondsLeft()]).toEqual([[], 1138]);
    expect(phone.notifications.pendingTimes('cue.')).toHaveLength(3);
  });
});

describe('a run’s date', () => {
  const SUNDAY_EVENING = new Date(2027, 0, 10, 20).getTime();

  test.each([
    [
      'moves to Monday if it is taken up then',
      ['resume', 'finishSet', 'end'],
      { day: '2027-01-11', activeSec: 2 },
    ],
    ['stays on Sunday if it is only put away on Monday', ['end'], { day: '2027-01-10', activeSec: 0 }],
  ])('%s', async (_, actions, session) => {
    const phone = await launchPhone({ now: SUNDAY_EVENING });
    await phone.start('starter');
    await phone.relaunch(14 * HOUR);
    for (const action of actions) await phone.tap(action);
    expect(phone.storedSessions()).toMatchObject([session]);
  });

  test.each([
    ['started a day ahead', NOON + DAY, [-DAY]],
    ['started a day behind', NOON - DAY, [DAY]],
    ['that strayed a day ahead', NOON, [DAY, -DAY]],
  ])('follows a corrected clock %s', async (_, now, moves) => {
    const phone = await launchPhone({ now });
    await phone.start('starter');
    for (const ms of moves) await phone.moveClock(ms);
    for (const action of ['finishSet', NO, 'end']) await phone.tap(action);
    expect(phone.storedSessions()).toMatchObject([{ day: '2027-01-06', totalReps: 10 }]);
  });
});

test.each([[[]], [['pause']]])(
  '500 pull-ups left open overnight after %j can only be finished, on its own date',
  async (actions) => {
    const phone = await open();
    await phone.start('pullups-500');
    for (const action of ['finishSet', ...actions]) await phone.tap(action, 30 * SECOND);
    await phone.relaunch(HOUR);
    expect(['confirm', 'cancel'].map((id) => phone.find(id).props.accessibilityLabel)).toEqual([
      'Resume',
      'Finish for today',
    ]);
    await phone.relaunch(20 * HOUR);
    for (const action of ['resume', 'skipRest', 'finishSet']) await phone.tap(action);
    expect([phone.shows('=Resume'), phone.shows('set-done')]).toEqual([false, false]);
    await phone.press('=Finish for 6 Jan');
    expect(phone.storedSessions()).toMatchObject([{ day: '2027-01-06', status: 'completed', totalReps: 5 }]);
  },
);
