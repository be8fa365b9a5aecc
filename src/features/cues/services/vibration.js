import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { quietly } from '@/shared/services/problems';
import { vibrationPattern } from '../utils/vibrationPattern';

let turn = 0;

export const lightTap = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);

const firmTap = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);

export function stopVibrating() {
  turn += 1;
  Vibration.cancel();
}

export async function vibrate(pulsesMs) {
  // iOS ignores a pattern while another is running.
  stopVibrating();
  const myTurn = turn;
  // Android has one vibrator and the later call wins, so the pattern waits for the haptic.
  await quietly('haptics', firmTap);
  if (myTurn === turn) Vibration.vibrate(vibrationPattern(pulsesMs, Platform.OS));
}
