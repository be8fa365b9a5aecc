import { isSettled } from '@/features/engine';
import { showResults } from '@/features/sessions/services/openResults';
import {
  addSession,
  findSession,
  isReadSince,
  readHistory,
  useSessions,
} from '@/features/sessions/services/sessionStore';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { monthOf } from '@/shared/utils/days';
import { clearRun } from './runStorage';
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
  showResults(run.status === 'completed' ? run.sessionId : null, run.openedByClock ? run.phaseOpenedAt : 0);
  useRun.setState(NO_RUN);
}

export const concludeRun = (run) => keepAsSession(run).then(() => leaveRun(run));

/** A run whose last write failed comes back after a kill, though its session was saved. */
export function dropRunIfSaved() {
  const { run } = useRun.getState();
  if (run && !isSettled(run) && savedSessionOf(run)) concludeRun(run);
}
