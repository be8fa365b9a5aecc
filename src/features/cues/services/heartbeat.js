import { mixWithMusic } from './audioMode';
import { createPlaylists } from './playlists';

const BEAT_MS = 100;
const LOOP = 'loop';

// Set for as long as the loop is wanted.
let report = null;

const playlists = createPlaylists(
  'heartbeat',
  () => ({ sources: [require('../../../../assets/heartbeat.mp3')], loop: 'single', updateInterval: BEAT_MS }),
  (_, { playing }) => report(playing ? 'playing' : 'stopped'),
);

export function stopLoop() {
  report = null;
  playlists.discard(LOOP);
}

/** Plays the silent loop, on a new playlist if `anew`. `onStatus` is told 'playing' at each beat, or 'stopped'. */
export async function playLoop(anew, onStatus) {
  if (anew) stopLoop();
  report = onStatus;
  await mixWithMusic();
  if (report === onStatus) playlists.get(LOOP).play();
}
