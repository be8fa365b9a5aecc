import { nanoid } from 'nanoid/non-secure';
import { shallow } from 'zustand/shallow';
import { advance, createRun, followsProfileRest, isFinishInDoubt, TICK } from '@/features/engine';
import { changeProfile, useProfile } from '@/features/profile/services/profileStore';
import { addSession } from '@/features/sessions/services/sessionStore';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { dayOf } from '@/shared/utils/days';
import { flushWrites } from '@/storage/writing';
import { withRightDate } from '../utils/runDate';
import { giveFeedback, giveOpeningFeedback } from './runFeedback';
import { clearRun, saveRun, saveSighting } from './runStorage';
import { useRun } from './runStore';

const SIGHTING_EVERY_MS = 5_000;

let sightingSavedAt = 0;

function lastSeenRun() {
  const { run, seenAt } = useRun.getState();
  return run && { ...run, seenAt };
}

/** Turns a finished run into its session. The run is stored first, so a kill at any point loses nothing. */
export async function concludeRun(run) {
  await flushWrites();
  if (useRun.getState().run !== run) return;
  addSession(sessionOfRun(run));
  clearRun();
  useRun.setState({
    run: null,
    resultsId: run.status === 'completed' ? run.sessionId : null,
    ranOutAt: run.openedByClock ? run.phaseOpenedAt : 0,
  });
}

export function noteRunSeen() {
  const { run, seenAt } = useRun.getState();
  if (!run) return;
  sightingSavedAt = seenAt;
  saveSighting(run, seenAt);
}

function commit(before, after) {
  const { seenAt } = after;
  if (shallow({ ...before, seenAt }, after)) {
    useRun.setState({ seenAt, askingIfFinished: false });
    if (Math.abs(seenAt - sightingSavedAt) >= SIGHTING_EVERY_MS) noteRunSeen();
    return;
  }
  useRun.setState({ run: after, seenAt, askingIfFinished: false });
  saveRun(after);
  if (after.phase === 'done') concludeRun(after);
}

const step = (run, action, now) => withRightDate(run, advance(run, action, now));

/** Applies an action to the run at the present time. */
export function dispatch(action) {
  const before = lastSeenRun();
  if (!before || before.phase === 'done') return;
  const now = Date.now();
  if (isFinishInDoubt(before, now, useRun.getState().restoredAt)) {
    useRun.setState({ askingIfFinished: true });
    return;
  }
  const ticked = step(before, TICK, now);
  const after = step(ticked, action, now);
  const tap = after === ticked ? null : action;
  commit(before, after);
  if (after.restScale !== before.restScale && followsProfileRest(after.plan)) {
    changeProfile({ restScale: after.restScale });
  }
  giveFeedback(before, after, tap);
}

export function startRun(plan) {
  if (useRun.getState().run) return;
  const now = Date.now();
  const restScale = followsProfileRest(plan) ? useProfile.getState().restScale : 1;
  const run = createRun(plan, { sessionId: nanoid(12), day: dayOf(now), restScale }, now);
  useRun.setState({ run, seenAt: now, restoredAt: 0, resultsId: null });
  saveRun(run);
  giveOpeningFeedback(run);
}

/** The answer to "did you finish?" for a run that ended unseen. */
export function answerIfFinished(finished) {
  if (!useRun.getState().askingIfFinished) return;
  const before = lastSeenRun();
  commit(
    before,
    finished ? advance(before, TICK, Date.now()) : advance(before, { type: 'end' }, before.seenAt),
  );
}

export const closeResults = () => useRun.setState({ resultsId: null });
