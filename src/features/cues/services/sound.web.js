import { Asset } from 'expo-asset';
import { SOUND_FILES } from '../constants/soundFiles';

// expo-audio drops the promise of play(), which a browser rejects until the page has been touched.
const players = new Map();

export function prepareSounds() {
  for (const [name, file] of Object.entries(SOUND_FILES)) {
    if (!players.has(name)) players.set(name, new Audio(Asset.fromModule(file).uri));
  }
}

export function playSound(name) {
  prepareSounds();
  const player = players.get(name);
  player.currentTime = 0;
  return player.play();
}
