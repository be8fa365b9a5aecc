// The heartbeat: a silent loop that keeps the app running, and reports where timeouts have stopped.
import { hasWaitedLong } from '@/features/engine';
import { emit, hasPassed, runInProgress } from './state';

const MISSED_AFTER_MS = 500;
const WATCH_EVERY_MS = 1_000;
// iOS suspends an app soon after its audio stops.
const RECHECK_PLAY_MS = 300;
const PLAYS_BEFORE_REBUILDING = 3;
// Long enough for the fanfare and its words.
const FINISH_MS = 6_000;

export const isBeating = ({ loop }) => Boolean(loop?.beating);

export const hasJustBeaten = (state, now) =>
  isBeating(state) && !hasPassed(MISSED_AFTER_MS, state.loop.beatAt, now);

/** The run that the app stays awake for, and shows on the lock screen. */
export function keptRun(state, { settings }, now) {
  const { finish } = state;
  const isFinishing = finish && isBeating(state) && !hasPassed(FINISH_MS, finish.since, now);
  return settings.liveCues ? (runInProgress(state) ?? (isFinishing ? finish.run : null)) : null;
}

function mayLoop({ service }, { liveBy, settings }) {
  // App Review allows background audio only for something that can be heard.
  if (liveBy === 'audio') return settings.sound || settings.voice;
  return liveBy === 'service' && service !== 'failed';
}

const withLoop = (state, changes) => ({ ...state, loop: { ...state.loop, ...changes } });

function play(state, now) {
  const { plays } = state.loop;
  // iOS does not report a playlist that has failed.
  const anew = plays > 0 && plays % PLAYS_BEFORE_REBUILDING === 0;
  const beating = state.loop.beating && !anew;
  return emit(withLoop(state, { plays: plays + 1, checkedAt: now, beating }), 'playLoop', { anew });
}

/** `status` is 'playing', 'stopped', or 'refused' for a play that threw, as it does during a call. */
export function onLoopStatus(state, { status }, phone, now) {
  if (!state.loop) return state;
  if (status === 'playing') return withLoop(state, { beating: true, beatAt: now, plays: 0 });
  // The playlist is sound, and is the one that iOS resumes after the call.
  if (status === 'refused') return withLoop(state, { beating: false, plays: 0 });
  return state.loop.plays === 0 ? play(state, now) : state;
}

const checkAfterMs = ({ plays }) => (plays > 0 ? RECHECK_PLAY_MS : WATCH_EVERY_MS);

export const loopCheckAt = ({ loop }) => (loop ? loop.checkedAt + checkAfterMs(loop) : Infinity);

function watch(state, now) {
  if (!hasPassed(checkAfterMs(state.loop), state.loop.checkedAt, now)) return state;
  const isWell = state.loop.plays === 0 && hasJustBeaten(state, now);
  return isWell ? withLoop(state, { checkedAt: now }) : play(state, now);
}

export function keepLooping(state, phone, now) {
  const run = keptRun(state, phone, now);
  if (!run || hasWaitedLong(run, now) || !mayLoop(state, phone))
    return state.loop ? emit({ ...state, loop: null, finish: null }, 'stopLoop') : state;
  if (state.loop) return watch(state, now);
  // Taken to beat until it fails, since Android cannot move the first cue's alarm afterwards.
  return state.inForeground ? play(withLoop(state, { beating: true, beatAt: now, plays: 0 }), now) : state;
}
