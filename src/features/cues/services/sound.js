import { createAudioPlaylist } from 'expo-audio';
import { SOUND_FILES } from '../constants/soundFiles';
import { mixWithMusic } from './audioMode';

// One-track playlists, because on Android a player's MediaSession takes the earbuds' buttons from the music.
const playlists = new Map();

export async function prepareSounds() {
  await mixWithMusic();
  for (const [name, file] of Object.entries(SOUND_FILES)) {
    if (!playlists.has(name)) playlists.set(name, createAudioPlaylist({ sources: [file] }));
  }
}

export async function playSound(name) {
  await prepareSounds();
  const playlist = playlists.get(name);
  // Not seekTo: iOS drops a finished track from its queue.
  playlist.skipTo(0);
  playlist.play();
}
