const GAP_MS = 150;
const IOS_BUZZ_MS = 400;

/** A cue's pulses in the form that `platform` takes. */
export function vibrationPattern(pulsesMs, platform) {
  // iOS takes the delays between the starts of its fixed buzzes.
  if (platform === 'ios') return pulsesMs.map((_, index) => (index === 0 ? 0 : IOS_BUZZ_MS + 2 * GAP_MS));
  const onAndOff = pulsesMs.flatMap((pulse) => [GAP_MS, pulse]).slice(1);
  // Android starts with a wait, and the web with a pulse.
  return platform === 'android' ? [0, ...onAndOff] : onAndOff;
}
