// One-track playlists, because on Android a player's MediaSession takes the earbuds' buttons from the music.
import { createAudioPlaylist } from 'expo-audio';
import { logProblem, quietly } from '@/shared/services/problems';

/** Playlists by name, each built when it is first asked for. One that fails stays failed, so it is dropped. */
export function createPlaylists(source, optionsOf, onStatus) {
  const built = new Map();

  function discard(name) {
    const playlist = built.get(name);
    if (built.delete(name))
      for (const call of ['pause', 'destroy', 'release']) quietly(source, () => playlist[call]());
  }

  function build(name) {
    const playlist = createAudioPlaylist(optionsOf(name));
    playlist.addListener('playlistStatusUpdate', (status) => {
      if (built.get(name) !== playlist) return;
      if (status.error) {
        logProblem(source, status.error);
        discard(name);
      }
      onStatus(name, status);
    });
    built.set(name, playlist);
    return playlist;
  }

  return {
    get: (name) => built.get(name) ?? build(name),
    pause: (name) => built.get(name)?.pause(),
    discard,
  };
}
