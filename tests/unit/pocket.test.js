// Whole runs behind a locked screen, with the heartbeat and the service.
import { array, assert, asyncProperty, boolean, constantFrom, integer, oneof, record } from 'fast-check';
import { Platform } from 'react-native';
import { advance, TICK } from '@/features/engine';
import { SEED } from '../support/arbitraries';
import { storageOf } from '../support/history';
import { launchPhone } from '../support/phone';
import { MINUTE, NOON, SECOND, timerPlan } from '../support/runs';

const BEAT_MS = 100;
const isAndroid = Platform.OS === 'android';

async function pocketed(plan, { profile, ...options } = {}, prepare) {
  const phone = await launchPhone({ storage: storageOf({ profile }), ...options });
  prepare?.(phone);
  await phone.start(plan);
  await phone.wait(537);
  // Puts the beats out of step with the deadlines.
  await phone.step(phone.out.audio.unplugHeadphones);
  await phone.lock();
  return phone;
}

const changesHeard = ({ out }) =>
  out.log.filter(({ kind, value }) => kind === 'heard' && value !== 'cue_countdown');
const buttonsShown = (phone) => phone.lockScreen().map(({ buttons }) => buttons.map(({ title }) => title));

function deadlinesOf(startRun) {
  const deadlines = [];
  for (let run = startRun; run.phase !== 'done'; run = advance(run, TICK, run.phaseEndsAt))
    deadlines.push(run.phaseEndsAt);
  return deadlines;
}

function expectAsleep({ out, service }) {
  expect([out.audio.isLooping(), service.running, service.unfinishedTasks]).toEqual([false, false, 0]);
}

function expectNothingLeft(phone) {
  expectAsleep(phone);
  expect([phone.notifications.pending.size, phone.lockScreen().length]).toEqual([0, 0]);
}

describe('live cues', () => {
  test.each([
    ['Tabata', 'tabata', 16],
    ['ULTRA', 'ultra', 46],
    ['30/15 × 99', timerPlan(30, 15, 99), 198],
  ])('%s has each cue once, within a heartbeat of its deadline', async (_, plan, changes) => {
    const phone = await pocketed(plan);
    const deadlines = deadlinesOf(phone.run());
    await phone.wait(deadlines.at(-1) - Date.now() - SECOND);
    expect(phone.lockScreen()).toHaveLength(1);
    await phone.wait(10 * SECOND);

    const lateness = changesHeard(phone).map(({ at }, index) => at - deadlines[index]);
    expect(lateness).toHaveLength(changes);
    expect(lateness.filter((ms) => ms < 0 || ms > BEAT_MS)).toEqual([]);
    expect([phone.out.heard.length, phone.out.spoken.length]).toEqual([4 * changes, changes + 1]);
    const buzzes = isAndroid
      ? phone.out.vibrations
      : phone.notifications.delivered.filter(({ vibrates }) => vibrates);
    expect(buzzes).toHaveLength(changes);
    expect([phone.notifications.cues(), phone.out.musicStopped, phone.problems()]).toEqual([[], false, []]);
    expect(phone.storedSessions()).toMatchObject([{ status: 'completed' }]);
    expectNothingLeft(phone);
  });

  test('ULTRA speaks all 45 minutes, also with notifications denied', async () => {
    const phone = await pocketed('ultra', { permission: 'denied' });
    await phone.wait(46 * MINUTE);
    const minutes = phone.out.spoken.flatMap(({ text }) => /^Minute (\d+)/.exec(text)?.[1] ?? []);
    expect(minutes).toEqual(Array.from({ length: 45 }, (_, index) => String(index + 1)));
  });

  test('a call hands the cues to the notifications, and the app takes them back and clears them away', async () => {
    const phone = await pocketed('tabata');
    await phone.wait(10 * SECOND);
    await phone.step(phone.out.audio.startCall);
    await phone.wait(30 * SECOND);
    await phone.step(phone.out.audio.endCall);
    await phone.wait(20 * SECOND);
    expect(phone.notifications.cues().map(({ at }) => at - NOON)).toEqual([25_000, 35_000]);
    expect(changesHeard(phone).map(({ at }) => Math.floor((at - NOON) / SECOND))).toEqual([5, 55]);
    expect(phone.lockScreen()).toHaveLength(1);
  });

  test('a call just before a change does not have Android move its notification 5 s ahead', async () => {
    const phone = await pocketed('tabata');
    await phone.wait(24 * SECOND);
    await phone.step(phone.out.audio.startCall);
    await phone.wait(7 * SECOND);
    expect(phone.notifications.cues().map(({ at }) => at - NOON)).toEqual([isAndroid ? 26_000 : 25_000]);
  });

  test('the watchdog plays a loop that a call has left paused', async () => {
    const phone = await launchPhone();
    await phone.start('tabata');
    await phone.step(phone.out.audio.startCall);
    phone.out.audio.endCall({ resumes: false });
    await phone.wait(2 * SECOND);
    expect(phone.out.audio.isLooping()).toBe(true);
  });

  test('after a kill the notifications take over, one second behind', async () => {
    const phone = await pocketed('tabata');
    phone.kill();
    await phone.wait(30 * SECOND);
    expect(phone.notifications.cues().map(({ at }) => at - NOON)).toEqual([6_000, 26_000]);
  });

  test.each([
    ['audio that fails', ({ out }) => out.broken.push('expo-audio')],
    ...(isAndroid ? [['a service that cannot start', ({ service }) => (service.refuses = true)]] : []),
  ])('%s leaves every cue to a notification, and the timer alone', async (_, breakIt) => {
    const phone = await pocketed('tabata', {}, breakIt);
    await phone.wait(4 * MINUTE);
    await phone.unlock();
    expect(phone.notifications.cues()).toHaveLength(16);
    expect(phone.storedSessions()).toMatchObject([{ status: 'completed', activeSec: 230 }]);
    expectNothingLeft(phone);
  });

  test('a beep that locking cuts off is not played on unlocking', async () => {
    const phone = await launchPhone();
    await phone.start('tabata');
    await phone.wait(5100);
    await phone.lockFor(5 * SECOND);
    expect(changesHeard(phone)).toHaveLength(1);
  });
});

