import { Asset } from 'expo-asset';
import { CUES } from '../constants/cueTable';

// expo-audio drops the promise of play(), which a browser rejects until the page has been touched.
const players = new Map();

export function prepareSounds() {
  for (const [kind, { file }] of Object.entries(CUES)) {
    if (!players.has(kind)) players.set(kind, new Audio(Asset.fromModule(file()).uri));
  }
}

export async function playSound(kind, report) {
  if (players.get(kind)?.error) players.delete(kind);
  prepareSounds();
  const player = players.get(kind);
  player.onended = () => report('ended');
  player.currentTime = 0;
  await player.play();
  report('playing');
}

export const stopSounds = () => players.forEach((player) => player.pause());

export function discardSounds(except) {
  for (const kind of players.keys()) if (!except.includes(kind)) players.delete(kind);
}
