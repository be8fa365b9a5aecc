import { create } from 'zustand';
import { findSession, useSessions } from '@/features/sessions/services/sessionStore';
import { KEY } from '@/storage/keyRegistry';
import { clearRun, readRun } from './runStorage';

const IDLE = { run: null, seenAt: 0, askingIfFinished: false, resultsId: null };

/**
 * `run` changes only when something happens; a tick moves `seenAt` alone, so only the clock redraws.
 * `resultsId` is the session whose results are showing.
 */
export const useRun = create(() => IDLE);

export const storedRun = {
  key: KEY.run,
  /** Needs the sessions loaded. */
  async load() {
    const stored = await readRun();
    if (!stored || useRun.getState().run) return;
    const isSaved = findSession(useSessions.getState().sessions, stored.run.sessionId);
    if (isSaved && stored.run.phase !== 'done') clearRun();
    else useRun.setState(stored);
  },
  forget: () => useRun.setState(IDLE),
};
