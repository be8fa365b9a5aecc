jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Only Skia's native half is replaced: its JavaScript runs as on a phone, and draws with CanvasKit.
jest.mock('@shopify/react-native-skia/src/specs/NativeSkiaModule', () => ({
  install() {
    global.SkiaApi = require('@shopify/react-native-skia/src/skia/web').JsiSkApi(global.CanvasKit);
    global.SkiaViewApi = { setJsiProperty() {}, requestRedraw() {} };
    return true;
  },
}));

// On import, Testing Library would otherwise reinstall the fake timers, and lose the phone's clock.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
