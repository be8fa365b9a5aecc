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
// Each use of one of its exports is a `require`, which is slow in Jest.
jest.mock('react-native', () => {
  const read = {};
  return new Proxy(jest.requireActual('react-native'), { get: (all, name) => (read[name] ??= all[name]) });
});
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
// Gesture Handler's test helper asks for the main entry, which adds hooks on import.
jest.mock('@testing-library/react-native', () => require('@testing-library/react-native/pure'));

// On import, Testing Library would otherwise reinstall the fake timers, and lose the phone's clock.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

// React takes a stack for every element, and Jest has made them 100 frames deep.
Error.stackTraceLimit = 10;
