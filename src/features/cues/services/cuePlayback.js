import { useProfile } from '@/features/profile/services/profileStore';
import { useCopy } from '@/shared/copy';
import { announce } from '@/shared/services/announce';
import { quietly } from '@/shared/services/problems';
import { CUES } from '../constants/cueTable';
import { spokenCue } from '../utils/cueWording';
import { playSound, prepareSounds } from './sound';
import { hush, say } from './speech';
import { firmTap, lightTap, stopVibrating, vibrate } from './vibration';

/** Runs `effect` if its switch in You is on. A failure means silence only. */
function ifOn(setting, effect) {
  if (useProfile.getState()[setting]) quietly(setting, effect);
}

/** Plays a row of the cue table and says `words`, as far as the three switches allow. */
export function signal(kind, words) {
  const cue = CUES[kind];
  if (cue) {
    ifOn('haptics', () => (cue.pulsesMs.length > 0 ? vibrate(cue.pulsesMs) : lightTap()));
    ifOn('sound', () => playSound(cue.sound));
  }
  if (words) ifOn('voice', () => say(words, useCopy.getState().language));
}

export function playCue(cue) {
  const words = spokenCue(useCopy.getState().t, cue);
  signal(cue.kind, words);
  if (words) announce(words);
}

/** Answers a tap that changed no phase, and tells a screen reader what it did. */
export function acknowledgeTap(words, { firm } = {}) {
  ifOn('haptics', firm ? firmTap : lightTap);
  announce(words);
}

export const prepareCues = () => ifOn('sound', prepareSounds);

export function stopCues() {
  ifOn('haptics', stopVibrating);
  ifOn('voice', hush);
}
