// A cue is `{ kind, at, run, call? }`: its row of the cue table, its time, and the run just after it.
import {
  capAt,
  clockRunsUntil,
  comingPhases,
  currentBlock,
  currentSection,
  deadlineOf,
  elapsedMs,
  isCountingDown,
  isCountingRounds,
  phaseLengthMs,
} from '@/features/engine';
import { CUES } from '../constants/cueTable';

const COUNTDOWN_FROM = 3;
const MINUTE_MS = 60_000;

// iOS keeps 64 notifications: 14 are for reminders, and one for a cue that has just passed.
const MAX_SCHEDULED = 49;

const KIND_OF_PHASE = { ready: 'ready', work: 'work', rest: 'rest', done: 'finish' };

const CALLS = Object.entries(CUES).flatMap(([kind, { calls = {} }]) =>
  Object.entries(calls).map(([call, secondOf]) => ({ kind, call, secondOf })),
);

export const phaseCue = (run) => ({
  kind: KIND_OF_PHASE[run.phase],
  at: run.openedByClock ? run.phaseOpenedAt : run.seenAt,
  run,
});

/** Whether a set is timed, with half of its time on each side. */
export const switchesSides = ({ reps, timeSec, perSide }) => Boolean(perSide && timeSec) && reps === null;

/** The calls within the running phase. Of two at the same moment, the first in the table is made. */
function callsOf(run) {
  if (!isCountingDown(run)) return [];
  const block = currentBlock(run);
  const phase = {
    phase: run.phase,
    lengthSec: phaseLengthMs(run) / 1000,
    countsRounds: isCountingRounds(run),
    perSide: switchesSides(block),
    holdSec: block.holdSec,
  };
  return CALLS.filter(({ secondOf }) => secondOf(phase))
    .map(({ kind, call, secondOf }) => ({ kind, call, at: run.phaseStartedAt + secondOf(phase) * 1000, run }))
    .filter((cue, _, all) => cue === all.find(({ at }) => at === cue.at))
    .sort(byTime);
}

const byTime = (a, b) => a.at - b.at;

/** A call may fall between two of the clock's seconds. Infinity if none is to come. */
export const nextCallAt = (run, now) => callsOf(run).find(({ at }) => at > now)?.at ?? Infinity;

export const isFinish = ({ kind }) => kind === 'finish';

/** Whether a run in progress has just been paused, ended or taken away. */
export const stopsCues = (before, after) =>
  !after || after.status === 'abandoned' || (after.pausedAt !== null && before.pausedAt === null);

function roundCue(run) {
  const passesRecord = run.splitsMs.length === currentSection(run).recordSplitsMs?.length + 1;
  return { kind: passesRecord ? 'record' : 'round', at: run.seenAt, run };
}

const secondsToDeadline = (run) => Math.ceil((deadlineOf(run) - run.seenAt) / 1000);

function countdownBetween(before, after) {
  const seconds = secondsToDeadline(after);
  const ticked = seconds <= COUNTDOWN_FROM && seconds !== secondsToDeadline(before);
  return ticked ? { kind: 'countdown', at: deadlineOf(after) - seconds * 1000, run: after } : null;
}

/** A count-up's minutes, and the last before its cap. They are live only, to leave the notifications to changes. */
function countUpCallBetween(before, run) {
  const [from, to] = [before, run].map((step) => elapsedMs(step, step.seenAt));
  if (to === null) return null;
  const lastMinuteAt = capAt(run) - MINUTE_MS;
  if (before.seenAt < lastMinuteAt && lastMinuteAt <= run.seenAt)
    return { kind: 'notice', call: 'lastMinute', at: lastMinuteAt, run };
  const minutes = Math.floor(to / MINUTE_MS);
  return minutes * MINUTE_MS > from
    ? { kind: 'notice', call: 'minutes', minutes, at: run.seenAt - (to % MINUTE_MS), run }
    : null;
}

/** The one cue for whatever happened between two steps of a run, or null. */
export function cueBetween(before, after) {
  if (after.status === 'abandoned' || after.pausedAt !== null || after.seenAt < before.seenAt) return null;
  if (after.phaseSerial !== before.phaseSerial) return phaseCue(after);
  if (after.splitsMs.length > before.splitsMs.length) return roundCue(after);
  if (before.pausedAt !== null) return null;
  const call = callsOf(after).findLast(({ at }) => at > before.seenAt && at <= after.seenAt);
  return call ?? countdownBetween(before, after) ?? countUpCallBetween(before, after);
}

/** Where there are too many changes: a notice in place of the first that does not fit, and the finish. */
function lastCues(run, firstLeftOut) {
  const { finishes, run: last } = clockRunsUntil(run);
  return [{ ...firstLeftOut, kind: 'notice', call: 'reopen' }, ...(finishes ? [phaseCue(last)] : [])];
}

/** The cues to schedule as notifications, soonest first. Changes come first, and calls take the room left. */
export function comingCues(run, now) {
  const phases = comingPhases(run, MAX_SCHEDULED + 1);
  const changes = phases.map(phaseCue);
  if (changes.length > MAX_SCHEDULED)
    return [...changes.slice(0, MAX_SCHEDULED - 2), ...lastCues(run, changes[MAX_SCHEDULED - 2])];
  const calls = [run, ...phases].flatMap(callsOf).filter(({ at }) => at > now);
  return [...changes, ...calls].slice(0, MAX_SCHEDULED).sort(byTime);
}
