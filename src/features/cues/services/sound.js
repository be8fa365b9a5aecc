import { createAudioPlaylist } from 'expo-audio';
import { CUES } from '../constants/cueTable';
import { mixWithMusic } from './audioMode';

// One-track playlists, because on Android a player's MediaSession takes the earbuds' buttons from the music.
const playlists = new Map();

export async function prepareSounds() {
  await mixWithMusic();
  for (const [kind, { file }] of Object.entries(CUES)) {
    if (!playlists.has(kind)) playlists.set(kind, createAudioPlaylist({ sources: [file()] }));
  }
}

export async function playSound(kind) {
  await prepareSounds();
  const playlist = playlists.get(kind);
  // Not seekTo: iOS drops a finished track from its queue.
  playlist.skipTo(0);
  playlist.play();
}
