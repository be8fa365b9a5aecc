import { useEffect } from 'react';
import { afterPaint } from '../services/afterPaint';
import { isInForeground, onForegroundChange } from '../services/foreground';

// About 30 a second, whatever the screen's rate, which leaves time for taps and spares the battery.
const MIN_FRAME_MS = 30;

/** Calls `paint(elapsedMs)` once, or frame by frame for `durationMs`, with no render. */
export function useFrames(paint, durationMs = 0) {
  useEffect(() => {
    let start;
    let frame;
    let paintedAt = -Infinity;
    function step(time) {
      start ??= time;
      if (time - paintedAt >= MIN_FRAME_MS) {
        paintedAt = time;
        paint(time - start);
      }
      if (paintedAt - start < durationMs) frame = requestAnimationFrame(step);
    }
    // Under Android's service, frames would go on in a pocket.
    function follow(inForeground) {
      cancelAnimationFrame(frame);
      if (inForeground) frame = requestAnimationFrame(step);
    }
    // Text is painted first, so digits never wait for a drawing.
    const callOff = afterPaint(() => follow(isInForeground()));
    const stopFollowing = onForegroundChange(follow);
    return () => {
      callOff();
      stopFollowing();
      follow(false);
    };
  }, [paint, durationMs]);
}
