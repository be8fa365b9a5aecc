import { useEffect } from 'react';
import { isInForeground, onForegroundChange } from '../services/foreground';

/** Calls `paint(elapsedMs)` at once and then every frame for `durationMs`, with no render. */
export function useFrames(paint, durationMs) {
  useEffect(() => {
    paint(0);
    if (!durationMs) return undefined;
    let start;
    let frame;
    function step(time) {
      start ??= time;
      paint(time - start);
      if (time - start < durationMs) frame = requestAnimationFrame(step);
    }
    // Under Android's service, frames would go on in a pocket.
    function follow(inForeground) {
      cancelAnimationFrame(frame);
      if (inForeground) frame = requestAnimationFrame(step);
    }
    follow(isInForeground());
    const stopFollowing = onForegroundChange(follow);
    return () => {
      stopFollowing();
      follow(false);
    };
  }, [paint, durationMs]);
}
