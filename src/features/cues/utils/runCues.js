// A cue is `{ kind, at, run, notice? }`: its row of the cue table, its time, and the run just after it.
import { comingPhases, isCountingDown, secondsLeft, traitsOf } from '@/features/engine';

const COUNTDOWN_FROM = 3;

// iOS keeps 64 notifications: 14 are for reminders, and two for the notice and the finish.
const MAX_LOCKED_CHANGES = 47;

const KIND_OF_PHASE = { ready: 'ready', work: 'work', rest: 'rest', done: 'finish' };

export const phaseCue = (run) => ({ kind: KIND_OF_PHASE[run.phase], at: run.phaseOpenedAt, run });

function amrapNotices(run) {
  if (!traitsOf(run.plan).countsRounds || run.phase !== 'work' || !isCountingDown(run)) return [];
  return [
    { kind: 'notice', notice: 'halfway', at: (run.phaseStartedAt + run.phaseEndsAt) / 2, run },
    { kind: 'notice', notice: 'lastMinute', at: run.phaseEndsAt - 60_000, run },
  ];
}

/** The one cue for whatever happened between two sightings of a run, or null. */
export function cueBetween(before, after) {
  if (after.status === 'abandoned' || after.pausedAt !== null || after.seenAt < before.seenAt) return null;
  if (after.phaseSerial !== before.phaseSerial) return phaseCue(after);
  if (!isCountingDown(before) || !isCountingDown(after)) return null;
  const notice = amrapNotices(after).findLast(({ at }) => at > before.seenAt && at <= after.seenAt);
  if (notice) return notice;
  const seconds = secondsLeft(after, after.seenAt);
  const ticked = seconds <= COUNTDOWN_FROM && seconds !== secondsLeft(before, before.seenAt);
  return ticked ? { kind: 'countdown', at: after.phaseEndsAt - seconds * 1000, run: after } : null;
}

/** The cues to schedule for a locked phone, soonest first. */
export function comingCues(run, now) {
  const cues = [
    ...amrapNotices(run),
    ...comingPhases(run).flatMap((next) => [phaseCue(next), ...amrapNotices(next)]),
  ];
  const coming = cues.filter(({ at }) => at > now);
  if (coming.length <= MAX_LOCKED_CHANGES + 1) return coming;
  const reopen = { ...coming[MAX_LOCKED_CHANGES], kind: 'notice', notice: 'reopen' };
  return [...coming.slice(0, MAX_LOCKED_CHANGES), reopen, coming.at(-1)];
}
