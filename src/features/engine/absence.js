import { catchUp, isCountingDown } from './clock';
import { ABSENCE_MS } from './limits';

/** Since when a paused or waiting run has needed the trainee. */
export const waitingSince = (run) => Math.max(run.phaseOpenedAt, run.touchedAt);

export const hasWaitedLong = (run, now) =>
  run.phase !== 'done' && !isCountingDown(run) && now - waitingSince(run) > ABSENCE_MS;

/** Whether the run reached its end unseen, so long ago that only the trainee knows if it was finished. */
export function endedLongAgo(run, now) {
  if (run.phase === 'done' || now - run.seenAt <= ABSENCE_MS) return false;
  const caughtUp = catchUp(run, now);
  return caughtUp.phase === 'done' && now - caughtUp.phaseOpenedAt > ABSENCE_MS;
}
