import { useEffect, useState } from 'react';

/** Milliseconds since the animation began, updated each frame while `playing`, up to `durationMs`. */
export function useAnimationTime(playing, durationMs = Infinity) {
  const [elapsed, setElapsed] = useState(0);
  useEffect(() => {
    if (!playing) return undefined;
    let start;
    let frame = requestAnimationFrame(function step(time) {
      start ??= time;
      setElapsed(Math.min(time - start, durationMs));
      if (time - start < durationMs) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [playing, durationMs]);
  return elapsed;
}
