import { LONGEST_CAP_SEC, SETTLING_MS } from './limits';
import { closePhase, cutSection } from './phases';
import { spanOfSet } from './plan';
import { isForTime, isWaitedThrough } from './position';

const TIMESTAMPS = ['startedAt', 'touchedAt', 'phaseOpenedAt', 'phaseStartedAt', 'phaseEndsAt', 'pausedAt'];

export function shift(run, fields, byMs) {
  const moved = fields.filter((field) => run[field] !== null).map((field) => [field, run[field] + byMs]);
  return { ...run, ...Object.fromEntries(moved) };
}

/** When a section for time reaches its cap. */
export function capAt(run) {
  if (!isForTime(run)) return Infinity;
  const { section, index } = spanOfSet(run.plan, run.sets.length);
  return run.phaseStartedAt + (section.capSec ?? LONGEST_CAP_SEC) * 1000 - run.sectionsMs[index];
}

/** When the phase will end by itself, or Infinity. */
export const deadlineOf = (run) =>
  run.pausedAt === null ? Math.min(run.phaseEndsAt ?? Infinity, capAt(run)) : Infinity;

export const endsByItself = (run) => deadlineOf(run) < Infinity;

export const isCountingDown = (run) => run.phaseEndsAt !== null && run.pausedAt === null;

function passDeadline(run) {
  const at = deadlineOf(run);
  return { ...(at === run.phaseEndsAt ? closePhase(run, at) : cutSection(run, at)), openedByClock: true };
}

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
  while (deadlineOf(run) <= now) run = passDeadline(run);
  return run.seenAt === now ? run : { ...run, seenAt: now };
}

/** The run as it will be at its next `count` deadlines, as far as its end or a set that needs a tap. */
export function comingPhases(run, count) {
  const coming = [];
  for (let next = run; endsByItself(next) && coming.length < count; coming.push(next))
    next = passDeadline(next);
  return coming;
}

/** When a run that is left alone stops changing, whether that `finishes` it, and the `run` by then. */
export function clockRunsUntil(run) {
  const last = comingPhases(run, Infinity).at(-1);
  return { at: waitingSince(last ?? run), finishes: last?.phase === 'done', run: last };
}
