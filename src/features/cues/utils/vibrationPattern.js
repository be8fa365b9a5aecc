const GAP_MS = 150;
const IOS_BUZZ_MS = 400;
// Android takes a pattern of fewer entries for touch feedback, which its user may have switched off.
const ANDROID_MIN_ENTRIES = 4;

/** A cue's pulses in the form that `platform` takes. */
export function vibrationPattern(pulsesMs, platform) {
  // iOS takes the delays between the starts of its fixed buzzes.
  if (platform === 'ios') return pulsesMs.map((_, index) => (index === 0 ? 0 : IOS_BUZZ_MS + 2 * GAP_MS));
  const onAndOff = pulsesMs.flatMap((pulse) => [GAP_MS, pulse]).slice(1);
  if (platform !== 'android') return onAndOff;
  // Android starts with a wait.
  const entries = [0, ...onAndOff];
  return Array.from({ length: Math.max(entries.length, ANDROID_MIN_ENTRIES) }, (_, at) => entries[at] ?? 0);
}

export const patternLengthMs = (pulsesMs) => pulsesMs.reduce((sum, pulse) => sum + GAP_MS + pulse, -GAP_MS);
