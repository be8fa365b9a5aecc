import { Platform } from 'react-native';
import { CUES } from '../constants/cueTable';
import { mixWithMusic } from './audioMode';
import { createPlaylists } from './playlists';

const KINDS = Object.keys(CUES);
// Android reports a start by itself. iOS shows it only in its periodic reports.
const updateInterval = Platform.OS === 'ios' ? 100 : undefined;

// Kind → the listener of a sound that is playing or about to.
const reports = new Map();

function onStatus(kind, { error, didJustFinish, playing }) {
  const status = (error && 'failed') || (didJustFinish && 'ended') || (playing && 'playing');
  if (status) reports.get(kind)?.(status);
  if (error || didJustFinish) reports.delete(kind);
}

const playlists = createPlaylists(
  'sound',
  (kind) => ({ sources: [CUES[kind].file()], updateInterval }),
  onStatus,
);

export async function prepareSounds() {
  await mixWithMusic();
  KINDS.forEach(playlists.get);
}

/** `report` is told 'playing', and then 'ended' or 'failed'. */
export async function playSound(kind, report) {
  reports.set(kind, report);
  await mixWithMusic();
  if (reports.get(kind) !== report) return;
  const playlist = playlists.get(kind);
  // Not seekTo: iOS drops a finished track from its queue.
  playlist.skipTo(0);
  playlist.play();
}

export function stopSounds() {
  const kinds = [...reports.keys()];
  reports.clear();
  kinds.forEach(playlists.pause);
}

export const discardSounds = (except) =>
  KINDS.filter((kind) => !except.includes(kind)).forEach(playlists.discard);
