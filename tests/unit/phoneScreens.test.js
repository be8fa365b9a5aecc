// The real screens under each phone's preset, for what the web build cannot show.
import { Platform } from 'react-native';
import { CUES } from '@/features/cues/constants/cueTable';
import { en } from '@/shared/copy/en';
import { FORMAT_MARKER, KEY } from '@/storage/keyRegistry';
import { phoneScreens } from '../support/phoneScreens';
import { HOUR, MINUTE, SECOND, timerPlan } from '../support/runs';

const PNG_SIGNATURE = '89504e470d0a1a0a';

const openScreens = phoneScreens();

let phone;

async function open(options) {
  phone = await openScreens(options);
}

const screen = () => phone.screen();
const press = (...targets) => phone.press(...targets);

test('a first launch leads through a workout to History, with the screen awake only in the player', async () => {
  await open({ storage: {} });
  await press('onboarding-skip', 'tab-train', 'workout-starter', 'start');
  expect(phone.out.awake).toBe(1);
  while (phone.run()) {
    if (screen().queryByTestId('rest-skip')) await press('rest-skip');
    else if (screen().queryByTestId('set-done')) await press('set-done');
    else await phone.wait(15 * SECOND);
  }
  expect(phone.out.awake).toBe(0);
  expect(screen().getByTestId('results-reps')).toHaveTextContent('90');
  await press('results-done');
  expect(screen().getByTestId('home-ring')).toHaveTextContent('1/3');
  await press('tab-history');
  expect(screen().getByTestId('history-row')).toHaveTextContent(/STARTER/);
});

test('every page opens', async () => {
  await open();
  await press('tab-train', 'workout-pushups-1000', '=Push-up');
  expect(screen().getByLabelText('Figure showing: Push-up')).toBeOnTheScreen();
  await press('tab-train', 'workout-kb-amrap', 'tab-timer', 'tab-you', '=Form guide', 'tab-you', '=Privacy');
  expect(screen().getByText(/never uses the network/)).toBeOnTheScreen();
});

test('a relaunch, as from a tapped cue, goes straight into the player, and Back asks before ending', async () => {
  await open();
  await phone.start('tabata');
  await phone.relaunch(40 * SECOND);
  expect(screen().getByTestId('player-count')).toHaveTextContent('2/8');

  const [modal] = screen().UNSAFE_root.findAll(
    ({ props }) => props.route?.name === 'Run' && props.navigation,
  );
  await phone.step(() => modal.props.navigation.goBack());
  expect(screen().getByText('End this workout?')).toBeOnTheScreen();
  await press('cancel');
  expect(screen().getByTestId('player-phase')).toHaveTextContent('Work');
});

test('"Did you finish?" is drawn inside the player, with no second modal for iOS to drop', async () => {
  await open();
  await phone.start('tabata');
  await phone.relaunch(2 * HOUR);
  expect(screen().UNSAFE_queryAllByType(require('react-native').Modal)).toHaveLength(0);
  await phone.pressBack();
  await press('=Yes, I finished');
  expect(phone.find('results-duration')).toHaveTextContent('3:50');
});

if (Platform.OS === 'android') {
  test('Back goes to the previous step of setup, and closes a dialog', async () => {
    await open({ storage: {} });
    await press('=Next', '=Next');
    await phone.pressBack();
    expect(phone.shows('=What is your level?')).toBe(true);
    await press('onboarding-skip', 'tab-you', '=Reset app data');
    await phone.pressBack();
    expect([phone.shows('confirm'), phone.shows('=Reset app data')]).toEqual([false, true]);
  });
}

test('End offers Discard only while nothing is logged, and that leaves no session', async () => {
  await open();
  await phone.start('starter');
  await press('end', '=Discard');
  expect([phone.shows('home-ring'), [...phone.disk.entries.keys()]]).toEqual([
    true,
    [KEY.profile, FORMAT_MARKER.key],
  ]);
  await phone.start('starter');
  await press('set-done', 'end');
  expect(phone.shows('=Discard')).toBe(false);
});

test('Discard keeps a set that the clock logged behind the End dialog, before a tick has shown it', async () => {
  await open();
  await phone.start('tabata');
  await press('end');
  await phone.wait(SECOND);
  jest.setSystemTime(Date.now() + 24 * SECOND);
  await phone.fire('=Discard', 'press');
  await press('tab-history');
  expect(phone.find('history-row')).toHaveTextContent(/Tabata.*Unfinished/i);
});

test('a kettlebell AMRAP is saved with its bell’s weight', async () => {
  await open();
  await press('tab-train', 'workout-kb-amrap', 'start');
  await phone.moveClock(13 * MINUTE);
  await press('results-done', 'tab-history', 'history-row');
  expect(phone.screenText()).toContain('Kettlebell, 12 kg');
});

