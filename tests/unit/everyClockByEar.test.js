import { Platform } from 'react-native';
import { storageOf } from '../support/history';
import { slowBeats } from '../support/listening';
import { launchPhone } from '../support/phone';
import { MINUTE, NOON, ownPlan, SECOND, workoutPlan } from '../support/runs';

const said = ({ out }) => out.spoken.map(({ text }) => text);

async function locked(plan, profile) {
  const phone = await launchPhone({ storage: storageOf({ profile }) });
  slowBeats(phone);
  await phone.start(plan);
  await phone.lock();
  return phone;
}

const ladder = ownPlan({
  type: 'fortime',
  rounds: 1,
  capSec: 150,
  steps: [{ exerciseId: 'burpee', reps: [3, 2, 1] }],
});

test('a locked ladder for time speaks its rungs, its minutes and its cap', async () => {
  const phone = await locked(ladder);
  await phone.pressLocked('Done', 25 * SECOND);
  if (Platform.OS === 'android')
    expect(phone.lockScreen()).toMatchObject([{ chronometerDirection: 'up', timestamp: NOON + 5 * SECOND }]);
  await phone.wait(140 * SECOND);
  expect(said(phone)).toEqual([
    'Get ready. Next: Burpee, 3 reps',
    'Rung 1. Burpee, 3 reps',
    'Rung 2. Burpee, 2 reps',
    'One minute',
    'One minute left',
    '2 minutes',
    'Time cap. Workout complete. Mine',
  ]);
  expect(phone.out.heard.slice(-4)).toEqual([...Array(3).fill('cue_countdown'), 'cue_finish']);
});

test('notifications alone give the cap and not the minutes', async () => {
  const phone = await locked(ladder, { liveCues: false });
  await phone.wait(3 * MINUTE);
  expect(phone.notifications.cues().map(({ at }) => at - NOON)).toEqual([5_000, 155_000]);
});

test.each([
  ['All done', workoutPlan('stopwatch')],
  ['Stop', ownPlan({ type: 'circuit', rounds: 1, steps: [{ exerciseId: 'dead-hang', countsUp: true }] })],
  ['I missed', ownPlan({ type: 'emom', intervalSec: 60, intervals: 99, untilMissed: true, steps: [] })],
])('%s on the lock screen completes its clock', async (button, plan) => {
  const phone = await locked(plan);
  await phone.pressLocked(button, 79 * SECOND);
  expect(phone.storedSessions()).toMatchObject([{ status: 'completed', activeSec: 74 }]);
});

test('the voice names a section as it opens, a complex’s parts, and a bell when it changes', async () => {
  const steps = [
    { exerciseId: 'swing', reps: 10, kg: 24 },
    { exerciseId: 'deadlift', reps: 5, kg: 24, joined: true },
    { exerciseId: 'halo', reps: 6, kg: 12.5 },
  ];
  const phone = await locked(
    ownPlan(
      { type: 'emom', intervalSec: 20, intervals: 2, restAfterSec: 10, steps },
      { type: 'amrap', capSec: 60, steps: [] },
    ),
  );
  await phone.wait(MINUTE);
  expect(said(phone).slice(1)).toEqual([
    'EMOM. Round 1 of 2. Swing, 10 reps, 24 kilos. Deadlift, 5 reps',
    'Round 2 of 2. Halo, 6 reps, 12.5 kilos',
    'Rest, 10 seconds. Next: AMRAP, 60 seconds',
    'AMRAP. Work. 60 seconds',
  ]);
});
