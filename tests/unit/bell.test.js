import { currentSection } from '@/features/engine';
import { withAmrapScore } from '@/features/sessions/utils/amrapScore';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { storageOf } from '../support/history';
import { phoneScreens } from '../support/phoneScreens';
import { recordsOn } from '../support/progress';
import { begin, DAY, NOON, playOut, SECOND, workoutPlan, workoutSession } from '../support/runs';

const open = phoneScreens();

const bellOf = (phone) => phone.find('bell').props.accessibilityLabel.split(': ')[1];

const kbAmrap = (kg, rounds, day) =>
  withAmrapScore(
    sessionOfRun(playOut(begin(workoutPlan('kb-amrap', { bellKg: kg }), { now: NOON + day * DAY }))),
    { rounds },
  );

test('a workout opens on its last bell, until the profile’s is changed', async () => {
  const phone = await open();
  await phone.press('tab-train', 'workout-kb-starter', 'bell');
  await phone.type('bell-kg', '35 lb');
  await phone.press('confirm', 'start', 'set-done', 'end', 'confirm');
  expect([phone.sessions()[0].sets[0].kg, phone.profile().kbWeightKg]).toEqual([16, 12]);
  await phone.press('tab-train', 'workout-ultra');
  expect(bellOf(phone)).toBe('12 kg');
  await phone.press('tab-train', 'workout-kb-starter');
  expect(bellOf(phone)).toBe('16 kg');
  await phone.changeProfile({ kbWeightKg: 20 });
  expect(bellOf(phone)).toBe('20 kg');
});

test('KB AMRAP’s page has the best at each weight, and two taps choose one for its trend and its race', async () => {
  const phone = await open({
    storage: storageOf({ sessions: [kbAmrap(24, 8, -3), kbAmrap(16, 11, -2), kbAmrap(24, 9, -1)] }),
  });
  await phone.press('tab-train', 'workout-kb-amrap', 'bell', '=24 kg');
  expect(phone.screenText()).toMatch(
    /9\nBEST ROUNDS[^]*24 kg\nMost rounds\n9 rounds[^]*16 kg\nMost rounds\n11 rounds[^]*1 round more than/,
  );
  expect(phone.shows('=Easier')).toBe(false);
  await phone.press('start');
  expect(currentSection(phone.run()).recordSplitsMs).toHaveLength(9);
});

test('Easier swaps the movements, is remembered for its workout, and has records of its own', async () => {
  const phone = await open({
    storage: storageOf({ sessions: [workoutSession('reps-circuit', NOON - DAY)] }),
  });
  await phone.press('tab-train', 'workout-reps-circuit', '=Easier');
  await phone.relaunch();
  await phone.press('tab-train', 'workout-reps-circuit', 'start');
  while (phone.run()) await phone.tap(phone.run().phase === 'rest' ? 'skipRest' : 'finishSet');
  expect(phone.sessions()[1].sets.slice(0, 2)).toMatchObject([
    { exerciseId: 'negative-pull-up', reps: 3 },
    { exerciseId: 'knee-push-up', reps: 12 },
  ]);
  expect(
    recordsOn(phone)
      .filter(({ key }) => key === 'bestTime:reps-circuit')
      .map(({ easier }) => easier),
  ).toEqual([undefined, true]);
});

test('correcting a session’s or a set’s weight moves the records', async () => {
  const phone = await open({
    storage: storageOf({ sessions: [workoutSession('kb-starter', NOON - 2 * DAY), kbAmrap(16, 9, -1)] }),
  });
  const weightsOfKey = (wanted) =>
    recordsOn(phone)
      .filter(({ key }) => key === wanted)
      .map(({ weights }) => weights);
  await phone.press('tab-history', 'history-row', '=Correct the weight · 16 kg');
  await phone.type('bell-kg', '24 kg');
  await phone.press(
    'confirm',
    '=Back',
    '=at 12:00 · took 15:30 · 120 reps',
    '=Swing',
    '=Kettlebell weight',
    '=24 kg',
  );
  await phone.relaunch();
  expect(['maxRounds:kb-amrap', 'maxReps:swing'].map(weightsOfKey)).toEqual([[[24]], [[24], undefined]]);
});

test('a movement’s page has its best set at each weight and its recent sessions', async () => {
  const sessions = [
    ['ultra', 16, -90],
    ['kb-starter', 24, -1],
  ].map(([id, bellKg, day]) =>
    sessionOfRun(playOut(begin(workoutPlan(id, { bellKg }), { now: NOON + day * DAY }))),
  );
  const phone = await open({ storage: storageOf({ sessions }) });
  await phone.wait(SECOND);
  await phone.relaunch();
  await phone.press('tab-you', '=Form guide', '=Swing');
  await phone.wait(SECOND);
  expect(phone.screenText()).toMatch(
    /24 kg\nBest set\n10 reps\n.*16 kg\nBest set\n15 reps[^]*KB STARTER\n5 Jan 2027 · 30 reps · 24 kg\nULTRA\n8 Oct 2026 · 135 reps · 16 kg/,
  );
});
