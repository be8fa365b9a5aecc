import { advance, canFinishForToday, hasWaitedLong, TICK } from '@/features/engine';
import { dayOf } from '@/shared/utils/days';

/** A challenge's sets belong to the date that they were done on, so on a later one it can only be put away. */
export const isPastItsDate = (run, now) =>
  canFinishForToday(run) && hasWaitedLong(run, now) && dayOf(now) > run.day;

const PUTTING_AWAY = ['tick', 'answerDoubt', 'finishForToday', 'end'];

/** The engine's step, with the rules for a run's date. */
export function advanceDated(run, action, now) {
  const isRefused = isPastItsDate(run, now) && !PUTTING_AWAY.includes(action.type);
  return withRightDate(run, advance(run, isRefused ? TICK : action, now));
}

/** `after`, dated anew if the clock was set back, or if it was taken up on a later date after a long wait. */
function withRightDate(before, after) {
  const now = after.seenAt;
  // A run that is only put away ends where it was left.
  const isTakenUp =
    hasWaitedLong(before, now) && (after.phase === 'done' ? after.phaseOpenedAt : after.touchedAt) === now;
  const startedAt = isTakenUp && dayOf(now) > after.day ? now : after.startedAt;
  return startedAt === before.startedAt ? after : { ...after, startedAt, day: dayOf(startedAt) };
}
