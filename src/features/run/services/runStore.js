import { create } from 'zustand';
import { advance } from '@/features/engine';
import { addSession, findSession, useSessions } from '@/features/sessions/services/sessionStore';
import { sessionOfRun } from '@/features/sessions/utils/sessionOfRun';
import { KEY } from '@/storage/keyRegistry';
import { clearRun, readRun } from './runStorage';

const IDLE = { run: null, seenAt: 0, restoredAt: 0, askingIfFinished: false, resultsId: null, ranOutAt: 0 };

/**
 * `run` changes only when something happens; a tick moves `seenAt` alone, so only the clock redraws.
 * `resultsId` is the session whose results are showing, and `ranOutAt` when its clock ended it.
 */
export const useRun = create(() => IDLE);

export const storedRun = {
  key: KEY.run,
  /** Needs the sessions loaded. */
  async load() {
    const stored = await readRun();
    if (!stored) return;
    const { run, seenAt } = stored;
    // It could not be read until now, and another run has begun meanwhile.
    if (useRun.getState().run) addSession(sessionOfRun(advance(run, { type: 'end' }, seenAt)));
    else if (run.phase !== 'done' && findSession(useSessions.getState().sessions, run.sessionId)) clearRun();
    else useRun.setState({ ...stored, restoredAt: Date.now() });
  },
  forget: () => useRun.setState(IDLE),
};
