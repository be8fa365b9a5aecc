/** Calls `callback` once the coming frame has been painted. Returns a function that calls it off. */
export function afterPaint(callback) {
  let timer;
  // A timeout set in a frame runs after that frame is painted.
  const frame = requestAnimationFrame(() => (timer = setTimeout(callback, 0)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
