import { REST_ACTIONS, RUN_ACTIONS, SET_ACTIONS } from './actions';
import { catchUp, holdsSets } from './clock';
import { openWithGetReady } from './phases';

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
    waited: false,
    sets: [],
    splitsMs: [],
    status: null,
  };
  return openWithGetReady(unopened, now);
}

function isAllowed(run, { type, phaseSerial }, now) {
  if (run.phase === 'done') return false;
  if (type in RUN_ACTIONS) return true;
  return phaseSerial === run.phaseSerial && (type in REST_ACTIONS || !holdsSets(run, now));
}

/** The action that only lets time pass. */
export const TICK = { type: 'tick' };

const ACTIONS = new Map(Object.entries({ ...SET_ACTIONS, ...REST_ACTIONS, ...RUN_ACTIONS }));

/** The engine: the next run from a run, an action and the time. The same object if nothing changes. */
export function advance(seenRun, action, now) {
  const apply = ACTIONS.get(action.type);
  if (!apply) throw new Error(`Unknown action: ${action.type}`);
  const run = catchUp(seenRun, now);
  if (!isAllowed(run, action, now)) return run;
  const next = apply(run, action, now);
  return next === run ? run : { ...next, touchedAt: now };
}

/** Ends a run with nothing counted for the time since it was last seen. */
export const endWhereLastSeen = (run) => advance(run, { type: 'end' }, run.seenAt);
