import { SETTLING_MS } from './limits';
import { closePhase, isWaitedThrough } from './phases';
import { blockOfSet, restSecAfterSet, setCount } from './plan';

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

/** Since when a paused or waiting run has needed the trainee. */
export const waitingSince = (run) => Math.max(run.phaseOpenedAt, run.touchedAt);

// Time that counts for nothing is given up first, so a clock that strays forward and back moves nothing.
const lastCountedAt = (run) =>
  run.pausedAt !== null || isWaitedThrough(run, run.seenAt) ? waitingSince(run) : run.seenAt;

/** Brings a run to `now`: through every deadline that has passed, or back with a clock that was set back. */
export function catchUp(seenRun, now) {
  const setBackMs = lastCountedAt(seenRun) - now;
  let run = setBackMs > 0 ? shift(seenRun, TIMESTAMPS, -setBackMs) : seenRun;
  while (isCountingDown(run) && run.phaseEndsAt <= now) run = passDeadline(run);
  return run.seenAt === now ? run : { ...run, seenAt: now };
}

/** The run as it will be at its next `count` deadlines, as far as its end or a set that needs a tap. */
export function comingPhases(run, count) {
  const coming = [];
  for (let next = run; isCountingDown(next) && coming.length < count; coming.push(next))
    next = passDeadline(next);
  return coming;
}

/** When a run that is left alone stops changing, and whether that `finishes` it. */
export function clockRunsUntil(run) {
  if (!isCountingDown(run)) return { at: waitingSince(run), finishes: false };
  const { plan, restScale } = run;
  const working = run.phase === 'work';
  let set = run.sets.length + (working ? 1 : 0);
  let seconds = working ? restSecAfterSet(plan, set - 1, restScale) : 0;
  for (; set < setCount(plan) && blockOfSet(plan, set).timeSec !== null; set += 1) {
    seconds += blockOfSet(plan, set).timeSec + restSecAfterSet(plan, set, restScale);
  }
  return { at: run.phaseEndsAt + seconds * 1000, finishes: set >= setCount(plan) };
}
