import { nanoid } from 'nanoid/non-secure';
import { shallow } from 'zustand/shallow';
import { stopCues } from '@/features/cues/services/cuePlayback';
import { advance, createRun, followsProfileRest, hasLogged, isFinishInDoubt, TICK } from '@/features/engine';
import { changeProfile, useProfile } from '@/features/profile/services/profileStore';
import {
  addSession,
  findSession,
  isReadSince,
  readHistory,
  useSessions,
} from '@/features/sessions/services/sessionStore';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { dayOf, monthOf } from '@/shared/utils/days';
import { withRightDate } from '../utils/runDate';
import { giveFeedback, giveOpeningFeedback } from './runFeedback';
import { clearRun, saveLastSeen, saveResultsId, saveRun } from './runStorage';
import { NO_RUN, useRun } from './runStore';
import { startingPlan } from './startingPlan';

const LAST_SEEN_EVERY_MS = 5_000;

let lastSeenSavedAt = 0;

function lastSeenRun() {
  const { run, seenAt } = useRun.getState();
  return run && { ...run, seenAt };
}

function savedSessionOf({ day, sessionId }) {
  const months = useSessions.getState().months.filter(({ month }) => month >= monthOf(day));
  return findSession(
    months.flatMap(({ sessions }) => sessions),
    sessionId,
  );
}

/** The stored run is removed only once its session is stored, so a kill at any point loses nothing. */
export async function keepAsSession(run) {
  if (!isReadSince(useSessions.getState(), run.day)) await readHistory(monthOf(run.day));
  addSession(savedSessionOf(run) ?? sessionOfRun(run)).then(() => clearRun(run));
}

function leaveRun(run) {
  if (useRun.getState().run?.sessionId !== run.sessionId) return;
  const resultsId = run.status === 'completed' ? run.sessionId : null;
  saveResultsId(resultsId);
  useRun.setState({ ...NO_RUN, resultsId, ranOutAt: run.openedByClock ? run.phaseOpenedAt : 0 });
}

export const concludeRun = (run) => keepAsSession(run).then(() => leaveRun(run));

/** A run whose last write failed comes back after a kill, though its session was saved. */
export function dropRunIfSaved() {
  const { run } = useRun.getState();
  if (run && run.phase !== 'done' && savedSessionOf(run)) concludeRun(run);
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
    useRun.setState({ seenAt, askingIfFinished: false });
    if (Math.abs(seenAt - lastSeenSavedAt) >= LAST_SEEN_EVERY_MS) noteRunSeen();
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

  commit(before, after);
  if (after.restScale !== before.restScale && followsProfileRest(after.plan)) {
    changeProfile({ restScale: after.restScale });
  }
  // A tap takes the place of a cue that fell due with it only if it stops the clock.
  if (after.pausedAt === null && after.status !== 'abandoned') giveFeedback(before, ticked);
  if (after !== ticked) giveFeedback(ticked, after, action);
}

export function startRun(plan) {
  if (useRun.getState().run) return;
  const now = Date.now();
  const restScale = followsProfileRest(plan) ? useProfile.getState().restScale : 1;
  const run = createRun(startingPlan(plan), { sessionId: nanoid(12), day: dayOf(now), restScale }, now);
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

/** Ends the run with no session. One that has logged anything meanwhile is saved as unfinished instead. */
export function discardRun() {
  dispatch(TICK);
  const { run } = useRun.getState();
  if (!run || hasLogged(run)) return dispatch({ type: 'end' });
  stopCues();
  clearRun(run);
  return leaveRun(run);
}

export function showResults(sessionId) {
  saveResultsId(sessionId);
  useRun.setState({ resultsId: sessionId, ranOutAt: 0 });
}

export const closeResults = () => showResults(null);

/** Leaves the player or Results for Home. A run in progress is saved as unfinished. */
export async function putRunAway() {
  const run = lastSeenRun();
  if (run) await concludeRun(advance(run, { type: 'end' }, run.seenAt));
  closeResults();
}
