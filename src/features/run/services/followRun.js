import { prepareCues } from '@/features/cues/services/cuePlayback';
import { startHandOver } from '@/features/cues/services/handOver';
import { onHeartbeat } from '@/features/cues/services/heartbeat';
import { useLiveStatus } from '@/features/cues/services/liveStatus';
import {
  dismissDeliveredCues,
  recheckScheduledCues,
  syncScheduledCues,
} from '@/features/cues/services/scheduledCues';
import {
  forgetFailedService,
  forgetShownCard,
  letGoIfIdle,
  stayLiveFor,
} from '@/features/cues/services/stayLive';
import { isSettled, nextWakeAt, TICK } from '@/features/engine';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { useCopy } from '@/shared/copy';
import { isInForeground, onForegroundChange } from '@/shared/services/foreground';
import { useNotificationPermission } from '@/shared/services/scheduler/permission';
import { dispatch, noteRunSeen } from './runControl';
import { concludeRun, dropRunIfSaved } from './runEnding';
import { feedbackGiven } from './runFeedback';
import { useRun } from './runStore';

let isFollowing = false;
let wakeAt = null;
let wakeTimer;

const tick = () => dispatch(TICK);

function scheduleWake() {
  clearTimeout(wakeTimer);
  const { run, seenAt } = useRun.getState();
  wakeAt = run && nextWakeAt(run, seenAt);
  // Capped at the wait from the last tick, in case the clock has just been set back.
  if (wakeAt !== null && isInForeground())
    wakeTimer = setTimeout(tick, wakeAt - Math.max(seenAt, Date.now()));
}

function onBeat() {
  const now = Date.now();
  if (wakeAt !== null && (now >= wakeAt || now < useRun.getState().seenAt)) tick();
  letGoIfIdle(now);
}

/** Brings the heartbeat, the lock screen and the scheduled cues into step with the run. */
export async function syncWithPhone() {
  // The digits and the cue come first: wording 49 notifications must hold up neither.
  await feedbackGiven();
  const { run, seenAt } = useRun.getState();
  const running = run?.phase === 'done' ? null : run;
  await Promise.all([stayLiveFor(running), syncScheduledCues(running, running ? seenAt : Date.now())]);
}

/** Picks the run up after a launch or a spell in the background. */
export function pickUpRun() {
  const { run, seenAt } = useRun.getState();
  dismissDeliveredCues();
  recheckScheduledCues();
  forgetFailedService();
  if (run) prepareCues();
  if (run && isSettled(run)) concludeRun(run);
  else if (run) {
    // From where it was last seen, so that a notification about to fire is known and kept.
    syncScheduledCues(run, seenAt);
    tick();
  }
  syncWithPhone();
}

function putDownRun() {
  tick();
  noteRunSeen();
  syncWithPhone();
}

/** Keeps the run ticking, on screen or off, and the phone in step with it. */
export function followRun() {
  if (isFollowing) return;
  isFollowing = true;
  useRun.subscribe((state, before) => {
    scheduleWake();
    if (state.run !== before.run) syncWithPhone();
  });
  for (const store of [useCopy, useNotificationPermission, useLiveStatus]) store.subscribe(syncWithPhone);
  useNotificationPermission.subscribe(({ status }, before) => status !== before.status && forgetShownCard());
  startHandOver(() => {
    tick();
    return feedbackGiven();
  });
  useSessions.subscribe(dropRunIfSaved);
  onHeartbeat(onBeat);
  onForegroundChange((inForeground) => (inForeground ? pickUpRun() : putDownRun()));
  pickUpRun();
}
