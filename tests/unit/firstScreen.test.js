// @android
import { phoneScreens } from '../support/phoneScreens';
import { SECOND } from '../support/runs';

const open = phoneScreens();

/** How many of each part that brings a large library are mounted. */
function mounted(phone) {
  const count = (type) => phone.screen().UNSAFE_queryAllByType(type).length;
  return {
    drawings: count(require('@shopify/react-native-skia').Picture),
    gestureRoots: count(require('react-native-gesture-handler').GestureHandlerRootView),
  };
}

test('Home’s text shows first, and its ring follows without a remount', async () => {
  const phone = await open();
  const ring = phone.find('home-ring');
  expect(mounted(phone)).toEqual({ drawings: 0, gestureRoots: 0 });
  await phone.wait(SECOND);
  expect(mounted(phone)).toEqual({ drawings: 1, gestureRoots: 0 });
  expect(phone.find('home-ring') === ring).toBe(true);
});
