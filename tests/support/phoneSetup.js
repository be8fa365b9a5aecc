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

// Each launch loads the app's modules afresh. These keep nothing of a launch, so they load once a file.
function loadOnce(name, load = () => jest.requireActual(name)) {
  let library;
  jest.doMock(name, () => (library ??= load()));
}

[
  '@/features/engine',
  '@/shared/copy/translator',
  '@/shared/theme',
  '@/shared/utils/days',
  '@expo/vector-icons/Feather',
  '@react-navigation/bottom-tabs',
  '@react-navigation/elements',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@shopify/react-native-skia/lib/module/mock',
  '@testing-library/react-native/matchers',
  '@testing-library/react-native/pure',
  'react',
  'react/jsx-runtime',
  'react-native-screens',
  'valibot',
  'zustand',
].forEach((name) => loadOnce(name));

// Each of its exports is required when it is read.
loadOnce('react-native', () => {
  const read = {};
  return new Proxy(jest.requireActual('react-native'), { get: (all, name) => (read[name] ??= all[name]) });
});
loadOnce('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// On import, Testing Library would otherwise reinstall the fake timers, and lose the phone's clock.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

// React takes a stack for every element, and Jest has made them 100 frames deep.
Error.stackTraceLimit = 10;
