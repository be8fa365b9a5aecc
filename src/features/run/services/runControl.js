import { nanoid } from 'nanoid/non-secure';
import { shallow } from 'zustand/shallow';
import { cueRun, cueStart, cueStep } from '@/features/cues/services/runCueing';
import {
  createRun,
  endWhereLastSeen,
  followsProfileRest,
  hasLogged,
  isSettled,
  TICK,
} from '@/features/engine';
import { changeProfile, useProfile } from '@/features/profile/services/profileStore';
import { closeResults } from '@/features/sessions/services/openResults';
import { dayOf } from '@/shared/utils/days';
import { advanceDated } from '../utils/runDate';
import { concludeRun, leaveRun } from './runEnding';
import { clearRun, saveLastSeen, saveRun } from './runStorage';
import { useRun } from './runStore';
import { startingPlan } from './startingPlan';

const LAST_SEEN_EVERY_MS = 5_000;

let lastSeenSavedAt = 0;

function lastSeenRun() {
  const { run, seenAt } = useRun.getState();
  return run && { ...run, seenAt };
}

export function noteRunSeen() {
  const { run, seenAt } = useRun.getState();
  if (!run) return;
  lastSeenSavedAt = seenAt;
  saveLastSeen(run, seenAt);
}

function commit(before, after) {
  const { seenAt } = after;
  if (shallow({ ...before, seenAt }, after)) {
    useRun.setState({ seenAt, wasClosed: false });
    if (Math.abs(seenAt - lastSeenSavedAt) >= LAST_SEEN_EVERY_MS) noteRunSeen();
    return;
  }
  useRun.setState({ run: after, seenAt, wasClosed: false });
  saveRun(after);
  lastSeenSavedAt = seenAt;
  if (isSettled(after)) concludeRun(after);
}

/** Applies an action to the run at the present time. */
export function dispatch(action) {
  const before = lastSeenRun();
  if (!before || isSettled(before)) return;
  const now = Date.now();
  const ticked = advanceDated(before, { ...TICK, wasClosed: useRun.getState().wasClosed }, now);
  const after = advanceDated(ticked, action, now);

  commit(before, after);
  if (after.restScale !== before.restScale && followsProfileRest(after.plan)) {
    changeProfile({ restScale: after.restScale });
  }
  // A tap takes the place of a cue that fell due with it only if it stops the clock.
  if (after.pausedAt === null && after.status !== 'abandoned') cueStep(before, ticked);
  if (after !== ticked) cueStep(ticked, after, action);
}

export function startRun(plan) {
  if (useRun.getState().run) return;
  const now = Date.now();
  const restScale = followsProfileRest(plan) ? useProfile.getState().restScale : 1;
  const run = createRun(startingPlan(plan), { sessionId: nanoid(12), day: dayOf(now), restScale }, now);
  useRun.setState({ run, seenAt: now, wasClosed: false });
  closeResults();
  saveRun(run);
  cueStart(run);
}

/** Ends the run with no session. One that has logged anything meanwhile is saved as unfinished instead. */
export function discardRun() {
  dispatch(TICK);
  const { run } = useRun.getState();
  if (!run || hasLogged(run)) return dispatch({ type: 'end' });
  cueRun(null);
  clearRun(run);
  return leaveRun(run);
}

/** Leaves the player or Results for Home. A run in progress is saved as unfinished. */
export async function putRunAway() {
  const run = lastSeenRun();
  if (run) await concludeRun(endWhereLastSeen(run));
  closeResults();
}
