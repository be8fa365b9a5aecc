import { isCountingDown, waitingSince } from './clock';
import { ABSENCE_MS } from './limits';

export const hasWaitedLong = (run, now) =>
  run.phase !== 'done' && !isCountingDown(run) && now - waitingSince(run) > ABSENCE_MS;
