import * as Speech from 'expo-speech';
import { mixWithMusic } from './audioMode';

let turn = 0;

export function hush() {
  turn += 1;
  return Speech.stop();
}

/** Replaces whatever is being said: speech queues, and an old announcement is a wrong one. */
export async function say(text, language) {
  const stopped = hush();
  const myTurn = turn;
  await Promise.all([stopped, mixWithMusic()]);
  if (myTurn === turn) Speech.speak(text, { language });
}
