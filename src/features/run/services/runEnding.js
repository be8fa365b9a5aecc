import { isSettled } from '@/features/engine';
import {
  addSession,
  findSession,
  isReadSince,
  readHistory,
  useSessions,
} from '@/features/sessions/services/sessionStore';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { monthOf } from '@/shared/utils/days';
import { clearRun, saveResultsId } from './runStorage';
import { NO_RUN, useRun } from './runStore';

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

export function leaveRun(run) {
  if (useRun.getState().run?.sessionId !== run.sessionId) return;
  const resultsId = run.status === 'completed' ? run.sessionId : null;
  saveResultsId(resultsId);
  useRun.setState({ ...NO_RUN, resultsId, ranOutAt: run.openedByClock ? run.phaseOpenedAt : 0 });
}

export const concludeRun = (run) => keepAsSession(run).then(() => leaveRun(run));

/** A run whose last write failed comes back after a kill, though its session was saved. */
export function dropRunIfSaved() {
  const { run } = useRun.getState();
  if (run && !isSettled(run) && savedSessionOf(run)) concludeRun(run);
}

export function showResults(sessionId) {
  saveResultsId(sessionId);
  useRun.setState({ resultsId: sessionId, ranOutAt: 0 });
}

export const closeResults = () => showResults(null);
