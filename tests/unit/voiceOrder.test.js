// When words are said, and when they and the rest of a cue are held back. @android
import { CUES } from '@/features/cues/constants/cueTable';
import { carryPlan, lines, playing, pocketed, soundMs, timeline } from '../support/listening';
import { MINUTE, NOON, ownPlan, SECOND, timerPlan } from '../support/runs';

const NOTIFICATIONS_ALONE = { profile: { liveCues: false } };

test.each([
  ['open', playing, {}],
  ['open with no heartbeat', playing, NOTIFICATIONS_ALONE],
  ['locked', pocketed, {}],
])('the voice begins as the sound ends, %s', async (_, start, options) => {
  const phone = await start(timerPlan(20, 10, 2), options);
  await phone.wait(MINUTE);
  const soundEnds = timeline(phone, 'heard')
    .filter(([, sound]) => sound !== 'cue_countdown')
    .map(([at, sound]) => at + soundMs(sound.replace('cue_', '')));
  expect(soundEnds).toHaveLength(4);
  expect(timeline(phone, 'spoken').map(([at]) => at)).toEqual([0, ...soundEnds]);
});

test('with sound off the voice begins at once, the first words too', async () => {
  const phone = await playing(timerPlan(20, 10, 1), { profile: { sound: false } });
  await phone.wait(30 * SECOND);
  expect(timeline(phone, 'spoken').map(([at]) => at)).toEqual([0, 5_000, 25_000]);
});

test.each([
  ['skipRest', ['Work. Knee push-up, 8 reps']],
  ['pause', []],
  ['end', []],
])('words that still wait for their sound are dropped on %s', async (action, after) => {
  const phone = await playing('starter');
  await phone.tap('finishSet');
  await phone.tap(action, 500);
  await phone.wait(5 * SECOND);
  expect(lines(phone).slice(1)).toEqual(after);
});

test('a new cue stops the old words as its sound begins', async () => {
  const phone = await playing('starter');
  await phone.tap('finishSet');
  expect(timeline(phone, 'hushed').map(([at]) => at)).toEqual([1_000]);
});

test('each press on the lock screen is answered aloud, in place of the words before', async () => {
  const phone = await pocketed('starter');
  for (const title of ['Done', '+15 s', 'Pause']) await phone.pressLocked(title);
  expect(lines(phone).slice(-2)).toEqual(['74 seconds left', 'Paused']);
  expect(phone.out.mostQueuedSpeech).toBe(1);
});

test('a fault of the speech engine is logged', async () => {
  const phone = await playing('tabata', {}, ({ out }) => (out.speechFails = true));
  expect(phone.problems()).toMatchObject([{ source: 'voice', detail: expect.stringMatching(/\w/) }]);
});

describe.each([
  ['open', (plan) => playing(plan, NOTIFICATIONS_ALONE), 0],
  ['locked', pocketed, 37],
])('a call between two seconds is on time, %s:', (_, start, lateMs) => {
  const hold = { exerciseId: 'overhead-carry', timeSec: 25 };
  test.each([
    ['Switch sides', 17_500, 'switch', carryPlan(25, 0, 1)],
    [
      'Switch sides',
      17_500,
      'switch',
      ownPlan({ type: 'emom', intervalSec: 60, intervals: 1, steps: [hold] }),
    ],
    ['Halfway', 65_500, 'notice', timerPlan(121, 0, 1)],
  ])('%s at %i ms (%#)', async (words, at, kind, plan) => {
    const phone = await start(plan);
    await phone.wait(70 * SECOND);
    expect(timeline(phone, 'spoken').filter(([, text]) => text === words)).toEqual([
      [at + lateMs + soundMs(kind), words],
    ]);
    expect(phone.notifications.cues()).toEqual([]);
  });
});

describe.each([
  ['End', (phone) => phone.control('dispatch', { type: 'end' })],
  ['Discard', (phone) => phone.control('discardRun')],
])('after %s', (_, end) => {
  test('a sound that has begun stops', async () => {
    const phone = await playing('tabata');
    await phone.wait(5_100);
    expect(phone.out.audio.sounding()).toEqual(['cue_work']);
    await end(phone);
    expect(phone.out.audio.sounding()).toEqual([]);
  });

  test('a cue that fell due with the tap is not given', async () => {
    const phone = await playing('tabata');
    jest.setSystemTime(NOON + 5_000);
    await end(phone);
    await phone.wait(10 * SECOND);
    expect([phone.out.heard, phone.out.vibrations, lines(phone).slice(1)]).toEqual([[], [], []]);
  });

  test('the notification of a sound that has just failed does not come', async () => {
    const phone = await playing('tabata', {}, ({ out }) => (out.audio.failsOnPlay = Boolean));
    await phone.wait(5_500);
    await end(phone);
    await phone.lockFor(10 * SECOND);
    expect(phone.notifications.cues()).toEqual([]);
  });

  test('a notification that is cancelled too late is silenced', async () => {
    const phone = await playing('tabata', NOTIFICATIONS_ALONE);
    await phone.wait(4_950);
    phone.notifications.delayMs = () => 100;
    await end(phone);
    await phone.wait(10 * SECOND);
    expect(phone.notifications.cues()).toEqual([]);
  });
});

test('a control’s light tap does not replace the pattern that the control began', async () => {
  const phone = await playing('tabata');
  await phone.tap('end');
  const { feelTap, playCueKind } = phone.use('features/cues/services/cuePlayback');
  await phone.step(() => [playCueKind('rest'), feelTap()]);
  await phone.wait(CUES.rest.pulsesMs[0]);
  await phone.step(feelTap);
  expect(timeline(phone, 'haptics')).toEqual([
    [1_000, 'heavy'],
    [1_900, 'light'],
  ]);
});
