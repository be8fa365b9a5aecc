import { useEffect, useState } from 'react';

/** True for the first `ms` after mounting. Like `useState`, it also takes a function. */
export function useIsWithin(ms) {
  const [remainingMs, setRemainingMs] = useState(ms);
  useEffect(() => {
    if (remainingMs <= 0) return undefined;
    const timer = setTimeout(() => setRemainingMs(0), remainingMs);
    return () => clearTimeout(timer);
  }, [remainingMs]);
  return remainingMs > 0;
}
