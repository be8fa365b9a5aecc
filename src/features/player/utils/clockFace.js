import { phaseLengthMs, secondsLeft } from '@/features/engine';
import { minutesAndSeconds } from '@/shared/utils/durations';

const PLAIN_SECONDS_BELOW_MS = 100_000;

export const showsPlainSeconds = (run) => phaseLengthMs(run) < PLAIN_SECONDS_BELOW_MS;

export function clockText(run, now) {
  const seconds = secondsLeft(run, now);
  return showsPlainSeconds(run) ? String(seconds) : minutesAndSeconds(seconds);
}
