import { nextWakeAt } from '@/features/engine';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { launchPhone } from '../support/phone';
import { recordsFrom } from '../support/progress';
import { begin, DAY, HOUR, MINUTE, NOON, playOut, SECOND, tap, wait, workoutPlan } from '../support/runs';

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
    [10 * MINUTE, 600, true],
    [10 * MINUTE + 1, 30, false],
  ])('a set of 10 logged after %d ms counts %d s, and a best time is %s', (ms, seconds, setsBestTime) => {
    const run = tap(starter, 'finishSet', ms);
    expect([run.sets[0].durationSec, run.activeMs]).toEqual([seconds, seconds * SECOND]);
    const records = recordsFrom([sessionOfRun(playOut(run))]);
    expect(records.some(({ key }) => key === 'bestTime:starter')).toBe(setsBestTime);
  });

  test('after 10 minutes in a set of reps, the app still ticks once a second', () => {
    const run = wait(tap(starter, 'finishSet', 20_990), 15 * MINUTE);
    const wakeAt = nextWakeAt(run, run.seenAt);
    expect(nextWakeAt(run, wakeAt) - wakeAt).toBe(SECOND);
  });
});

describe('"Did you finish?"', () => {
  test.each([
    ['in Get ready', 0, true],
    ['over 2 minutes before its end', 43 * MINUTE, true],
    ['2 minutes before its end', 43 * MINUTE + 5 * SECOND, false],
  ])('ULTRA killed %s and reopened after 50 minutes', async (_, killedAfterMs, asks) => {
    const phone = await launchPhone();
    await phone.start('ultra');
    await phone.wait(killedAfterMs);
    await phone.relaunch(50 * MINUTE - killedAfterMs);
    expect([phone.player().askingIfFinished, phone.storedSessions().length]).toEqual([asks, asks ? 0 : 1]);
  });

  test('goes when a clock that ran a day ahead is corrected, and CINDY goes on with its cues', async () => {
    const phone = await launchPhone();
    await phone.start('cindy');
    await phone.wait(65 * SECOND);
    await phone.moveClock(DAY);
    expect(phone.player().askingIfFinished).toBe(true);
    await phone.moveClock(-DAY);
    expect([phone.player().askingIfFinished, phone.secondsLeft()]).toEqual([false, 1138]);
    expect(phone.notifications.pendingTimes('cue.')).toHaveLength(3);
  });
});

describe('a run’s date', () => {
  const SUNDAY_EVENING = new Date(2027, 0, 10, 20).getTime();

  test.each([
    [
      'moves to Monday if it is taken up then',
      ['resume', 'finishSet', 'end'],
      { day: '2027-01-11', activeSec: 31 },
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
    for (const action of ['finishSet', 'end']) await phone.tap(action);
    expect(phone.storedSessions()).toMatchObject([{ day: '2027-01-06', totalReps: 10 }]);
  });
});