describe('lock-screen buttons', () => {
  async function fullBody(phone, press) {
    while (phone.run()) {
      if (phone.run().phase === 'rest') {
        for (const button of ['+15 s', 'Pause', 'Resume', 'Skip']) await press(button, 3 * SECOND);
      } else if (phone.run().phaseEndsAt) await phone.wait(41 * SECOND);
      else await press('Done', 20 * SECOND);
    }
  }

  async function kbAmrap(phone, press) {
    for (let round = 0; round < 7; round += 1) await press('+1 round', 95 * SECOND);
    await phone.wait(MINUTE);
  }

  const ACTIONS = {
    Done: 'finishSet',
    Skip: 'skipRest',
    '+15 s': 'extendRest',
    Pause: 'pause',
    Resume: 'resume',
    '+1 round': 'countRound',
  };

  test.each([
    ['full-body', fullBody, 164],
    ['kb-amrap', kbAmrap, 168],
  ])('finish %s with the session that the same taps on screen give', async (id, train, totalReps) => {
    const open = await launchPhone();
    await open.start(id);
    await open.wait(537);
    await train(open, (title, afterMs) => open.tap(ACTIONS[title], afterMs));
    const [expected] = open.storedSessions();

    const locked = await pocketed(id);
    await train(locked, locked.pressLocked);
    await locked.wait(10 * SECOND);
    expect(locked.storedSessions()).toEqual([
      { ...expected, id: expect.any(String), status: 'completed', totalReps },
    ]);
    expectNothingLeft(locked);
  });

  test('are those of the phase, on one notification', async () => {
    const phone = await pocketed('starter');
    const shown = [buttonsShown(phone)];
    for (const title of ['Done', 'Pause', 'Resume', 'Skip', 'Done', 'Skip']) {
      await phone.pressLocked(title);
      shown.push(buttonsShown(phone));
    }
    const rest = ['Skip', '+15 s', 'Pause'];
    expect(shown).toEqual(
      [['Done'], rest, ['Resume'], rest, ['Done'], rest, ['Pause']].map((buttons) => [buttons]),
    );
    expect(phone.lockScreen()).toMatchObject([{ title: 'Work', body: 'Jumping jacks, 45 seconds' }]);
  });

  test('from an earlier phase or an earlier run do nothing', async () => {
    const phone = await pocketed('starter');
    const [firstDone] = phone.lockScreen()[0].buttons;
    await phone.pressLocked('Done');
    const firstRest = phone.lockScreen()[0].buttons;
    for (const title of ['Skip', 'Done']) await phone.pressLocked(title);
    const before = phone.run();
    for (const button of firstRest) await phone.wait(2 * SECOND).then(button.press);
    expect([phone.run(), phone.lockScreen().length]).toEqual([before, 1]);

    await phone.unlock();
    await phone.tap('end');
    await phone.start('starter');
    await phone.wait(2 * SECOND).then(firstDone.press);
    expect(phone.run().sets).toEqual([]);
  });

  test('on a scheduled cue open the killed app, and act', async () => {
    const phone = await pocketed('starter');
    await phone.pressLocked('Done');
    phone.kill();
    await phone.pressLocked('Done', 80 * SECOND);
    expect([phone.app.state, phone.run().sets.length]).toEqual(['active', 2]);
  });

  if (!isAndroid) {
    test('are posted once a change, on the notification that vibrates for it', async () => {
      const phone = await pocketed(timerPlan(20, 10, 2));
      await phone.wait(MINUTE);
      expect(phone.notifications.delivered.map(({ title, vibrates }) => [title, vibrates])).toEqual([
        ['Get ready', false],
        ...['Work · Round 1 of 2', 'Rest, 10 seconds', 'Work · Round 2 of 2', 'Workout complete'].map(
          (title) => [title, true],
        ),
      ]);
    });
  }

  if (isAndroid) {
    test('are posted again once notifications are allowed, since Android dropped them before', async () => {
      const phone = await launchPhone({ permission: 'undetermined' });
      await phone.start('starter');
      const { posts } = phone.service;
      await phone.step(phone.use('shared/services/scheduler/permission').requestNotificationPermission);
      expect(phone.service.posts).toBe(posts + 1);
    });

    test('can start the app with no screen, and wait for the stored run', async () => {
      const phone = await pocketed('starter');
      const [done] = phone.lockScreen()[0].buttons;
      await phone.wait(20 * SECOND);
      phone.kill();
      await done.press();
      expect([phone.app.state, JSON.parse(phone.disk.entries.get('kb1.run')).phase]).toEqual([
        'background',
        'rest',
      ]);
      expect(phone.notifications.pendingTimes('cue.').at(-1)).toBe(Date.now() + MINUTE);
    });

    test('sit under a silent, public countdown that is posted on changes only', async () => {
      const phone = await pocketed('ultra');
      await phone.wait(10 * SECOND);
      const { posts } = phone.service;
      await phone.wait(50 * SECOND);
      expect(phone.service.posts).toBe(posts);
      const [card] = phone.lockScreen();
      expect(card).toMatchObject({
        title: 'Work · Minute 1',
        body: 'Swing, 15 reps',
        timestamp: NOON + 65 * SECOND,
        chronometerDirection: 'down',
        autoCancel: false,
        visibility: 1,
      });
      expect([card.channel.sound, card.channel.vibration, phone.out.vibrations]).toEqual([
        undefined,
        false,
        [[0, 350, 150, 350]],
      ]);
    });

    test('show a name as text, though the library reads HTML', async () => {
      const phone = await pocketed({ ...timerPlan(5, 0, 1), name: '<b>R&D</b>' });
      await phone.wait(11 * SECOND);
      expect(phone.lockScreen()[0].body).toBe('&lt;b&gt;R&amp;D&lt;/b&gt;');
    });
  }
});

