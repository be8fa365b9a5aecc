// Common programmes, each built in the editor within a number of taps, run as one session and logged truly.
import { browserSuite, trainToTheEnd } from '../support/browserSuite';
import { HOUR, MINUTE, NOON, SECOND } from '../support/runs';

const web = browserSuite();

/** A tap is a target, or `[target, text]` for a field. */
async function build(mostTaps, ...taps) {
  expect(taps.length + 1).toBeLessThanOrEqual(mostTaps);
  const app = await web.open({ reducedMotion: true });
  for (const tap of ['tab-timer', ...taps, 'editor-start'])
    await (Array.isArray(tap) ? app.type(...tap) : app.tap(tap));
  return app;
}

const step = (name, reps, ...options) => [
  'add-step',
  ['step-name', name],
  ...(reps ? [['step-reps', reps]] : []),
  ...options,
  'confirm',
];

async function after(app, ms, target) {
  await app.jump(ms);
  await app.press(target);
}

const resultsOf = async (app) => (await app.screenText()).replace(/[^\S\n]/g, ' ');

test('swings and get-ups', async () => {
  const app = await build(
    22,
    'new-emom',
    ['=Interval in seconds (20–600)', '30'],
    ...step('one arm swings', null, '=Each side'),
    'add-section',
    'new-emom',
    ...step('Turkish get up', '1', '=Each side'),
  );
  await app.lockFor(17 * MINUTE);
  expect(await resultsOf(app)).toMatch(
    /16:00\nDURATION[^]*TOTALS\nOne-arm swing\n100 reps\nTurkish get-up\n10 reps/,
  );
});

test('a complex', async () => {
  const app = await build(
    22,
    'new-emom',
    ['editor-intervals', '20'],
    ...step('cleans', '2', '=Each side'),
    ...step('overhead press', '1', '=Each side', 'step-joined'),
    ...step('front squats', '3', '=Each side', 'step-joined'),
  );
  await app.jump(MINUTE);
  expect(await resultsOf(app)).toContain('2 × Clean\n1 × Overhead press\n3 × Front squat');
  await app.lockFor(20 * MINUTE);
  expect(await resultsOf(app)).toMatch(
    /20:00\nDURATION[^]*Clean\n40 reps\nOverhead press\n20 reps\nFront squat\n60 reps/,
  );
});

test('press ladders', async () => {
  const app = await build(
    15,
    'new-circuit',
    ['editor-rounds', '5'],
    ...step('clean and press', '1-5'),
    ...step('pull ups'),
  );
  await trainToTheEnd(app);
  expect([await app.text('results-reps'), await resultsOf(app)]).toEqual([
    '225',
    expect.stringContaining('Clean and press\n75 each side\nPull-up\n75 reps'),
  ]);
});

test('21-15-9 has a best time, or its reps at the cap', async () => {
  const app = await build(
    13,
    'new-fortime',
    ['=Name', 'Couplet'],
    ['editor-cap', '10:00'],
    ...step('Swings', '21-15-9'),
    ...step('burpees'),
  );
  await app.jump(5 * SECOND);
  for (let set = 0; set < 6; set += 1) await after(app, 70 * SECOND, 'set-done');
  expect(await resultsOf(app)).toMatch(
    /7:00\nDURATION\n90\nREPS[^]*New personal record\nCouplet · 12 kg: 7:00/,
  );
  await app.tapAll('results-done', 'repeat-last');
  await after(app, 5 * MINUTE, 'set-done');
  await app.lockFor(6 * MINUTE);
  expect(await resultsOf(app)).toMatch(
    /WORKOUT COMPLETE[^]*10:00\nDURATION[^]*21 reps at the cap(?![^]*New personal)/,
  );
});

test('Murph', async () => {
  const steps = [
    ['Run', '1'],
    ['pull-ups', '100'],
    ['push-ups', '200'],
    ['squats', '300'],
    ['Run', '1'],
  ];
  const app = await build(24, 'new-fortime', ...steps.flatMap((typed) => step(...typed)));
  await app.jump(5 * SECOND);
  for (const minutes of [11, 12, 12, 11, 12]) await after(app, minutes * MINUTE, 'set-done');
  expect(await resultsOf(app)).toMatch(
    /58:00\nDURATION\n602\nREPS[^]*New personal record\nFor time: 58:00\n/,
  );
});

test('the snatch test', async () => {
  const app = await build(9, 'new-fortime', ['editor-cap', '5'], ...step('snatches', '100', '=Each side'));
  await after(app, 271_900, 'set-done');
  expect(await resultsOf(app)).toMatch(/WORKOUT COMPLETE[^]*4:26\nDURATION\n100\nREPS/);
});

test('death by burpees', async () => {
  const app = await build(10, 'new-emom', '=Until I miss', ...step('burpees', '1-30'));
  await after(app, 13 * MINUTE + 50 * SECOND, '=I missed');
  expect(await resultsOf(app)).toMatch(/WORKOUT COMPLETE[^]*91\nREPS\n13\nMINUTES/);
});

test('a dead hang', async () => {
  const app = await build(8, 'new-circuit', ['editor-rounds', '1'], ...step('dead hang', null, '=Max hold'));
  await after(app, 79 * SECOND, 'set-stop');
  expect(await resultsOf(app)).toMatch(/WORKOUT COMPLETE[^]*New personal record\nDead hang: 74 s/);
});

test('a whole day', async () => {
  const app = await build(
    22,
    'new-circuit',
    'add-section',
    '=Warm-up',
    'add-section',
    'new-emom',
    ['editor-intervals', '12'],
    ...step('swing'),
    'add-section',
    'new-amrap',
    ['editor-minutes', '5'],
    ...step('burpee'),
  );
  await app.lockFor(18 * MINUTE);
  await app.relaunch(100 * SECOND);
  await after(app, MINUTE, 'amrap-add');
  await app.lockFor(5 * MINUTE);
  expect(await resultsOf(app)).toMatch(
    /24:00\nDURATION[^]*Circuit\n5:00\n2\nEMOM\n120 reps\n12:00\n3\nAMRAP\n1 round\n5:00/,
  );
  expect(await app.sessions()).toHaveLength(1);
});

test('a bare 20-minute clock', async () => {
  const app = await build(3, 'new-amrap', ['editor-minutes', '20:00']);
  await app.lockFor(21 * MINUTE);
  expect(await app.text('results-duration')).toBe('20:00');
});

test('the stopwatch starts with one tap, and holds through a pause, a kill and a clock that is set back', async () => {
  const app = await web.open();
  await app.tapAll('tab-timer', 'timer-stopwatch');
  await after(app, 65 * SECOND, 'pause');
  await after(app, MINUTE, 'resume');
  await app.relaunch(90 * SECOND);
  await app.setClock(NOON - HOUR);
  await app.wait(SECOND);
  expect(await app.text('player-clock')).toBe('2:30');
  await after(app, 4 * SECOND, 'all-done');
  expect(await app.text('results-duration')).toBe('2:34');
});
