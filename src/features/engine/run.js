import { REST_ACTIONS, RUN_ACTIONS, SET_ACTIONS } from './actions';
import { holdsSets } from './clock';
import { answerDoubt, catchUpDoubting } from './doubts';
import { openWithGetReady, setOfBlock, UNREACHED } from './phases';
import { blockOfSet, expectedSec, setCount, spanOfSet, spansOf } from './plan';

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
    sectionsMs: plan.sections.map(() => 0),
    waited: false,
    sets: [],
    splitsMs: [],
    doubts: [],
    status: null,
  };
  return openWithGetReady(unopened, now);
}

function isAllowed(run, { type, phaseSerial }, now) {
  if (type in ANSWERS) return true;
  if (run.phase === 'done') return false;
  if (type in RUN_ACTIONS) return true;
  return phaseSerial === run.phaseSerial && (type in REST_ACTIONS || !holdsSets(run, now));
}

/** The action that only lets time pass. With `wasClosed`, the app was not running meanwhile. */
export const TICK = { type: 'tick' };

const ANSWERS = { answerDoubt: (run, { counts }, now) => answerDoubt(run, counts, now) };

const ACTIONS = new Map(Object.entries({ ...SET_ACTIONS, ...REST_ACTIONS, ...RUN_ACTIONS, ...ANSWERS }));

/** The engine: the next run from a run, an action and the time. The same object if nothing changes. */
export function advance(seenRun, action, now) {
  const apply = ACTIONS.get(action.type);
  if (!apply) throw new Error(`Unknown action: ${action.type}`);
  const run = catchUpDoubting(seenRun, now, action.wasClosed);
  if (!isAllowed(run, action, now)) return run;
  const next = apply(run, action, now);
  // An answer does not take the run up again, which may move its date.
  return next === run || action.type in ANSWERS ? next : { ...next, touchedAt: now };
}

/** Ends a run where nobody can be asked: with nothing that is in doubt, and no time since it was last seen. */
export function endWhereLastSeen(seenRun) {
  let run = advance(seenRun, { type: 'end' }, seenRun.seenAt);
  while (run.doubts.length > 0) run = answerDoubt(run, false, run.seenAt);
  return run;
}

/** Whether the run can become a session. */
export const isSettled = (run) => run.phase === 'done' && run.doubts.length === 0;

/** The finished run of a plan that was done as written in `activeSec`, without the app. */
export function runAsPlanned(plan, start, activeSec, now) {
  const expected = spansOf(plan).map(({ section }) =>
    Math.min(activeSec, expectedSec({ ...plan, sections: [section] }, 1) || 1),
  );
  // The sections keep their planned times if those fit, and otherwise share what there is.
  const share = activeSec / expected.reduce((sum, seconds) => sum + seconds);
  const sectionsMs = expected.map((seconds) =>
    Math.round(1000 * seconds * (expected.length > 1 ? Math.min(1, share) : share)),
  );
  const sets = Array.from({ length: setCount(plan) }, (_, setNumber) => {
    const [block, { section, first, index }] = [blockOfSet(plan, setNumber), spanOfSet(plan, setNumber)];
    if (section.untilMissed && (setNumber - first + 1) * block.timeSec * 1000 > sectionsMs[index])
      return UNREACHED;
    return { ...setOfBlock(block, block.reps), durationSec: block.holdSec ?? block.timeSec ?? 0 };
  });
  return {
    ...createRun(plan, start, now),
    phase: 'done',
    status: 'completed',
    activeMs: activeSec * 1000,
    sectionsMs,
    sets,
  };
}
