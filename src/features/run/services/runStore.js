import { create } from 'zustand';

export const NO_RUN = {
  run: null,
  seenAt: 0,
  restoredAt: 0,
  askingIfFinished: false,
  resultsId: null,
  ranOutAt: 0,
};

/**
 * `run` changes only when something happens; a tick moves `seenAt` alone, so only the clock redraws.
 * `resultsId` is the session whose results are showing, and `ranOutAt` when its clock ended it.
 */
export const useRun = create(() => NO_RUN);
