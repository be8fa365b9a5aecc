import { Vibration } from 'react-native';
import { vibrationPattern } from '../utils/vibrationPattern';

// A browser has no haptics apart from its one vibration call.
export const lightTap = () => Vibration.vibrate(20);

export const stopVibrating = () => Vibration.cancel();

export const vibrate = (pulsesMs) => Vibration.vibrate(vibrationPattern(pulsesMs, 'web'));
