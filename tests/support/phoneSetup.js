jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// On import, Testing Library would otherwise reinstall the fake timers, and lose the phone's clock.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
