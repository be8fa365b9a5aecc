import { Platform } from 'react-native';
import { CUES } from '@/features/cues/constants/cueTable';
import { refusalInWords, spokenCue, tapInWords } from '@/features/cues/utils/cueWording';
import { comingCues, cueBetween, phaseCue } from '@/features/cues/utils/runCues';
import { vibrationPattern } from '@/features/cues/utils/vibrationPattern';
import { advance, awaitsTap, steppedReps, TICK } from '@/features/engine';
import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { LANGUAGES } from '@/shared/copy';
import { createTranslator } from '@/shared/copy/translator';
import { storageOf } from '../support/history';
import { lines, playing, slowBeats, soundMs, timeline } from '../support/listening';
import { launchPhone } from '../support/phone';
import {
  amrapSession,
  begin,
  DAY,
  HOUR,
  MINUTE,
  NOON,
  SECOND,
  tap,
  timerPlan,
  wait,
  workoutPlan,
} from '../support/runs';

const secondOf = (at) => (at - NOON) / SECOND;
const tenSecondCalls = (phone) =>
  timeline(phone, 'spoken').flatMap(([at, text]) =>
    text === 'Ten seconds' ? (at - soundMs('soon')) / SECOND : [],
  );

describe('KB SHOULDERS, with 20 s for each set of reps', () => {
  const round = (opening, carry = 'Work') => [
    [0, 'work', `${opening}. Halo, 10 reps`],
    [20, 'rest', 'Rest, 30 seconds. Next: Overhead press, 5 each side'],
    [40, 'soon', 'Ten seconds'],
    [50, 'work', 'Work. Overhead press, 5 each side'],
    [70, 'rest', 'Rest, 60 seconds. Next: Row, 6 each side'],
    [120, 'soon', 'Ten seconds'],
    [130, 'work', 'Work. Row, 6 each side'],
    [150, 'rest', 'Rest, 30 seconds. Next: Overhead carry, 40 seconds, half on each side'],
    [170, 'soon', 'Ten seconds'],
    [180, 'work', `${carry}. Overhead carry, 40 seconds, half on each side`],
    [200, 'switch', 'Switch sides'],
  ];
  const between = [
    [220, 'rest', 'Rest, 60 seconds. Next: Halo, 10 reps'],
    [270, 'soon', 'Ten seconds'],
  ];
  const CUE_LIST = [
    ...[1, 2, 3].map((number) => [...round(`Round ${number} of 4`), ...between]),
    [...round('Last round', 'Last set'), [220, 'finish', 'Workout complete. KB SHOULDERS']],
  ].flatMap((cues, index) => cues.map(([second, ...cue]) => [280 * index + second, ...cue]));

  test.each(['open', 'locked'])('is spoken and vibrated in full, %s', async (state) => {
    const phone = await playing('kb-shoulders', {}, slowBeats);
    if (state === 'locked') await phone.lock();
    while (phone.run()) {
      if (phone.run().phaseEndsAt) await phone.wait(phone.run().phaseEndsAt - Date.now());
      else
        await (state === 'locked'
          ? phone.pressLocked('Done', 20 * SECOND)
          : phone.tap('finishSet', 20 * SECOND));
    }
    await phone.wait(2 * SECOND);

    expect(timeline(phone, 'spoken')).toEqual(
      CUE_LIST.map(([second, kind, words]) => [second * SECOND + soundMs(kind), words]),
    );
    const ownPatterns = timeline(phone, 'vibrations').map(([at, pattern]) => [at / SECOND, pattern]);
    const byNotification = phone.notifications.delivered
      .filter(({ vibrates }) => vibrates)
      .map(({ at }) => [secondOf(at), 'system']);
    // A second post straight after would cut the vibration short. The one other is the card shown on locking.
    expect(phone.notifications.delivered.length).toBeLessThanOrEqual(byNotification.length + 1);
    const hasOwnPattern = (second) => Platform.OS === 'android' || state === 'open' || second === 0;
    expect([...ownPatterns, ...byNotification]).toEqual(
      CUE_LIST.map(([second, kind]) => [
        second,
        hasOwnPattern(second) ? vibrationPattern(CUES[kind].pulsesMs, Platform.OS) : 'system',
      ]),
    );
  });
});

describe('"Ten seconds", in a 60 s rest that begins at 0', () => {
  const scale = (restScale) => ({ type: 'scaleRest', restScale });

  test.each([
    ['is moved by +15 s', [['extendRest', 20]], [65]],
    ['comes again after a later +15 s', [['extendRest', 55]], [50, 65]],
    ['is moved by the scale', [[scale(0.75), 20]], [35]],
    ['is left out when the scale leaves less', [[scale(0.75), 40]], []],
    [
      'is moved by a pause',
      [
        ['pause', 45],
        ['resume', 30],
      ],
      [80],
    ],
    [
      'is not repeated after a pause',
      [
        ['pause', 51],
        ['resume', 30],
      ],
      [50],
    ],
  ])('%s', async (_, taps, seconds) => {
    const phone = await playing('starter', {}, slowBeats);
    await phone.tap('finishSet', 0);
    for (const [action, afterSec] of taps) await phone.tap(action, afterSec * SECOND);
    await phone.wait(2 * MINUTE);
    expect([tenSecondCalls(phone), phone.notifications.cues()]).toEqual([seconds, []]);
  });
});

