import * as Speech from 'expo-speech';

let turn = 0;

export function hush() {
  turn += 1;
  return Speech.stop();
}

/** Replaces whatever is being said: speech queues, and an old announcement is a wrong one. */
export async function say(text, language) {
  const stopped = hush();
  const myTurn = turn;
  await stopped;
  if (myTurn === turn) Speech.speak(text, { language });
}
