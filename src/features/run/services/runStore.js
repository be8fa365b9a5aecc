import { create } from 'zustand';

export const NO_RUN = { run: null, seenAt: 0, wasClosed: false };

/**
 * `run` changes only when something happens; a tick moves `seenAt` alone, so only the clock redraws.
 * `wasClosed` holds from reading a stored run until its first tick.
 */
export const useRun = create(() => NO_RUN);
