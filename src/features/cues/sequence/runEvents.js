// What each thing that happens to the run sets off.
import { shallow } from 'zustand/vanilla/shallow';
import { nextWakeAt } from '@/features/engine';
import { REFUSAL_PULSES_MS } from '../constants/cueTable';
import { cueIdOf } from '../utils/cueIds';
import { refusalInWords, spokenCue, tapInWords } from '../utils/cueWording';
import { targetOf } from '../utils/lockScreenCard';
import { cueBetween, isFinish, nextCallAt, phaseCue, stopsCues } from '../utils/runCues';
import { isOursToPlay, oweNothing } from './handOver';
import { isVibrating, play, silence, speak, tapLightly, vibrate } from './playback';
import { emit, emitIf, runInProgress } from './state';

export const prepare = (state, { settings }) =>
  emitIf(settings.sound && runInProgress(state), emitIf(settings.voice, state, 'warmVoice'), 'prepareSounds');

function seeRun(state, run) {
  if (!run) return { ...state, run, tickAt: Infinity, callAt: Infinity };
  const { seenAt } = run;
  return {
    ...state,
    run: state.run && shallow({ ...state.run, seenAt }, run) ? state.run : run,
    seenAt,
    tickAt: nextWakeAt(run, seenAt) ?? Infinity,
    callAt: nextCallAt(run, seenAt),
  };
}

/** Takes the run as it now stands, or null, and gives no cue for it. */
export function onRun(state, { run }, phone) {
  const before = runInProgress(state);
  const seen = seeRun(state, run);
  if (before && stopsCues(before, run)) return oweNothing(silence(seen, phone));
  if (!run || (state.run && targetOf(run) === targetOf(state.run))) return seen;
  const opened = { ...seen, words: null, finish: null };
  return before ? opened : prepare(opened, phone);
}

function giveCue(state, cue, phone, now) {
  const words = spokenCue(phone.copy.t, cue);
  const played = play(state, { kind: cue.kind, cueId: cueIdOf(cue), words }, phone, now);
  if (!words) return played;
  const finish = isFinish(cue) ? { run: cue.run, since: now } : null;
  return emit(emit({ ...played, finish }, 'announce', { words }), 'dismissDelivered');
}

export const onStart = (state, { run }, phone, now) =>
  giveCue(onRun(oweNothing(state), { run }, phone), phaseCue(run), phone, now);

/** The voice says what a tap did on Resume, and where there is no screen to show it. */
function acknowledge(state, { before, run, action }, phone, now) {
  const words = tapInWords(phone.copy, before, run, action);
  if (!words) return state;
  const felt = emit(tapLightly(state, phone, now), 'announce', { words });
  return action.type === 'resume' || !state.inForeground ? speak(felt, words, phone, now) : felt;
}

/** Gives the one cue for a step of the run, or else acknowledges the `action` that caused it. */
export function onStep(state, step, phone, now) {
  const seen = onRun(state, step, phone);
  const cue = cueBetween(step.before, step.run);
  const isPlayed = cue && isOursToPlay(seen, cue, phone, now);
  const cued = isPlayed ? giveCue(seen, cue, phone, now) : seen;
  return step.action && (!isPlayed || cue.kind === 'countdown') ? acknowledge(cued, step, phone, now) : cued;
}

/** A press on the lock screen that did nothing. */
export function onRefusal(state, _, phone, now) {
  const felt = isVibrating(state, now) ? state : vibrate(state, REFUSAL_PULSES_MS, phone, now);
  const run = runInProgress(state);
  const words = refusalInWords(phone.copy.t, run && { ...run, seenAt: state.seenAt }, state.words?.text);
  return speak(emit(felt, 'announce', { words }), words, phone, now);
}

export function catchUpIfDue(state, phone, now) {
  const isDue = now < state.seenAt || now >= Math.min(state.tickAt, state.callAt);
  if (!runInProgress(state) || !isDue) return state;
  return emit(
    { ...state, seenAt: Math.min(state.seenAt, now), tickAt: Infinity, callAt: Infinity },
    'catchUp',
  );
}
