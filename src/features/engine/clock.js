import { SETTLING_MS } from './limits';
import { closePhase } from './phases';

const TIMESTAMPS = ['startedAt', 'touchedAt', 'phaseOpenedAt', 'phaseStartedAt', 'phaseEndsAt', 'pausedAt'];

export function shift(run, fields, byMs) {
  const moved = fields.filter((field) => run[field] !== null).map((field) => [field, run[field] + byMs]);
  return { ...run, ...Object.fromEntries(moved) };
}

/** Whether the phase will end by itself. */
export const isCountingDown = (run) => run.phaseEndsAt !== null && run.pausedAt === null;

const passDeadline = (run) => ({ ...closePhase(run, run.phaseEndsAt), openedByClock: true });

export const isSettling = (run, now) => run.openedByClock && now - run.phaseOpenedAt < SETTLING_MS;

/** Whether the controls that log or end a set are refused. */
export const holdsSets = (run, now) => run.pausedAt !== null || isSettling(run, now);

/** Brings a run to `now`: through every deadline that has passed, or back with a clock that was set back. */
export function catchUp(seenRun, now) {
  let run = now < seenRun.seenAt ? shift(seenRun, TIMESTAMPS, now - seenRun.seenAt) : seenRun;
  while (isCountingDown(run) && run.phaseEndsAt <= now) run = passDeadline(run);
  return run.seenAt === now ? run : { ...run, seenAt: now };
}

/** The run as it will be at each coming deadline, up to its end or the first set that needs a tap. */
export function comingPhases(run) {
  const coming = [];
  for (let next = run; isCountingDown(next); coming.push(next)) next = passDeadline(next);
  return coming;
}
