import { hasWaitedLong } from '@/features/engine';
import { dayOf } from '@/shared/utils/days';

/** `after`, dated anew if the clock was set back, or if it was taken up on a later date after a long wait. */
export function withRightDate(before, after) {
  const now = after.seenAt;
  // A run that is only put away ends where it was left.
  const isTakenUp =
    hasWaitedLong(before, now) && (after.phase === 'done' ? after.phaseOpenedAt : after.touchedAt) === now;
  const startedAt = isTakenUp && dayOf(now) > after.day ? now : after.startedAt;
  return startedAt === before.startedAt ? after : { ...after, startedAt, day: dayOf(startedAt) };
}
