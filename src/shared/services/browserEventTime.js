let lastBehindMs = Infinity;
let sleptMs = 0;

/**
 * When a browser's event happened, in milliseconds, however late it is handled. The events' clock can stand
 * still while the device sleeps, so whatever it has lost against the wall clock is added.
 */
export function timeOfBrowserEvent({ timeStamp }) {
  const behindMs = Date.now() - new Event('now').timeStamp;
  sleptMs += Math.max(0, behindMs - lastBehindMs);
  lastBehindMs = behindMs;
  return timeStamp + sleptMs;
}
