import {
  advance,
  counter,
  hasWaitedLong,
  nextWakeAt,
  secondsLeft,
  TICK,
  workoutSecondsLeft,
} from '@/features/engine';
import { clockText } from '@/features/player/utils/clockFace';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import {
  begin,
  HOUR,
  MINUTE,
  NOON,
  playOut,
  SECOND,
  tap,
  timerPlan,
  wait,
  workoutPlan,
} from '../support/runs';

const left = (run) => secondsLeft(run, run.seenAt);
const activeSec = (run) => sessionOfRun(run).activeSec;

describe('lengths', () => {
  test.each([
    ['Tabata', workoutPlan('tabata'), 230],
    ['30/15 × 6', timerPlan(30, 15, 6), 255],
    ['the warm-up', workoutPlan('warm-up'), 300],
    ['ULTRA', workoutPlan('ultra'), 2700],
    ['5/0 × 1', timerPlan(5, 0, 1), 5],
  ])('%s has no closing rest, and Get ready is not active time', (_, plan, seconds) => {
    const run = begin(plan);
    expect([run.phase, left(run), workoutSecondsLeft(run, NOON)]).toEqual(['ready', 5, seconds]);
    expect(activeSec(playOut(run))).toBe(seconds);
  });

  test('600/600 × 99 ends on its exact millisecond', () => {
    const lengthMs = (5 + 99 * 600 + 98 * 600) * SECOND;
    const almost = wait(begin(timerPlan(600, 600, 99)), lengthMs - 1);
    expect([almost.phase, counter(almost).current]).toEqual(['work', 99]);
    expect(sessionOfRun(wait(almost, 1))).toMatchObject({
      status: 'completed',
      activeSec: 118_200,
      endedAt: new Date(NOON + lengthMs).toISOString(),
    });
  });

  test('a rest of 0 s is no phase', () => {
    const run = wait(begin(timerPlan(10, 0, 3)), 15 * SECOND);
    expect([run.phase, counter(run).current, left(run)]).toEqual(['work', 2, 10]);
  });

  test('a run that opens on a set of reps has no Get ready', () => {
    expect(begin(workoutPlan('starter'))).toMatchObject({ phase: 'work', reps: 10, phaseEndsAt: null });
  });
});

describe('the display', () => {
  test('rounds up, and wakes on the second boundaries of the deadline', () => {
    const rest = tap(begin(workoutPlan('starter')), 'finishSet', 1234);
    expect([0, 999, 1000].map((ms) => clockText(rest, rest.seenAt + ms))).toEqual(['60', '60', '59']);
    expect([0, 1, 1350].map((ms) => nextWakeAt(rest, rest.seenAt + ms) - rest.seenAt)).toEqual([
      1000, 1000, 2000,
    ]);
  });

  test('shows plain seconds for a phase under 100 s, and m:ss for a longer one', () => {
    const shown = (workSec) =>
      clockText(wait(begin(timerPlan(workSec, 0, 1)), 5 * SECOND), NOON + 5 * SECOND);
    expect([99, 100].map(shown)).toEqual(['99', '1:40']);
  });
});

describe('catching up', () => {
  test('a late tick moves no deadline', () => {
    expect(wait(begin(workoutPlan('tabata')), 25_700).phaseEndsAt).toBe(NOON + 35 * SECOND);
  });

  test('logs the timed sets that it passes, and stops at a set that needs a tap', () => {
    const twoSetsDone = ['finishSet', 'skipRest', 'finishSet'].reduce(
      (run, type) => tap(run, type),
      begin(workoutPlan('starter')),
    );
    const run = wait(twoSetsDone, 20 * MINUTE);
    expect(run.sets.map(({ exerciseId, reps }) => [exerciseId, reps])).toEqual([
      ['air-squat', 10],
      ['knee-push-up', 8],
      ['jumping-jacks', 0],
    ]);
    expect(run).toMatchObject({ phase: 'work', reps: 12, phaseEndsAt: null });
  });

  test('a run that ended unseen ends at its scheduled time, and is in doubt after 30 minutes', () => {
    const run = wait(begin(workoutPlan('tabata')), 10 * SECOND);
    const end = NOON + 235 * SECOND;
    expect(sessionOfRun(wait(run, HOUR)).endedAt).toBe(new Date(end).toISOString());
    expect([0, 1].map((ms) => advance(run, TICK, end + 30 * MINUTE + ms).doubts.length)).toEqual([0, 1]);
  });
});

describe('active time', () => {
  test('train 4 minutes, pause 2 hours, train 3: 420 seconds', () => {
    const paused = tap(wait(begin(workoutPlan('ultra')), 5 * SECOND), 'pause', 4 * MINUTE);
    expect(activeSec(tap(tap(paused, 'resume', 2 * HOUR), 'end', 3 * MINUTE))).toBe(420);
  });

  test.each([
    ['ready', begin(workoutPlan('tabata'))],
    ['work', wait(begin(workoutPlan('tabata')), 6 * SECOND)],
    ['rest', wait(begin(workoutPlan('tabata')), 26 * SECOND)],
  ])('a paused %s phase keeps its time', (phase, run) => {
    const resumed = tap(tap(run, 'pause'), 'resume', HOUR);
    expect([resumed.phase, left(resumed)]).toEqual([phase, left(run) - 1]);
  });

  test('an untimed set does not count its pauses', () => {
    const run = begin(workoutPlan('starter'));

    expect(tap(tap(tap(run, 'pause', 7 * SECOND), 'resume', HOUR), 'finishSet').sets[0].durationSec).toBe(8);
  });

  test('a run that has waited over 30 minutes can be saved without the wait, or resumed', () => {
    const waiting = wait(tap(begin(workoutPlan('starter')), 'finishSet', 20 * SECOND), 3 * HOUR);
    expect(hasWaitedLong(waiting, waiting.seenAt)).toBe(true);
    expect(sessionOfRun(tap(waiting, 'end'))).toMatchObject({
      status: 'abandoned',
      activeSec: 80,
      totalReps: 10,
      endedAt: new Date(NOON + 80 * SECOND).toISOString(),
    });
    const resumed = tap(waiting, 'resume');
    expect(hasWaitedLong(resumed, resumed.seenAt)).toBe(false);
  });
});

test('with the clock set back, the time left does not grow and no duration is negative', () => {
  const run = wait(begin(workoutPlan('tabata')), 12 * SECOND);
  const setBack = advance(run, TICK, NOON - HOUR);
  expect(left(setBack)).toBe(13);
  const session = sessionOfRun(playOut(setBack));
  expect(session.activeSec).toBe(230);
  expect(Date.parse(session.endedAt) - Date.parse(session.startedAt)).toBe(235 * SECOND);
});
