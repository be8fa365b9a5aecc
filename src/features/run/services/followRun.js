import { prepareCues } from '@/features/cues/services/foregroundCues';
import { syncLockedCues, takeOverFromLockedCues } from '@/features/cues/services/lockedCues';
import { nextWakeAt, TICK } from '@/features/engine';
import { useCopy } from '@/shared/copy';
import { isInForeground, onForegroundChange } from '@/shared/services/foreground';
import { useNotificationPermission } from '@/shared/services/scheduler/permission';
import { concludeRun, dispatch, noteRunSeen } from './runControl';
import { cueOnlyFrom } from './runFeedback';
import { useRun } from './runStore';

let wakeTimer;

function scheduleWake() {
  clearTimeout(wakeTimer);
  const { run, seenAt, askingIfFinished } = useRun.getState();
  const wakeAt = run && !askingIfFinished && isInForeground() ? nextWakeAt(run, seenAt) : null;
  // Capped at the wait from the last tick, in case the clock has just been set back.
  if (wakeAt !== null) wakeTimer = setTimeout(() => dispatch(TICK), wakeAt - Math.max(seenAt, Date.now()));
}

// After React's redraw, which is queued first: wording 49 notifications must not hold up the digits.
const scheduleLockedCues = () =>
  Promise.resolve().then(() => syncLockedCues(useRun.getState().run, Date.now()));

/** Picks the run up after a launch or a spell in the background. */
export function pickUpRun() {
  const { run } = useRun.getState();
  cueOnlyFrom(Date.now());
  takeOverFromLockedCues();
  if (run) prepareCues();
  if (run?.phase === 'done') concludeRun(run);
  else dispatch(TICK);
  scheduleLockedCues();
}

function putDownRun() {
  dispatch(TICK);
  noteRunSeen();
}

/** Keeps the run ticking, and the cues for a locked phone in step with it. */
export function followRun() {
  useRun.subscribe((state, before) => {
    scheduleWake();
    if (state.run !== before.run) scheduleLockedCues();
  });
  useCopy.subscribe(scheduleLockedCues);
  useNotificationPermission.subscribe(scheduleLockedCues);
  onForegroundChange((inForeground) => (inForeground ? pickUpRun() : putDownRun()));
  pickUpRun();
}
