let loading;

/** CanvasKit is 8 MB, so it loads on first use and no text waits for it. */
export function loadSkia() {
  loading ??= import('./canvasKit').then(({ startCanvasKit }) => startCanvasKit());
  return loading;
}
