// @android
import { phoneScreens } from '../support/phoneScreens';
import { SECOND } from '../support/runs';

const open = phoneScreens();

/** How many of each part that brings a large library are mounted. */
function mounted(phone) {
  const count = (type) => phone.screen().UNSAFE_queryAllByType(type).length;
  return {
    drawings: count(require('@shopify/react-native-skia').Picture),
    keyboards: count(require('react-native-keyboard-controller').KeyboardProvider),
    gestureRoots: count(require('react-native-gesture-handler').GestureHandlerRootView),
  };
}

test('Home’s text shows first, and its ring and the keyboard’s provider follow without a remount', async () => {
  const phone = await open();
  const ring = phone.find('home-ring');
  expect(mounted(phone)).toEqual({ drawings: 0, keyboards: 0, gestureRoots: 0 });
  await phone.wait(SECOND);
  expect(mounted(phone)).toEqual({ drawings: 1, keyboards: 1, gestureRoots: 0 });
  expect(phone.find('home-ring') === ring).toBe(true);
});

test.each([
  ['the first screen', { storage: {} }, ['=Next', '=Next']],
  ['a later screen', {}, ['tab-you']],
])('a form on %s follows the one keyboard provider, in a new Activity too', async (_, options, way) => {
  const phone = await open(options);
  const { KeyboardAwareScrollView, KeyboardProvider } = require('react-native-keyboard-controller');
  for (const enter of [() => {}, phone.reopenFromRecents]) {
    await enter();
    await phone.press(...way);
    const [provider, form] = [KeyboardProvider, KeyboardAwareScrollView].map(
      (type) => phone.screen().UNSAFE_getByType(type).children[0].props.keyboardId,
    );
    expect([provider, form]).toEqual([expect.any(String), provider]);
  }
});

test.each([
  [false, ['default', 'slide_from_bottom']],
  [true, ['none']],
])('with reduced motion %s, pages and the player come in with %j', async (reducedMotion, expected) => {
  const phone = await open({ reducedMotion });
  await phone.press('tab-train', 'workout-starter', 'start');
  const opened = phone
    .screen()
    .UNSAFE_root.findAll(
      ({ type, props }) => typeof type === 'string' && /^(Workout|Run)/.test(props.screenId),
    );
  expect([...new Set(opened.map(({ props }) => props.stackAnimation))]).toEqual(expected);
});
