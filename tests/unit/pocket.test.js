// Whole runs behind a locked screen, with the heartbeat and the service.
import { Platform } from 'react-native';
import {
  changesHeard,
  deadlinesOf,
  expectAsleep,
  expectNothingLeft,
  lines,
  playing,
  pocketed,
  slowBeats,
} from '../support/listening';
import { launchPhone } from '../support/phone';
import { MINUTE, NOON, SECOND, timerPlan } from '../support/runs';

const isAndroid = Platform.OS === 'android';

const buttonsShown = (phone) => phone.lockScreen().map(({ buttons }) => buttons.map(({ title }) => title));
const buzzesOf = ({ out, notifications }) =>
  isAndroid ? out.vibrations : notifications.delivered.filter(({ vibrates }) => vibrates);

describe('live cues', () => {
  test.each([
    ['Tabata', 'tabata', 16, 100],
    ['ULTRA', 'ultra', 46, 450],
    ['6/4 × 30, which has more changes than can be scheduled,', timerPlan(6, 4, 30), 60, 100],
  ])('%s has each cue once, within a heartbeat of its deadline', async (_, plan, changes, beatMs) => {
    const phone = await pocketed(plan, {}, ({ out }) => (out.audio.beatMs = beatMs));
    const deadlines = deadlinesOf(phone.run());
    await phone.wait(deadlines.at(-1) - Date.now() - SECOND);
    expect(phone.lockScreen()).toHaveLength(1);
    await phone.wait(10 * SECOND);

    const lateness = changesHeard(phone).map(({ at }, index) => at - deadlines[index]);
    expect(lateness).toHaveLength(changes);
    expect(lateness.filter((ms) => ms < 0 || ms > beatMs)).toEqual([]);
    expect([phone.out.heard.length, phone.out.spoken.length]).toEqual([4 * changes, changes + 1]);
    expect(buzzesOf(phone)).toHaveLength(changes);
    expect([phone.notifications.cues(), phone.out.musicStopped, phone.problems()]).toEqual([[], false, []]);
    expect(phone.storedSessions()).toMatchObject([{ status: 'completed' }]);
    expectNothingLeft(phone);
  });

  test('ULTRA speaks its minutes, also with notifications denied', async () => {
    const phone = await pocketed('ultra', { permission: 'denied' });
    await phone.wait(3 * MINUTE);
    expect(lines(phone).flatMap((text) => /^Minute (\d+)/.exec(text)?.[1] ?? [])).toEqual(['1', '2', '3']);
  });

  if (isAndroid) {
    test.each(['startCall', 'unplugHeadphones'])('go on through %s', async (event) => {
      const phone = await pocketed('tabata');
      await phone.step(phone.out.audio[event]);
      await phone.wait(30 * SECOND);
      expect([changesHeard(phone).length, phone.notifications.cues()]).toEqual([2, []]);
    });

    test('a service that stops just before a change does not have its notification moved 5 s ahead', async () => {
      const phone = await pocketed('tabata');
      await phone.wait(24 * SECOND);
      await phone.step(phone.service.destroy);
      await phone.wait(7 * SECOND);
      expect(phone.notifications.cues().map(({ at }) => at - NOON)).toEqual([26_000]);
    });
  } else {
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

    test('the watchdog plays a loop that a call has left paused', async () => {
      const phone = await launchPhone();
      await phone.start('tabata');
      await phone.step(phone.out.audio.startCall);
      phone.out.audio.endCall({ resumes: false });
      await phone.wait(2 * SECOND);
      expect(phone.out.audio.isLooping()).toBe(true);
    });
  }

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
    const open = await playing(id, { profile: { liveCues: false } });
    await open.wait(537);
    await train(open, (title, afterMs) => open.tap(ACTIONS[title], afterMs));
    const [expected] = open.storedSessions();

    const locked = await pocketed(id, {}, slowBeats);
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

  test('in Get ready give more time, and skip it', async () => {
    const phone = await pocketed('tabata');
    expect(buttonsShown(phone)).toEqual([['Skip', '+15 s', 'Pause']]);
    await phone.pressLocked('+15 s');
    await phone.pressLocked('Skip', 10 * SECOND);
    await phone.wait(SECOND);
    expect(lines(phone).slice(1)).toEqual(['19 seconds left', 'Round 1 of 8. 20 seconds']);
    expect(phone.notifications.cues()).toEqual([]);
  });

  test('take a quick second +15 s, and no quick second Skip', async () => {
    const phone = await pocketed('starter');
    await phone.pressLocked('Done');
    for (const afterMs of [SECOND, 200]) await phone.pressLocked('+15 s', afterMs);
    expect(phone.secondsLeft()).toBe(89);
    const [skip] = phone.lockScreen()[0].buttons;
    for (const afterMs of [SECOND, 200]) await phone.wait(afterMs).then(skip.press);
    await phone.wait(SECOND);
    expect([lines(phone).at(-1), buttonsShown(phone)]).toEqual(['Work. Knee push-up, 8 reps', [['Done']]]);
  });

  test('that are refused vibrate, and say what is running', async () => {
    const phone = await pocketed('starter');
    const [firstDone] = phone.lockScreen()[0].buttons;
    for (const title of ['Done', 'Skip']) await phone.pressLocked(title);
    const buzzes = buzzesOf(phone).length;
    await phone.wait(2 * SECOND).then(firstDone.press);
    expect([lines(phone).at(-1), buzzesOf(phone).length]).toEqual([
      'Nothing changed. Knee push-up, 8 reps',
      buzzes + 1,
    ]);
  });

  test('say so too when a set has only just opened', async () => {
    const phone = await pocketed('starter');
    await phone.pressLocked('Done');
    await phone.pressLocked('Done', MINUTE + 800);
    expect([phone.run().sets.length, lines(phone).at(-1)]).toEqual([
      1,
      'Nothing changed. Knee push-up, 8 reps',
    ]);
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
    const phone = await pocketed('starter', {}, slowBeats);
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