test.each([
  [timerPlan(119, 29, 2), []],
  [timerPlan(120, 30, 2), ['Halfway', 'Ten seconds', 'Halfway']],
])('only long work has a halfway call, and only a long rest its ten seconds (%#)', async (plan, calls) => {
  const phone = await playing(plan, {}, slowBeats);
  await phone.wait(5 * MINUTE);
  expect(lines(phone).filter((line) => !line.includes('.'))).toEqual(calls);
});

test.each([
  ['starter', [], 'Resumed. Air squat, 10 reps'],
  ['starter', ['finishSet'], 'Resumed. Rest, 50 seconds left. Next: Knee push-up, 8 reps'],
  ['warm-up', [], 'Resumed. March in place, 25 seconds left'],
  ['ultra', [], 'Resumed. Minute 1. Swing, 15 reps, 55 seconds left'],
  ['tabata', [], 'Resumed. Round 1 of 8. 15 seconds left'],
])('Resume in %s after %j says what is running', async (id, actions, words) => {
  const phone = await playing(id);
  for (const action of [...actions, 'pause', 'resume']) await phone.tap(action, 10 * SECOND);
  expect(lines(phone).at(-1)).toBe(words);
});

test.each(['pause', 'end'])('%s stops speech and vibration', async (action) => {
  const phone = await playing('starter');
  await phone.wait(soundMs('work'));
  phone.out.log.length = 0;
  await phone.tap(action, 100);
  expect(phone.out.log.map(({ kind }) => kind)).toEqual(expect.arrayContaining(['hushed', 'stilled']));
});

test('cues and the counter go on after the clock is set back', async () => {
  const phone = await playing('kb-amrap', {}, slowBeats);
  await phone.tap('countRound', MINUTE);
  await phone.wait(SECOND);
  await phone.moveClock(-HOUR);
  await phone.tap('countRound', MINUTE);
  await phone.wait(11 * MINUTE);
  expect(lines(phone).slice(2)).toEqual([
    'Round 1',
    'Round 2',
    'Halfway',
    'One minute left',
    'Workout complete. KB AMRAP',
  ]);
});

test('each counted round is heard with its gap, and passing the record once', async () => {
  const sessions = [amrapSession('kb-amrap', [MINUTE, MINUTE, MINUTE], { now: NOON - DAY })];
  const phone = await playing('kb-amrap', { sessions });
  for (const seconds of [38, 87, 61, 30, 30]) await phone.tap('countRound', seconds * SECOND);
  await phone.wait(SECOND);
  expect(lines(phone).slice(2)).toEqual([
    'Round 1, 27 seconds ahead',
    'Round 2, level with your record',
    'Round 3, 1 second behind',
    'Round 4, a new record',
    'Round 5',
  ]);
  expect(phone.out.heard.slice(-5)).toEqual([
    'cue_round',
    'cue_round',
    'cue_round',
    'cue_record',
    'cue_round',
  ]);
});

test.each(LANGUAGES)('every spoken line of every workout is whole in %s, with 0, 1 and many', (language) => {
  const copy = createTranslator(language);
  const said = new Set();

  function listen(before, action) {
    const ticked = wait(before, SECOND);
    const after = tap(ticked, action, 0);
    const cue = cueBetween(ticked, after);
    if (after !== ticked) said.add(cue ? spokenCue(copy.t, cue) : tapInWords(copy, ticked, after, action));
    return after;
  }

  const act = (run, ...types) => types.reduce((next, type) => listen(next, { type }), run);

  for (const id of Object.keys(WORKOUT_BY_ID)) {
    for (const count of [0, 1, 200]) {
      const plan = workoutPlan(id);
      let run = begin({
        ...plan,
        sections: [{ ...plan.sections[0], recordSplitsMs: [(count + 5) * SECOND] }],
      });
      said.add(spokenCue(copy.t, phaseCue(run)));
      while (run.phase !== 'done' && run.sets.length < 45) {
        while (run.reps > 2 * count && steppedReps(run, -1) !== null)
          run = listen(run, { type: 'stepReps', by: -1 });
        run = act(
          run,
          'pause',
          'resume',
          'extendRest',
          'countRound',
          'countRound',
          'uncountRound',
          'uncountRound',
        );
        for (const coming of comingCues(run, run.seenAt).slice(0, 3)) said.add(spokenCue(copy.t, coming));
        said.add(refusalInWords(copy.t, run));
        run = awaitsTap(run)
          ? act(run, 'finishSet', 'undoSet', 'finishSet')
          : advance(run, TICK, run.phaseEndsAt);
      }
    }
  }
  expect(said.size).toBeGreaterThan(300);
  expect(
    [...said].filter(
      (line) => !/^[\p{L}\d][\p{L}\d ,.:/-]*$/u.test(line) || /undefined|NaN|null|false|\d\.\d/.test(line),
    ),
  ).toEqual([]);
});

test('"Ten seconds" is not said on unlocking with five left', async () => {
  const phone = await launchPhone({
    permission: 'denied',
    storage: storageOf({ profile: { liveCues: false } }),
  });
  await phone.start('starter');
  await phone.tap('finishSet');
  await phone.lockFor(55 * SECOND);
  expect(lines(phone)).not.toContain('Ten seconds');
});
