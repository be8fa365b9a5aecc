import { PHASE_ACTIONS, RUN_ACTIONS } from './actions';
import { catchUp } from './clock';
import { GET_READY_MS, TAP_GUARD_MS } from './limits';
import { openPhase, openWork } from './phases';

/** `day` is the local date, which the engine carries but never works out. */
export function createRun(plan, { sessionId, day, restScale }, now) {
  const unopened = {
    sessionId,
    plan,
    day,
    restScale,
    startedAt: now,
    seenAt: now,
    touchedAt: now,
    phase: 'ready',
    phaseSerial: 0,
    pausedAt: null,
    activeMs: 0,
    sets: [],
    splitsMs: [],
    countedAt: null,
    uncountedAt: null,
    status: null,
  };
  return plan.blocks[0].timeSec === null
    ? openWork(unopened, now)
    : openPhase(unopened, 'ready', now, GET_READY_MS);
}

const isMeantFor = (run, action, now) =>
  action.phaseSerial === run.phaseSerial && now - run.phaseOpenedAt >= TAP_GUARD_MS;

/** The run after `action` at `now`, or null if the action does not apply. `run` is caught up already. */
export function tryAction(run, action, now) {
  if (run.phase === 'done') return null;
  const apply = RUN_ACTIONS[action.type] ?? (isMeantFor(run, action, now) && PHASE_ACTIONS[action.type]);
  const next = apply ? apply(run, action, now) : run;
  if (next === run) return null;
  // While paused the run's clock is behind, but the tap guard and the end go by the real one.
  const phaseOpenedAt = next.phaseSerial === run.phaseSerial ? next.phaseOpenedAt : now;
  return { ...next, phaseOpenedAt, touchedAt: now };
}

/** The engine: the next run from a run, an action (null for a tick) and the time. */
export function advance(run, action, now) {
  const current = catchUp(run, now);
  return (action && tryAction(current, action, now)) ?? current;
}
