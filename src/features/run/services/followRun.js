import { cueRun, followCues } from '@/features/cues/services/runCueing';
import { isSettled, nextWakeAt, TICK } from '@/features/engine';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { isInForeground, onForegroundChange } from '@/shared/services/foreground';
import { dispatch, noteRunSeen } from './runControl';
import { concludeRun, dropRunIfSaved } from './runEnding';
import { useRun } from './runStore';

let isFollowing = false;
let wakeTimer;

const tick = () => dispatch(TICK);

function scheduleWake() {
  clearTimeout(wakeTimer);
  const { run, seenAt } = useRun.getState();
  const wakeAt = run && nextWakeAt(run, seenAt);
  // Capped at the wait from the last tick, in case the clock has just been set back.
  if (wakeAt !== null && isInForeground())
    wakeTimer = setTimeout(tick, wakeAt - Math.max(seenAt, Date.now()));
}

/** Resolves once the heartbeat, the lock screen and the scheduled cues are in step with the run. */
export function handRunToCues() {
  const { run, seenAt } = useRun.getState();
  return cueRun(run && { ...run, seenAt });
}

/** Picks the run up after a launch or a spell in the background. */
export function pickUpRun() {
  const { run } = useRun.getState();
  if (run && isSettled(run)) concludeRun(run);
  else tick();
  handRunToCues();
}

function putDownRun() {
  tick();
  noteRunSeen();
}

/** Keeps the run ticking, on screen or off, and the cues in step with it. */
export function followRun() {
  if (isFollowing) return;
  isFollowing = true;
  useRun.subscribe((state, before) => {
    scheduleWake();
    // After the step that made the change, which has the cue for it.
    if (state.run !== before.run) Promise.resolve().then(handRunToCues);
  });
  followCues(tick);
  useSessions.subscribe(dropRunIfSaved);
  onForegroundChange((inForeground) => (inForeground ? pickUpRun() : putDownRun()));
  pickUpRun();
}