test('a tick redraws the clock and not the controls', async () => {
  await open();
  await phone.start('starter');
  await press('set-done');
  const [clock, skip] = ['player-clock', 'rest-skip'].map((id) => () => screen().getByTestId(id).props);
  const before = [clock(), skip()];
  await phone.wait(SECOND);
  expect([clock() === before[0], skip() === before[1]]).toEqual([false, true]);
});

test('the AMRAP counter takes a gesture and a screen reader’s activation, each with a haptic', async () => {
  await open();
  await phone.start('cindy');
  await phone.wait(MINUTE);
  phone.out.haptics.length = 0;
  const { fireGestureHandler, getByGestureTestId } = require('react-native-gesture-handler/jest-utils');
  await phone.step(() => fireGestureHandler(getByGestureTestId('count-round')));
  await phone.wait(MINUTE);
  await phone.fire('amrap-add', 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  expect(screen().getByTestId('amrap-rounds')).toHaveTextContent('2');
  expect([phone.out.haptics, phone.out.announced.at(-1)]).toEqual([['heavy', 'heavy'], 'Round 2']);
});

describe('notification permission', () => {
  test('is asked at the first Start, with a reason, while the timer runs on', async () => {
    await open({ permission: 'undetermined' });
    let answer;
    phone.notifications.answerToPrompt = new Promise((resolve) => (answer = resolve));
    await press('tab-timer', 'timer-tabata');
    expect(screen().getByText(/while the phone is locked/)).toBeOnTheScreen();
    await press('=Allow');
    await phone.wait(9 * SECOND);
    expect(screen().getByTestId('player-clock')).toHaveTextContent('15');
    await phone.step(() => answer('granted'));
    expect([phone.notifications.prompts, phone.notifications.pendingTimes('cue.').length]).toEqual([1, 15]);
  });

  test('if denied, is mentioned once with a link to settings, and in Reminders', async () => {
    await open({ permission: 'undetermined' });
    const openSettings = jest.spyOn(require('react-native').Linking, 'openSettings').mockResolvedValue();
    phone.notifications.answerToPrompt = Platform.OS === 'android' ? 'refused' : 'denied';
    await press('tab-timer', 'timer-tabata', '=Allow', '=Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
    await phone.lockFor(SECOND);
    await press('end', 'confirm', 'tab-timer', 'timer-tabata');
    expect(screen().queryByText(/otifications/)).toBeNull();
    await press('end', 'confirm', 'tab-you', '=Reminders', '=Remind me');
    expect(screen().getByText('Notifications are off in system settings')).toBeOnTheScreen();
  });
});

test('one switch in You returns to notifications alone', async () => {
  await open();
  await press('tab-you', '=Keep running while locked', 'tab-timer', 'timer-tabata');
  expect([phone.out.audio.isLooping(), phone.service.running]).toEqual([false, false]);
});

test('every cue can be tried in You, and a control outside the player gives a light haptic', async () => {
  await open();
  await press('tab-you');
  expect(phone.out.haptics).toEqual(['light']);
  await press(...Object.keys(CUES).map((kind) => `=Try it: ${en.cues.kinds[kind]}`));
  expect(phone.out.heard).toEqual(Object.keys(CUES).map((kind) => `cue_${kind}`));
  expect(phone.out.vibrations[1]).toEqual(Platform.OS === 'ios' ? [0] : [0, 900, 0, 0]);
});

test('the widget’s link opens Home', async () => {
  await open();
  await press('tab-you');
  const listeners = require('react-native').Linking.addEventListener.mock.calls;
  await phone.step(() => listeners.forEach(([, listener]) => listener({ url: 'kettlebelltimer://home' })));
  expect(screen().getByTestId('tab-home')).toBeSelected();
});

describe('sharing', () => {
  async function shareAfter(plan) {
    await phone.start(plan);
    await phone.wait(MINUTE);
    await press('=Share');
  }

  test('the file is a real PNG that differs with the result', async () => {
    await open();
    for (const rounds of [1, 2]) {
      await shareAfter(timerPlan(5, 0, rounds));
      await press('results-done');
    }
    expect(phone.problems()).toEqual([]);
    const [first, second] = phone.out.shared;
    expect([first.mimeType, first.bytes.toString('hex', 0, 8), first.bytes.readUInt32BE(16)]).toEqual([
      'image/png',
      PNG_SIGNATURE,
      1080,
    ]);
    expect(first.bytes.equals(second.bytes)).toBe(false);
  });

  test('a failure gives a short message', async () => {
    await open();
    phone.out.broken = ['expo-sharing'];
    await shareAfter(timerPlan(5, 0, 1));
    expect(screen().getByText('The image could not be shared. Try again.')).toBeOnTheScreen();
  });
});
