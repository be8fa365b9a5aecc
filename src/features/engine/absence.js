import { clockRunsUntil, isCountingDown, waitingSince } from './clock';
import { ABSENCE_MS, LONGEST_DEAD_MS } from './limits';

export const hasWaitedLong = (run, now) =>
  run.phase !== 'done' && !isCountingDown(run) && now - waitingSince(run) > ABSENCE_MS;

/** Whether the run reached its end unseen, in such a way that only the trainee knows if it was finished. */
export function isFinishInDoubt(run, now, launchedAt) {
  if (run.phase === 'done' || now - run.seenAt <= LONGEST_DEAD_MS) return false;
  const { at, finishes } = clockRunsUntil(run);
  if (!finishes || at > now) return false;
  return now - at > ABSENCE_MS || (at <= launchedAt && at - run.seenAt > LONGEST_DEAD_MS);
}
