// A silent loop. It keeps iOS from suspending the app, and its status events come where timeouts may not.

import { createAudioPlaylist } from 'expo-audio';
import { logProblem, quietly } from '@/shared/services/problems';
import { mixWithMusic } from './audioMode';
import { useLiveStatus } from './liveStatus';

const BEAT_MS = 100;
const MISSED_AFTER_MS = 500;
const WATCHDOG_MS = 1_000;

let loop = null;
let watchdog = null;
let beatAt = 0;
let revivedAt = 0;
let listener = () => {};

const isRecent = (time) => Math.abs(Date.now() - time) < MISSED_AFTER_MS;

function setBeating(beating) {
  if (beating !== useLiveStatus.getState().beating) useLiveStatus.setState({ beating });
}

export const isHeartbeatOn = () => watchdog !== null;

export const hasJustBeaten = () => useLiveStatus.getState().beating && isRecent(beatAt);

export function onHeartbeat(onBeat) {
  listener = onBeat;
}

function onStatus({ playing }) {
  if (!isHeartbeatOn()) return;
  if (playing) {
    beatAt = Date.now();
    setBeating(true);
  } else if (!isRecent(revivedAt)) {
    // A call or unplugged headphones have paused it.
    revivedAt = Date.now();
    playLoop();
  }
  listener();
}

async function playLoop() {
  try {
    await mixWithMusic();
    if (!isHeartbeatOn()) return;
    if (!loop) {
      const sources = [require('../../../../assets/sounds/silent.wav')];
      loop = createAudioPlaylist({ sources, loop: 'single', updateInterval: BEAT_MS });
      loop.addListener('playlistStatusUpdate', onStatus);
    }
    loop.play();
  } catch (error) {
    logProblem('heartbeat', error);
    setBeating(false);
  }
}

function watch() {
  watchdog = setTimeout(() => {
    watch();
    if (isRecent(beatAt)) return;
    setBeating(false);
    playLoop();
    listener();
  }, WATCHDOG_MS);
}

export function startHeartbeat() {
  if (isHeartbeatOn()) return;
  watch();
  beatAt = Date.now();
  // Assumed until it fails, since Android cannot move the first cue's alarm afterwards.
  setBeating(true);
  playLoop();
}

export function stopHeartbeat() {
  const stopped = loop;
  clearTimeout(watchdog);
  [watchdog, loop] = [null, null];
  if (stopped)
    for (const call of ['pause', 'destroy', 'release']) quietly('heartbeat', () => stopped[call]());
  setBeating(false);
}