describe('the heartbeat and the service', () => {
  test.each([
    ['End', (phone) => phone.tap('end')],
    ['a reset', (phone) => phone.step(phone.use('features/appData/services/appData').resetAppData)],
  ])('start with a run, and stop on %s', async (_, stop) => {
    const phone = await launchPhone();
    expectAsleep(phone);
    await phone.start('tabata');
    expect([phone.out.audio.isLooping(), phone.service.running]).toEqual([true, isAndroid]);
    await stop(phone);
    expectNothingLeft(phone);
  });

  test.each([
    ['paused', ['Done', 'Pause'], 'Resume'],
    ['waiting', ['Done', 'Skip'], 'Done'],
  ])('stop after 30 minutes %s, and the button then opens the app', async (_, presses, button) => {
    const phone = await pocketed('starter');
    for (const title of presses) await phone.pressLocked(title);
    await phone.wait(30 * MINUTE - SECOND);
    expect(phone.out.audio.isLooping()).toBe(true);
    await phone.wait(2 * SECOND);
    expectAsleep(phone);
    await phone.pressLocked(button);
    expect([phone.app.state, phone.run().phase, phone.out.audio.isLooping()]).toEqual([
      'active',
      'rest',
      true,
    ]);
  });

  test.each([
    ['switched off in You', { liveCues: false }],
    ...(isAndroid ? [] : [['on iOS with nothing to hear', { sound: false, voice: false }]]),
  ])('never start when %s', async (_, profile) => {
    const phone = await pocketed('tabata', { profile });
    expectAsleep(phone);
    await phone.wait(30 * SECOND);
    expect(phone.notifications.delivered.map(({ at }) => at - NOON)).toEqual([5_000, 25_000]);
  });
});

