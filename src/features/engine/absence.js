import { endsByItself, waitingSince } from './clock';
import { ABSENCE_MS } from './limits';

export const hasWaitedLong = (run, now) =>
  run.phase !== 'done' && !endsByItself(run) && now - waitingSince(run) > ABSENCE_MS;
