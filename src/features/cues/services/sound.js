import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { SOUND_FILES } from '../constants/soundFiles';

const players = new Map();

export async function prepareSounds() {
  if (players.size > 0) return;
  // Every field is given: left out, Android pauses the trainee's music and iOS obeys the silent switch.
  await setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
    allowsBackgroundRecording: false,
  });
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
