import { createContext, use } from 'react';
import { useRun } from '@/features/run/services/runStore';

export const PlayerContext = createContext(null);

/** `{ run, phase, act, palette }` and what `usePlayerSpace` gives. `act` dispatches an action for the phase on screen. */
export const usePlayer = () => use(PlayerContext);

/** `read(run, now)` at each tick. The caller redraws only when the answer changes. */
export function useReadout(read) {
  const { run } = usePlayer();
  return useRun((state) => read(run, state.run === run ? state.seenAt : run.seenAt));
}
