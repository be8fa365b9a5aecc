// Feeds the pure step in sequence/ with events, and carries out its effects.
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { useProfile } from '@/features/profile/services/profileStore';
import { useCopy } from '@/shared/copy';
import { quietly } from '@/shared/services/problems';
import { NO_CUES } from '../sequence/state';
import { stepCues } from '../sequence/stepCues';
import { perform } from './cueEffects';
import { LIVE_BY } from './lockScreen';
import { notificationTimeOf } from './scheduledCues';

export const cueState = createStore(() => NO_CUES);

const waiting = [];
const links = { send, catchUp: undefined };
let stepping;

function takeStep() {
  const phone = {
    appState: AppState.currentState,
    liveBy: LIVE_BY,
    settings: useProfile.getState(),
    copy: useCopy.getState(),
    notificationTimeOf,
  };
  const { state, effects } = stepCues(cueState.getState(), waiting.splice(0), phone, Date.now());
  cueState.setState(state, true);
  return Promise.all(effects.map((effect) => perform(effect, links)));
}

/** Resolves once the event's effects have been carried out, and never rejects. */
export function send(event) {
  // React has queued its redraw by now, so the digits do not wait for sound or speech.
  if (waiting.push(event) === 1) stepping = Promise.resolve().then(() => quietly('cues', takeStep));
  return stepping;
}

/** `catchUp` brings the run to the present, for when a cue is due and no timeout has done so. */
export function onCatchUp(catchUp) {
  links.catchUp = catchUp;
}
