import { assert, asyncProperty, integer } from 'fast-check';
import { Platform } from 'react-native';
import { advance, deadlineOf, endsByItself, TICK } from '@/features/engine';
import { createMemoryScheduler } from '@/shared/services/scheduler/memoryScheduler';
import { createNotificationGroup } from '@/shared/services/scheduler/notificationGroup';
import { anyPlan, anySteps, SEED } from '../support/arbitraries';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { HOUR, MINUTE, NOON, SECOND, timerPlan, workoutSession } from '../support/runs';
import { seededRandom } from '../support/seededRandom';

// Seven reminder days, with today's swapped for dated ones: the most that reminders can take.
const BUSIEST_REMINDERS = storageOf({
  profile: { liveCues: false },
  sessions: [workoutSession('starter', NOON - 3 * HOUR)],
  reminder: [{ enabled: true, weekdays: [1, 2, 3, 4, 5, 6, 7], time: '23:00' }],
});

const notificationsAlone = (profile) => storageOf({ profile: { liveCues: false, ...profile } });

async function playedLocked(plan, ms, profile) {
  const phone = await launchPhone({ storage: notificationsAlone(profile) });
  await phone.start(plan);
  await phone.lock();
  await phone.wait(ms);
  return phone;
}

const secondsDelivered = ({ notifications }) => notifications.delivered.map(({ at }) => (at - NOON) / SECOND);

test('a locked Tabata has a cue on the millisecond of every change, saying what comes next', async () => {
  const phone = await launchPhone({ storage: notificationsAlone(), now: NOON + 437 });
  await phone.start('tabata');
  await phone.lock();
  await phone.wait(5 * MINUTE);
  const changes = Array.from({ length: 8 }, (_, round) => [5 + 30 * round, 25 + 30 * round]).flat();
  expect(phone.notifications.delivered.map(({ at }) => at)).toEqual(
    changes.map((second) => NOON + 437 + second * SECOND),
  );
  expect([0, 1, 15].map((index) => phone.notifications.delivered[index])).toMatchObject([
    { title: 'Round 1 of 8', body: '20 seconds', sound: 'cue_work.wav', urgent: true },
    { title: 'Rest, 10 seconds', body: 'Next: Round 2 of 8', sound: 'cue_rest.wav' },
    { title: 'Workout complete', sound: 'cue_finish.wav' },
  ]);
  await phone.unlock();
  expect(phone.notifications.tray.size).toBe(0);
});

test('a locked ULTRA has a cue for every change, in the language of the app', async () => {
  const phone = await playedLocked('ultra', HOUR, { language: 'de' });
  expect(secondsDelivered(phone)).toEqual(Array.from({ length: 46 }, (_, minute) => 5 + 60 * minute));
  expect(phone.notifications.delivered[1]).toMatchObject({
    title: 'Minute 2',
    body: 'Liegestütz, 12 Wiederholungen',
  });
});

test('a locked CINDY is cued at the start, halfway, with a minute left and at the finish', async () => {
  expect(secondsDelivered(await playedLocked('cindy', HOUR))).toEqual([5, 605, 1145, 1205]);
});

test.each([
  ['a timed', 2, { title: 'Work', body: 'Jumping jacks, 45 seconds' }, 25],
  ['an untimed', 1, { title: 'Work', body: 'Knee push-up, 8 reps' }, null],
])('acceptance check 4, with %s next phase', async (_, setsDone, cue, secondsLeft) => {
  const phone = await launchPhone({ storage: notificationsAlone({ restScale: 2 }) });
  await phone.start('starter');
  await phone.tap('finishSet');
  if (setsDone === 2) for (const action of ['skipRest', 'finishSet']) await phone.tap(action);
  await phone.wait((phone.secondsLeft() - 40) * SECOND);
  const restEndsAt = Date.now() + 40 * SECOND;
  await phone.lockFor(60 * SECOND);
  expect([phone.run().phase, phone.run().sets.length, phone.secondsLeft()]).toEqual([
    'work',
    setsDone,
    secondsLeft,
  ]);
  expect(phone.notifications.delivered).toMatchObject([
    { title: 'Ten seconds', at: restEndsAt - 10 * SECOND },
    { ...cue, at: restEndsAt, sound: 'cue_work.wav' },
  ]);
});

test.each([
  [true, true],
  [false, true],
  [false, false],
  [true, false],
])('with sound %s and vibration %s, a locked cue follows the switches', async (sound, haptics) => {
  const phone = await playedLocked('tabata', 0, { sound: !sound, haptics: !haptics });
  await phone.unlock();
  await phone.tap('end');
  await phone.changeProfile({ sound, haptics });
  await phone.start('tabata');
  await phone.lockFor(6 * SECOND);
  const [cue] = phone.notifications.delivered;
  expect(cue.sound).toBe(sound && 'cue_work.wav');
  // iOS ties a notification's vibration to its sound.
  expect(cue.vibrates).toEqual(Platform.OS === 'ios' ? sound || haptics : haptics && [0, 350, 150, 350]);
});