test('whenever the phone is locked, covered, interrupted, denied or killed, each change is cued once', async () => {
  const anyEvent = record({
    // Mostly close to a change, where the hand-over is decided.
    afterChangeMs: oneof(
      integer({ min: -900, max: 1300 }),
      integer({ min: -900, max: 1300 }),
      integer({ min: -6000, max: 0 }),
    ),
    sameChange: boolean(),
    what: constantFrom(
      'lock',
      'lock',
      'unlock',
      'unlock',
      'cover',
      'call',
      'hangUp',
      'unplug',
      'kill',
      'permission',
    ),
  });

  await assert(
    asyncProperty(
      array(anyEvent, { maxLength: 20, size: 'max' }),
      constantFrom(true, true, false),
      async (events, liveCues) => {
        const phone = await launchPhone({ storage: storageOf({ profile: { liveCues } }) });
        const { app, notifications, out } = phone;
        await phone.start(timerPlan(12, 8, 12));
        const deadlines = deadlinesOf(phone.run());
        const deniedSpells = [];
        const open = () => (app.state === 'dead' ? phone.launch() : phone.unlock());
        const moves = {
          lock: () => app.isVisible() && phone.lock(),
          unlock: open,
          cover: () => !isAndroid && app.state === 'active' && phone.cover(),
          call: () => phone.step(out.audio.startCall),
          hangUp: () => phone.step(() => out.audio.endCall({ resumes: Date.now() % 2 === 0 })),
          unplug: () => phone.step(out.audio.unplugHeadphones),
          kill: phone.kill,
          async permission() {
            const denied = notifications.permission === 'granted';
            notifications.permission = denied ? 'denied' : 'granted';
            if (denied) return deniedSpells.push({ from: Date.now(), to: Infinity });
            // It is allowed again in the system's settings, from which the trainee comes back.
            deniedSpells.at(-1).to = Date.now();
            await moves.lock();
            return open();
          },
        };

        let change = 1;
        for (const { afterChangeMs, sameChange, what } of events) {
          change += sameChange ? 0 : 1;
          await phone.wait(Math.max(0, deadlines[change] + afterChangeMs - Date.now()));
          await moves[what]();
        }
        await phone.wait(deadlines.at(-1) + 7 * SECOND - Date.now());

        const given = [...changesHeard(phone), ...notifications.cues()].map(({ at }) => at);
        const faults = deadlines.flatMap((deadline) => {
          const times = given.filter((at) => at >= deadline && at < deadline + 7 * SECOND).length;
          const mayMiss = deniedSpells.some(
            ({ from, to }) => deadline + 6 * SECOND >= from && deadline <= to,
          );
          return times === 1 || (times === 0 && mayMiss)
            ? []
            : [{ second: (deadline - NOON) / SECOND, times }];
        });
        expect(faults).toEqual([]);

        await moves.lock();
        await open();
        await phone.tap({ type: 'answerDoubt', counts: true }, 0);
        await phone.wait(10 * SECOND);
        expect(phone.storedSessions()).toMatchObject([{ activeSec: 232 }]);
        expectNothingLeft(phone);
      },
    ),
    { seed: SEED, numRuns: Number(process.env.PROPERTY_RUNS ?? 40) },
  );
});
