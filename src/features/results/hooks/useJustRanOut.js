import { useEffect, useState } from 'react';
import { SETTLING_MS } from '@/features/engine';
import { useRun } from '@/features/run/services/runStore';

/** True for the first moment after a run's clock ended it, when a tap is still meant for the player. */
export function useJustRanOut() {
  const [remainingMs, setRemainingMs] = useState(() =>
    Math.min(SETTLING_MS, useRun.getState().ranOutAt + SETTLING_MS - Date.now()),
  );
  useEffect(() => {
    if (remainingMs <= 0) return undefined;
    const timer = setTimeout(() => setRemainingMs(0), remainingMs);
    return () => clearTimeout(timer);
  }, [remainingMs]);
  return remainingMs > 0;
}
