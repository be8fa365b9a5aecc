import { Platform } from 'react-native';
import { CUES } from '@/features/cues/constants/cueTable';
import { vibrationPattern } from '@/features/cues/utils/vibrationPattern';
import { playing as playingOn, slowBeats } from '../support/listening';
import { launchPhone } from '../support/phone';
import { MINUTE, SECOND, timerPlan } from '../support/runs';

const patternOf = (kind) => vibrationPattern(CUES[kind].pulsesMs, Platform.OS);
const changesHeard = ({ out }) => out.heard.filter((sound) => sound !== 'cue_countdown');
const TABATA_KINDS = [...Array.from({ length: 7 }, () => ['work', 'rest']).flat(), 'work', 'finish'];

const playing = (plan, profile) => playingOn(plan, { profile }, slowBeats);

test('each platform gets patterns in its own form, with a different count of pulses for each kind', () => {
  expect(['ios', 'android', 'web'].map((platform) => vibrationPattern(CUES.work.pulsesMs, platform))).toEqual(
    [
      [0, 700],
      [0, 350, 150, 350],
      [350, 150, 350],
    ],
  );
  expect(['rest', 'work', 'notice', 'finish'].map((kind) => CUES[kind].pulsesMs.length)).toEqual([
    1, 2, 3, 4,
  ]);
});

test('a Tabata has one cue at each change, 3-2-1 before it, and leaves the music playing', async () => {
  const phone = await playing('tabata');
  await phone.wait(5 * MINUTE);
  const countdown = ['cue_countdown', 'cue_countdown', 'cue_countdown'];
  expect(phone.out.heard).toEqual(TABATA_KINDS.flatMap((kind) => [...countdown, `cue_${kind}`]));
  expect(phone.out.haptics).toEqual(TABATA_KINDS.flatMap(() => ['light', 'light', 'light', 'heavy']));
  expect(phone.out.vibrations).toEqual(TABATA_KINDS.map(patternOf));
  expect(phone.notifications.delivered).toEqual([]);
  expect(phone.out.musicStopped).toBe(false);
});

test('a screen reader hears the changes and not the seconds', async () => {
  const phone = await playing(timerPlan(20, 10, 2));
  await phone.wait(MINUTE);
  expect(phone.out.announced).toEqual([
    'Get ready. Next: Round 1 of 2',
    'Round 1 of 2. 20 seconds',
    'Rest, 10 seconds. Next: Round 2 of 2',
    'Round 2 of 2. 20 seconds',
    'Workout complete. Timer',
  ]);
});

test.each([
  ['EMOM minutes', 'ultra', 125],
  ['warm-up moves', 'warm-up', 65],
  ['rounds without rest', timerPlan(10, 0, 5), 25],
])('%s vibrate from work to work', async (_, plan, seconds) => {
  const phone = await playing(plan);
  await phone.wait(seconds * SECOND);
  expect(phone.out.vibrations).toEqual(['work', 'work', 'work'].map(patternOf));
});

test('an EMOM minute is spoken in the language of the app', async () => {
  const phone = await playing('ultra', { language: 'tr' });
  await phone.wait(66 * SECOND);
  expect(phone.out.spoken.at(-1)).toEqual({ text: 'Dakika 2. Şınav, 12 tekrar', language: 'tr' });
});

test('an AMRAP is cued at halfway and with one minute left', async () => {
  const phone = await playing('kb-amrap');
  await phone.wait(13 * MINUTE);
  expect(changesHeard(phone)).toEqual(['cue_work', 'cue_notice', 'cue_notice', 'cue_finish']);
  expect(phone.out.spoken.slice(2, 4).map(({ text }) => text)).toEqual(['Halfway', 'One minute left']);
});

test.each(['sound', 'voice', 'haptics'])('%s works alone, over the music', async (only) => {
  const phone = await playing('tabata', { sound: false, voice: false, haptics: false, [only]: true });
  await phone.wait(6 * SECOND);
  const { heard, spoken, haptics, vibrations } = phone.out;
  const given = { sound: heard.length, voice: spoken.length, haptics: haptics.length + vibrations.length };
  expect(Object.keys(given).filter((kind) => given[kind] > 0)).toEqual([only]);
  expect(phone.out.musicStopped).toBe(false);
});

test.each(['expo-audio', 'expo-speech', 'expo-haptics'])(
  'a failure of %s stops neither the timer nor the vibration',
  async (module) => {
    const phone = await launchPhone();
    phone.out.broken = [module];
    await phone.start(timerPlan(20, 10, 2));
    await phone.wait(MINUTE);
    expect(phone.out.vibrations).toHaveLength(4);
    expect(phone.storedSessions()).toMatchObject([{ activeSec: 50 }]);
  },
);

test('a stall in the foreground gives one cue, and a return from the lock none', async () => {
  const phone = await playing('tabata', { liveCues: false });
  jest.setSystemTime(Date.now() + 70 * SECOND);
  await phone.wait(SECOND);
  expect(changesHeard(phone)).toEqual(['cue_work']);
  await phone.lockFor(60 * SECOND);
  expect(changesHeard(phone)).toEqual(['cue_work']);
});

test.each(['pause', 'end'])('nothing is cued after %s, in the foreground or locked', async (action) => {
  const phone = await playing('tabata');
  await phone.tap(action);
  await phone.wait(MINUTE);
  await phone.lockFor(5 * MINUTE);
  expect([phone.out.heard, phone.out.vibrations, phone.notifications.cues()]).toEqual([[], [], []]);
});

test('each rest control answers with a haptic and an announcement', async () => {
  const phone = await playing('starter');
  await phone.tap('finishSet');
  phone.out.haptics.length = 0;
  for (const action of ['extendRest', { type: 'scaleRest', restScale: 1.25 }, 'pause', 'skipRest'])
    await phone.tap(action);
  expect(phone.out.haptics).toEqual(['light', 'light', 'light', 'light']);
  expect(phone.out.announced.slice(-4)).toEqual([
    '74 seconds left',
    'Rests at 1.25 times. 88 seconds left',
    'Paused',
    'Work. Knee push-up, 8 reps',
  ]);
});

test('a scale set in a workout is saved to the profile', async () => {
  const phone = await playing('starter');
  await phone.tap('finishSet');
  await phone.tap({ type: 'scaleRest', restScale: 1.25 });
  await phone.relaunch();
  expect(phone.profile().restScale).toBe(1.25);
});

test('Tabata stays 20/10 with the profile at 2×, and its own scale lasts for the run only', async () => {
  const phone = await playing('tabata', { restScale: 2, level: 'beginner', restBaseSec: 90 });
  await phone.wait(25 * SECOND);
  expect([phone.run().phase, phone.secondsLeft()]).toEqual(['rest', 10]);
  await phone.tap({ type: 'scaleRest', restScale: 1.5 });
  expect([phone.secondsLeft(), phone.profile().restScale]).toEqual([14, 2]);
});
