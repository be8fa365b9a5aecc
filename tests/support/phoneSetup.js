jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
// What the app's drawings and Gesture Handler use of it. The whole took a third of each launch.
jest.mock('react-native-reanimated', () => ({
  default: { createAnimatedComponent: (component) => component },
  setGestureState() {},
  useEvent() {},
  useSharedValue: (initial) =>
    require('react').useState(() => ({
      value: typeof initial === 'function' ? initial() : initial,
      set(value) {
        this.value = value;
      },
    }))[0],
}));
jest.mock('react-native-keyboard-controller', () => require('./doubles/keyboardDouble'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Each launch loads the app's modules afresh. These libraries keep nothing of a launch, so they load once a file.
for (const name of ['i18n-js', 'valibot', 'date-fns/format']) {
  let library;
  jest.doMock(name, () => (library ??= jest.requireActual(name)));
}

// On import, Testing Library would otherwise reinstall the fake timers, and lose the phone's clock.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
