import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { logProblem } from '@/shared/services/problems';
import { mixWithMusic } from './audioMode';

let turn = 0;

// The error carries no message. A browser reports one for every line that is cut short.
const onError = () => Platform.OS !== 'web' && logProblem('voice', 'The speech engine failed');

/** Android starts its engine at the first call of any kind. */
export const warmVoice = () => Speech.isSpeakingAsync();

export function hush() {
  turn += 1;
  return Speech.stop();
}

/** Replaces whatever is being said: speech queues, and an old announcement is a wrong one. */
export async function say(text, language) {
  const stopped = hush();
  const myTurn = turn;
  await Promise.all([stopped, mixWithMusic()]);
  if (myTurn === turn) Speech.speak(text, { language, onError });
}
