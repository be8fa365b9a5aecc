// Decides who gives each cue: the app, or its scheduled notification. A rare double is better than a drop.
import { AppState } from 'react-native';
import { isInForeground } from '@/shared/services/foreground';
import { quietly } from '@/shared/services/problems';
import { scheduler } from '@/shared/services/scheduler/scheduler';
import { playCue } from './cuePlayback';
import { hasJustBeaten } from './heartbeat';
import { canSoundInBackground } from './lockScreen';
import {
  cancelScheduledCue,
  dismissDeliveredCues,
  notificationIdOf,
  notificationTimeOf,
} from './scheduledCues';
import { stayLiveFor } from './stayLive';

const LIVE_WITHIN_MS = 500;
// "Ten seconds", said much later, is false.
const CALL_TRUE_FOR_MS = 3_000;
const REMEMBERED_CUES = 8;

let launchedAt = 0;
// While the app is active, the system asks it before showing a notification.
let activeSince = Infinity;
let played = [];

const canBeHeard = () => isInForeground() || (hasJustBeaten() && canSoundInBackground());

function isOursToPlay(cue, now) {
  if (!canBeHeard() || cue.at <= launchedAt) return false;
  const isPrompt = now - cue.at < LIVE_WITHIN_MS;
  if (cue.kind === 'countdown') return isPrompt;
  if (cue.call && now - cue.at > CALL_TRUE_FOR_MS) return false;
  const firesAt = notificationTimeOf(cue);
  return firesAt === null || activeSince < firesAt || (isPrompt && now < firesAt);
}

/** Plays `cue` unless its notification will. Returns whether it did. */
export function giveCue(cue, now) {
  if (!isOursToPlay(cue, now)) return false;
  const sounded = playCue(cue);
  if (cue.kind === 'countdown') return true;
  // At once, so that a card that vibrates for this cue is that of its phase.
  stayLiveFor(cue.run);
  played = [...played.slice(1 - REMEMBERED_CUES), { id: notificationIdOf(cue), sounded }];
  sounded.then((worked) => worked && cancelScheduledCue(cue));
  dismissDeliveredCues();
  return true;
}

/** The clock may have been set back past the moments that are remembered here. */
export function noteTime(now) {
  launchedAt = Math.min(launchedAt, now);
  if (activeSince !== Infinity) activeSince = Math.min(activeSince, now);
}

function noteAppState(state) {
  activeSince = state === 'active' ? Math.min(activeSince, Date.now()) : Infinity;
}

/** `catchUp` has the run give any cue that is due, for when a notification is quicker than the app's timer. */
export function startHandOver(catchUp) {
  launchedAt = Date.now();
  noteAppState(AppState.currentState);
  AppState.addEventListener('change', noteAppState);
  quietly('cues', () =>
    scheduler.silenceInForeground(async (id) => {
      await catchUp();
      return played.find((cue) => cue.id === id)?.sounded;
    }),
  );
}