test('99 rounds and 7 reminder days stay within 64, with a notice where the cues run out', async () => {
  const phone = await launchPhone({ storage: BUSIEST_REMINDERS });
  await phone.start(timerPlan(10, 10, 99));
  await phone.wait(100 * SECOND);
  expect(phone.notifications.pending.size).toBe(63);
  await phone.lock();
  await phone.wait(HOUR);
  expect(phone.notifications.delivered.slice(46).map(({ title }) => title)).toEqual([
    'Round 29 of 99',
    'Open the app to keep the cues',
    'Workout complete',
  ]);
  expect(phone.notifications.mostPending).toBe(63);
});

/** Found by ticking the engine, without the code that plans the cues. */
function comingDeadlines(startRun) {
  const deadlines = [];
  for (let run = startRun; run && endsByItself(run); run = advance(run, TICK, deadlineOf(run)))
    deadlines.push(deadlineOf(run));
  const coming = deadlines.filter((at) => at > Date.now());
  return coming.length > 49 ? [...coming.slice(0, 48), coming.at(-1)] : coming;
}

test('after any actions, with late and disordered answers, the pending cues are the coming deadlines', async () => {
  await assert(
    asyncProperty(anyPlan, anySteps(14), integer(), async (plan, steps, seed) => {
      const phone = await launchPhone({ storage: BUSIEST_REMINDERS });
      const { notifications } = phone;
      const reminders = notifications.pendingTimes('reminder.');
      const random = seededRandom(seed);
      notifications.delayMs = () => random.between(0, 15);

      await phone.start(plan);
      for (const { action, afterMs } of steps) await phone.tap(action, afterMs);
      // Past any alarm that Android has had to delay.
      await phone.wait(6 * SECOND);
      notifications.delayMs = () => 0;
      await phone.wait(100);

      const isChange = ({ request }) =>
        /work|rest|finish/.test(request.identifier) || /^Open/.test(request.content.title);
      const changeTimes = [...notifications.pending.values()].filter(isChange).map(({ at }) => at);
      expect(changeTimes.sort()).toEqual(comingDeadlines(phone.run()));
      expect(notifications.pendingTimes('reminder.')).toEqual(reminders);
      expect(reminders).toHaveLength(14);
      expect(notifications.mostPending).toBeLessThanOrEqual(64);
      expect(notifications.delivered).toEqual([]);
    }),
    { seed: SEED, numRuns: Number(process.env.PROPERTY_RUNS ?? 10) },
  );
});

test('a change within 700 ms of locking is cued, and one just after a glance at the app is not made late', async () => {
  const phone = await launchPhone({ storage: notificationsAlone() });
  await phone.start('tabata');
  await phone.wait(4700);
  await phone.lockFor(19 * SECOND);
  await phone.lockFor(6 * SECOND);
  expect(secondsDelivered(phone)).toEqual([5, 25]);
});

test('a cue that began just before locking is not given again by its notification', async () => {
  const phone = await launchPhone({ storage: notificationsAlone() });
  await phone.start('tabata');
  await phone.wait(25 * SECOND);
  await phone.lockFor(6 * SECOND);
  expect([phone.out.heard.at(-1), secondsDelivered(phone)]).toEqual(['cue_rest', []]);
});

test('the open app plays each cue itself, and silences its notification', async () => {
  const phone = await launchPhone({ storage: notificationsAlone() });
  await phone.start('tabata');
  await phone.wait(4 * MINUTE);
  expect([phone.out.vibrations.length, phone.notifications.delivered]).toEqual([16, []]);
});

test('a relaunch clears the cues of a run that is gone', async () => {
  const phone = await playedLocked('ultra', SECOND);
  phone.disk.entries.delete('kb1.run');
  await phone.relaunch();
  expect(phone.notifications.pending.size).toBe(0);
});

test.each([
  ['throws', { broken: true }],
  ['never answers', { delayMs: () => HOUR }],
  ['is denied', { permission: 'denied' }],
])('a scheduler that %s never stops the timer', async (_, trouble) => {
  const phone = await launchPhone();
  Object.assign(phone.notifications, trouble);
  await phone.start('tabata');
  await phone.lockFor(MINUTE);
  await phone.wait(3 * MINUTE);
  expect(phone.storedSessions()).toMatchObject([{ status: 'completed', activeSec: 230 }]);
});

describe.each([
  ['in memory', async (permission) => createMemoryScheduler(permission)],
  [
    'of the phone',
    async (permission) =>
      (await launchPhone({ permission })).use('shared/services/scheduler/scheduler').scheduler,
  ],
])('the scheduler %s', (_, create) => {
  const when = { at: NOON + HOUR };
  const content = { title: 'Title', channel: { id: 'channel', name: 'Channel' } };
  const notifications = (...ids) => ids.map((id) => ({ id, when, content }));

  test('lets a group cancel its own notifications and no other’s', async () => {
    const scheduler = await create('granted');
    const group = createNotificationGroup(scheduler, 'mine.');
    await createNotificationGroup(scheduler, 'other.').sync(notifications('a'));
    await group.sync(notifications('a', 'b'));
    expect(await scheduler.pendingIds()).toEqual(['other.a', 'mine.a', 'mine.b']);
    await group.sync(notifications('b'));
    expect(await scheduler.pendingIds()).toEqual(['other.a', 'mine.b']);
  });

  test('answers "denied" without permission, and keeps nothing', async () => {
    const scheduler = await create('denied');
    expect([await scheduler.schedule('id', when, content), await scheduler.pendingIds()]).toEqual([
      'denied',
      [],
    ]);
  });
});
