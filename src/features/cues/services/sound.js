import { createAudioPlayer } from 'expo-audio';
import { SOUND_FILES } from '../constants/soundFiles';
import { mixWithMusic } from './audioMode';

const players = new Map();

export async function prepareSounds() {
  await mixWithMusic();
  for (const [name, file] of Object.entries(SOUND_FILES)) {
    // Closing the audio session after a beep would cut off the speech that follows it.
    if (!players.has(name)) players.set(name, createAudioPlayer(file, { keepAudioSessionActive: true }));
  }
}

export async function playSound(name) {
  await prepareSounds();
  const player = players.get(name);
  await player.seekTo(0);
  player.play();
}
