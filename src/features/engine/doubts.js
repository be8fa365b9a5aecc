// A stretch of time that the app cannot vouch for is neither kept nor dropped by itself. It goes into the run's
// `doubts`, the clock runs on, and the run becomes a session only once each has been answered.
import { end } from './actions';
import { catchUp, endsByItself, waitingSince } from './clock';
import { ABSENCE_MS, LONGEST_DEAD_MS } from './limits';
import { keepingSets, withActiveMs } from './phases';
import { spanOfSet } from './plan';
import { isMaxHold } from './position';

const isUnseen = ({ lastSeen }) => Boolean(lastSeen);

const isOnTheClock = (run) =>
  run.phase === 'work' && run.pausedAt === null && (endsByItself(run) || isMaxHold(run));

/** Whether a clock with no cap was stopped only because it had run for hours. */
const hasRunAway = (before, { plan, sets }) =>
  sets
    .slice(before.sets.length)
    .some(
      ({ outcome }, index) =>
        outcome === 'cut' && !spanOfSet(plan, before.sets.length + index).section.capSec,
    );

function kindOfAbsence(before, after, wasClosed) {
  if (hasRunAway(before, after)) return 'ranAway';
  if (after.seenAt - before.seenAt <= LONGEST_DEAD_MS) return null;
  const passedWork = after.sets.length > before.sets.length || isOnTheClock(after);
  if (wasClosed && passedWork) return 'closed';
  return after.phase === 'done' && after.seenAt - after.phaseOpenedAt > ABSENCE_MS ? 'endedUnseen' : null;
}

/** The run as it was before the time that nobody saw. */
function backTo(run, { lastSeen: { setsLogged, ...state } }) {
  return { ...run, ...state, ...keepingSets(run, setsLogged) };
}

/** A clock that was wrongly ahead and is set right takes the unseen time back with it. */
function beforeWrongClock(run, now) {
  const doubt = run.doubts.find(isUnseen);
  const isUndone = now < run.seenAt && doubt?.lastSeen.touchedAt === run.touchedAt;
  return isUndone ? backTo(withoutDoubt(run, doubt), doubt) : run;
}

const withoutDoubt = (run, doubt) => ({ ...run, doubts: run.doubts.filter((other) => other !== doubt) });

/** `catchUp`, noting any stretch that is in doubt. `wasClosed` if the app has not run since it saw the run. */
export function catchUpDoubting(seenRun, now, wasClosed) {
  const before = beforeWrongClock(seenRun, now);
  const after = catchUp(before, now);
  if (before.phase === 'done' || before.doubts.some(isUnseen)) return after;
  const kind = kindOfAbsence(
    before,
    after,
    wasClosed || seenRun.doubts.some((doubt) => doubt.kind === 'closed'),
  );
  if (!kind) return after;
  const { sessionId, plan, day, sets, doubts, ...state } = before;
  // The app may have watched a forgotten clock, but nobody else did.
  if (kind === 'ranAway') state.seenAt = Math.max(waitingSince(before), before.phaseStartedAt);
  return { ...after, doubts: [{ kind, lastSeen: { ...state, setsLogged: sets.length } }, ...after.doubts] };
}

function countLongSet(run, { setNumber, tookMs }) {
  const set = run.sets[setNumber];
  const counted = withActiveMs(run, tookMs - set.durationSec * 1000, setNumber);
  return {
    ...counted,
    startedAt: Math.min(run.startedAt, run.phaseOpenedAt - counted.activeMs),
    sets: run.sets.map((other) =>
      other === set ? { ...set, durationSec: Math.round(tookMs / 1000) } : other,
    ),
  };
}

function dropLongSet(run, { setNumber }) {
  const leaveOut = (set, number) =>
    number === setNumber && set.countsUp ? { ...set, outcome: 'passed' } : set;
  return { ...run, waited: true, sets: run.sets.map(leaveOut) };
}

function dropUnseen(run, doubt, now) {
  const seen = backTo(run, doubt);
  if (run.phase === 'done') return { ...end(seen, seen.seenAt), seenAt: now };
  return catchUp({ ...seen, pausedAt: seen.seenAt, touchedAt: seen.seenAt }, now);
}

/** Settles the first doubt. `counts` is the trainee's Yes. */
export function answerDoubt(asked, counts, now) {
  const [doubt] = asked.doubts;
  if (!doubt) return asked;
  const run = withoutDoubt(asked, doubt);
  if (isUnseen(doubt)) return counts ? run : dropUnseen(run, doubt, now);
  return counts ? countLongSet(run, doubt) : dropLongSet(run, doubt);
}
