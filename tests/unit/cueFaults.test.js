// Players that fail, and a service that the system stops.
import { statSync } from 'node:fs';
import { Platform } from 'react-native';
import { lengthMsOf } from '../support/doubles/playlistDouble';
import { changesHeard, expectAsleep, lines, playing, pocketed } from '../support/listening';
import { MINUTE, NOON, SECOND } from '../support/runs';

const secondsOf = (entries) => entries.map(({ at }) => Math.floor((at - NOON) / SECOND));
const given = (phone) => ({
  live: secondsOf(changesHeard(phone)),
  notified: secondsOf(phone.notifications.cues()),
});

function failOnce({ out }, sound) {
  const left = new Set([sound]);
  out.audio.failsOnPlay = (name) => left.delete(name);
}

test.each([
  ['open', playing],
  ['locked', pocketed],
])('a beep that fails is left to its notification, and the next is played, %s', async (_, start) => {
  const phone = await start('tabata');
  const playlists = phone.out.audio.playlistCount();
  failOnce(phone, 'cue_work');
  await phone.wait(40 * SECOND);
  expect(given(phone)).toEqual({ live: [25, 35], notified: [6] });
  expect(lines(phone)).toContain('Round 1 of 8. 20 seconds');
  expect(phone.problems()).toMatchObject([{ source: 'sound' }]);
  expect(phone.out.audio.playlistCount()).toBe(playlists);
});

test('after every player has failed at once, all are built again', async () => {
  const phone = await playing('tabata');
  await phone.wait(10 * SECOND);
  phone.out.audio.failPlayers();
  await phone.wait(3 * SECOND);
  await phone.lock();
  await phone.wait(30 * SECOND);
  expect(given(phone)).toEqual({ live: [5, 25, 35], notified: [] });
});

test('a loop that always fails is tried a few times a second at most', async () => {
  let plays = 0;
  const phone = await playing('tabata', {}, ({ out }) => {
    out.audio.failsOnPlay = (name) => name === null && (plays += 1);
  });
  await phone.wait(10 * SECOND);
  expect(plays).toBeGreaterThan(5);
  expect(plays).toBeLessThan(40);
  await phone.lock();
  await phone.wait(20 * SECOND);
  expect(given(phone)).toEqual({ live: [5], notified: [25] });
});

if (Platform.OS === 'ios') {
  test('the loop, which has a gap at each end, is long, small, and no notification’s sound', async () => {
    const file = (await playing('tabata')).out.audio.loopFile();
    expect(lengthMsOf(file)).toBeGreaterThanOrEqual(MINUTE);
    expect(statSync(file).size).toBeLessThan(64_000);
    expect(file).not.toContain('assets/sounds');
  });

  test('a play that iOS ignores is repeated after 300 ms, before the app is suspended', async () => {
    const phone = await pocketed('tabata');
    await phone.wait(10 * SECOND);
    phone.out.audio.ignoredLoopPlays = 1;
    await phone.step(phone.out.audio.unplugHeadphones);
    await phone.wait(299);
    expect(phone.out.audio.isLooping()).toBe(false);
    await phone.wait(1);
    expect(phone.out.audio.isLooping()).toBe(true);
  });

  test('the loop that a call has paused is kept, so that iOS can resume it', async () => {
    const phone = await playing('tabata');
    await phone.wait(7 * SECOND);
    await phone.step(phone.out.audio.startCall);
    await phone.wait(5 * SECOND);
    await phone.lock();
    await phone.wait(5 * SECOND);
    await phone.step(phone.out.audio.endCall);
    await phone.wait(10 * SECOND);
    expect(given(phone)).toEqual({ live: [5, 25], notified: [] });
  });
}

if (Platform.OS === 'android') {
  test('a loop that fails while locked is built again', async () => {
    const phone = await pocketed('tabata');
    phone.out.audio.failPlayers((name) => name === null);
    await phone.wait(30 * SECOND);
    expect(given(phone)).toEqual({ live: [5, 25], notified: [] });
  });

  test.each([
    ['destroy', [25, 35]],
    ['demote', [26, 35]],
  ])(
    'notifications take over from a service that the system would %s, until it is opened',
    async (how, at) => {
      const phone = await pocketed('tabata');
      await phone.wait(10 * SECOND);
      await phone.step(phone.service[how]);
      await phone.wait(30 * SECOND);
      expectAsleep(phone);
      await phone.unlock();
      await phone.lock();
      await phone.wait(20 * SECOND);
      expect(given(phone)).toEqual({ live: [5, 55], notified: at });
      expect([phone.service.running, phone.service.unfinishedTasks]).toEqual([true, 1]);
    },
  );

  test('opening the app brings back a service that was sent to the background unnoticed', async () => {
    const phone = await pocketed('starter');
    phone.service.demote();
    await phone.unlock();
    expect(phone.service.running).toBe(true);
  });

  test('a call that changes no card also finds out that the service is gone', async () => {
    const phone = await pocketed('starter');
    await phone.pressLocked('Done', 463);
    phone.service.demote();
    await phone.wait(MINUTE + 2 * SECOND);
    expect(given(phone).notified).toEqual([52, 61]);
  });

  test('a card that the trainee has blocked is not taken for a stopped service', async () => {
    const phone = await pocketed('tabata', {}, ({ service }) => (service.channelBlocked = true));
    await phone.wait(30 * SECOND);
    expect(given(phone)).toEqual({ live: [5, 25], notified: [] });
  });
}
