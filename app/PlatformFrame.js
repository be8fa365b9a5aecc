export { KeyboardProvider as PlatformFrame } from 'react-native-keyboard-controller';
