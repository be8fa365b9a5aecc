// @android
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { withSetCount } from '@/features/sessions/utils/setCorrections';
import { storageOf } from '../support/history';
import { phoneScreens } from '../support/phoneScreens';
import { begin, DAY, MINUTE, NOON, ownPlan, playOut, SECOND, workoutSession } from '../support/runs';

const open = phoneScreens();

async function playing(...sections) {
  const phone = await open({ storage: storageOf({ profile: { liveCues: false } }) });
  await phone.start(ownPlan(...sections));
  await phone.tap('skipRest', 0);
  return Object.assign(phone, { read: (...ids) => ids.map((id) => phone.find(id).children.join('')) });
}

test('for time shows its clock beside the reps, and a max hold its seconds until Stop', async () => {
  const phone = await playing(
    {
      type: 'fortime',
      rounds: 1,
      capSec: 600,
      restAfterSec: 30,
      steps: [{ exerciseId: 'swing', reps: [21, 15, 9] }],
    },
    { type: 'circuit', rounds: 1, steps: [{ exerciseId: 'dead-hang', countsUp: true }] },
  );
  await phone.lockFor(64 * SECOND);
  await phone.press('set-done');
  expect(phone.read('player-clock', 'player-count', 'set-reps')).toEqual(['1:05', '2/3', '15']);
  expect(phone.screenText()).toMatch(/Section 1\/2 · Cap 10:00[^]*12 kg/);
  await phone.press('all-done', 'rest-skip');
  await phone.lockFor(73 * SECOND);
  expect(phone.read('player-clock')).toEqual(['73']);
  await phone.press('set-stop');
  expect(phone.screenText()).toMatch(/Dead hang: 74 s\nMine · 12 kg: 1:06/);
});

test('after a 40 s step in a 90 s interval, the screen says Rest', async () => {
  const phone = await playing({
    type: 'emom',
    intervalSec: 90,
    intervals: 2,
    steps: [{ exerciseId: 'plank', timeSec: 40 }],
  });
  await phone.lockFor(39 * SECOND);
  expect([...phone.read('player-phase'), phone.shows('=Plank · 1 s')]).toEqual(['Work', true]);
  await phone.wait(SECOND);
  expect([...phone.read('player-phase', 'player-clock'), phone.shows('=Plank: done')]).toEqual([
    'Rest',
    '50',
    true,
  ]);
});

test('any earlier set can be corrected while the clock runs', async () => {
  const phone = await playing({
    type: 'emom',
    intervalSec: 60,
    intervals: 9,
    steps: ['swing', 'burpee', 'halo'].map((exerciseId) => ({ exerciseId, reps: 10 })),
  });
  await phone.lockFor(3 * MINUTE);
  await phone.press('=Correct this set', '=The set before', '=The set before');
  await phone.lockFor(MINUTE);
  await phone.press('=Reps: one less', 'confirm');
  expect(phone.run().sets.map(({ reps }) => reps)).toEqual([9, 10, 10, 10]);
});

test('the player shows what the same set came to last time, months ago', async () => {
  const sessions = [
    withSetCount(workoutSession('full-body', NOON - 90 * DAY), 5, 3),
    workoutSession('tabata', NOON - DAY),
  ];
  const phone = await open({ storage: storageOf({ sessions }) });
  await phone.wait(SECOND);
  await phone.relaunch();
  await phone.start('full-body');
  for (const action of [...Array(4).fill('passSet'), 'skipRest', 'stopSet']) await phone.tap(action);
  expect(phone.screenText()).toContain('Next: Pull-up\n4 reps · Set 6 of 20 · last time 3 reps');
});

test('last time is the same set of the same section, wherever a cap cut the one before', async () => {
  const sections = [
    { type: 'fortime', rounds: 4, capSec: 60, steps: [{ exerciseId: 'push-up', reps: 20 }] },
    { type: 'circuit', rounds: 1, steps: [{ exerciseId: 'push-up', reps: [5, 4, 3] }] },
  ];
  const capped = sessionOfRun(playOut(begin(ownPlan(...sections), { now: NOON - DAY }), () => 40 * SECOND));
  const phone = await open({ storage: storageOf({ sessions: [capped] }) });
  await phone.start(ownPlan(...sections));
  await phone.wait(65 * SECOND);
  expect(phone.screenText()).toContain('last time 5 reps');
});
