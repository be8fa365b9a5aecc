import { Asset } from 'expo-asset';
import { CUES } from '../constants/cueTable';

// expo-audio drops the promise of play(), which a browser rejects until the page has been touched.
const players = new Map();

export function prepareSounds() {
  for (const [kind, { file }] of Object.entries(CUES)) {
    if (!players.has(kind)) players.set(kind, new Audio(Asset.fromModule(file()).uri));
  }
}

export function playSound(kind) {
  prepareSounds();
  const player = players.get(kind);
  player.currentTime = 0;
  return player.play();
}
