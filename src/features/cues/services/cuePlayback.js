import { useProfile } from '@/features/profile/services/profileStore';
import { useCopy } from '@/shared/copy';
import { announce } from '@/shared/services/announce';
import { isInForeground } from '@/shared/services/foreground';
import { quietly } from '@/shared/services/problems';
import { CUES } from '../constants/cueTable';
import { spokenCue } from '../utils/cueWording';
import { canVibrateInBackground } from './lockScreen';
import { playSound, prepareSounds } from './sound';
import { hush, say } from './speech';
import { buzzByCard } from './stayLive';
import { lightTap, stopVibrating, vibrate } from './vibration';

/** Runs `effect` if its switch in You is on. Never throws, and resolves to something falsy if it failed. */
const ifOn = (setting, effect) =>
  quietly(setting, async () => {
    if (useProfile.getState()[setting]) await effect();
    return true;
  });

const canVibrate = () => isInForeground() || canVibrateInBackground();

const speak = (words) => ifOn('voice', () => say(words, useCopy.getState().language));

function buzz(pulsesMs) {
  if (pulsesMs.length === 0) return canVibrate() && lightTap();
  return canVibrate() ? vibrate(pulsesMs) : buzzByCard();
}

/** Plays a row of the cue table and says `words`, as far as the switches allow. Falsy if its sound failed. */
export async function playCueKind(kind, words) {
  const cue = CUES[kind];
  if (cue) ifOn('haptics', () => buzz(cue.pulsesMs));
  const sounded = !cue || ifOn('sound', () => playSound(kind));
  if (words) speak(words);
  return sounded;
}

export function playCue(cue) {
  const words = spokenCue(useCopy.getState().t, cue);
  if (words) announce(words);
  return playCueKind(cue.kind, words);
}

export const feelTap = () => canVibrate() && ifOn('haptics', lightTap);

/** Answers a tap that changed no phase. The voice says what it did if `aloud`, or on the lock screen. */
export function acknowledgeTap(words, { aloud } = {}) {
  feelTap();
  announce(words);
  if (aloud || !isInForeground()) speak(words);
}

export const prepareCues = () => ifOn('sound', prepareSounds);

export function stopCues() {
  ifOn('haptics', stopVibrating);
  ifOn('voice', hush);
}
