import { phaseLengthMs, secondsLeft } from '@/features/engine';
import { clockDuration, PLAIN_SECONDS_BELOW } from '@/shared/utils/durations';

export const showsPlainSeconds = (run) => phaseLengthMs(run) < PLAIN_SECONDS_BELOW * 1000;

export function clockText(run, now) {
  const seconds = secondsLeft(run, now);
  return showsPlainSeconds(run) ? String(seconds) : clockDuration(seconds);
}
