import { currentSection, isMaxHold, phaseLengthMs, secondsLeft, secondsUp } from '@/features/engine';
import { clockDuration, PLAIN_SECONDS_BELOW } from '@/shared/utils/durations';

const isCountingUp = (run) => run.phaseEndsAt === null;

/** A section for time is always in minutes, since that is how its result reads. */
export const showsPlainSeconds = (run, now) =>
  isCountingUp(run)
    ? isMaxHold(run) && secondsUp(run, now) < PLAIN_SECONDS_BELOW
    : phaseLengthMs(run) < PLAIN_SECONDS_BELOW * 1000;

export function clockText(run, now) {
  const seconds = secondsLeft(run, now) ?? secondsUp(run, now);
  return showsPlainSeconds(run, now) ? String(seconds) : clockDuration(seconds);
}

/** How many characters the clock needs room for. */
export const clockWidth = (run, now) =>
  (isCountingUp(run) ? clockText(run, now) : clockText({ ...run, pausedAt: null }, run.phaseStartedAt))
    .length;

/** A countdown's ring drains. A count-up's fills toward its cap, or else once a minute. */
export function ringFraction(run, now) {
  if (!isCountingUp(run)) return (1000 * secondsLeft(run, now)) / phaseLengthMs(run);
  return (secondsUp(run, now) / (currentSection(run).capSec ?? 60)) % 1;
}
