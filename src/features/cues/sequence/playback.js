// The order within a cue: its vibration and its sound at once, and its words when the sound has ended.
import { CUES, soundLengthMs } from '../constants/cueTable';
import { patternLengthMs } from '../utils/vibrationPattern';
import { buzzByCard } from './card';
import { onPlayed } from './handOver';
import { emit, emitIf, hasPassed } from './state';

// A player that has not reported its end by then never will.
const SOUND_OVERDUE_MS = 500;
// Words that have waited longer were overtaken by a sleep.
const WORDS_TRUE_FOR_MS = 3_000;

const canVibrate = ({ inForeground, service }) => inForeground || service === 'running';

export const isVibrating = ({ pattern }, now) => pattern && !hasPassed(pattern.lengthMs, pattern.since, now);

/** A phone has one vibrator and the later call wins, so a tap gives way to a pattern. */
export const tapLightly = (state, { settings }, now) =>
  emitIf(settings.haptics && canVibrate(state) && !isVibrating(state, now), state, 'tap');

export function vibrate(state, pulsesMs, phone, now) {
  if (pulsesMs.length === 0) return tapLightly(state, phone, now);
  if (!phone.settings.haptics) return state;
  const next = { ...state, pattern: { since: now, lengthMs: patternLengthMs(pulsesMs) } };
  return canVibrate(state) ? emit(next, 'vibrate', { pulsesMs }) : buzzByCard(next);
}

/** In place of any words that are waiting or being said. */
export function speak(state, text, { settings }, now) {
  if (!text || !settings.voice) return state;
  return emitIf(state.sounds.length > 0, { ...state, words: { text, since: now } }, 'hush');
}

const withoutSound = (state, kind) => ({ ...state, sounds: state.sounds.filter((one) => one.kind !== kind) });

const withSound = (state, added) => ({
  ...state,
  sounds: [...withoutSound(state, added.kind).sounds, added],
});

function sound(state, { kind, cueId }, phone, now) {
  const begun = { kind, cueId, since: now, beganInView: state.inForeground, started: false };
  if (!phone.settings.sound) return onPlayed(state, begun, phone);
  return emit(withSound(state, begun), 'playSound', { kind });
}

/** A row of the cue table, if `kind` has one, and then `words`, as far as the switches allow. */
export function play(state, cue, phone, now) {
  const row = CUES[cue.kind];
  const begun = row ? sound(vibrate(state, row.pulsesMs, phone, now), cue, phone, now) : state;
  return speak(begun, cue.words, phone, now);
}

/** `status` is 'playing', 'ended' or 'failed'. */
export function onSoundStatus(state, { kind, status }, phone) {
  const reporting = state.sounds.find((one) => one.kind === kind);
  if (!reporting) return state;
  const next =
    status === 'playing' ? withSound(state, { ...reporting, started: true }) : withoutSound(state, kind);
  return reporting.started || status === 'failed' ? next : onPlayed(next, reporting, phone);
}

export function silence(state, { settings }) {
  const quiet = emitIf(
    state.sounds.length > 0,
    { ...state, sounds: [], words: null, pattern: null },
    'stopSounds',
  );
  return emitIf(settings.voice, emitIf(settings.haptics, quiet, 'stopVibrating'), 'hush');
}

const allowedMs = ({ kind }) => soundLengthMs(kind) + SOUND_OVERDUE_MS;

export const soundCheckAt = ({ sounds }) => Math.min(...sounds.map((one) => one.since + allowedMs(one)));

export function dropOverdueSounds(state, phone, now) {
  const overdue = state.sounds.filter((one) => hasPassed(allowedMs(one), one.since, now));
  if (overdue.length === 0) return state;
  const next = overdue.map(({ kind }) => kind).reduce(withoutSound, state);
  // iOS reports no failure, and what breaks one of its players breaks them all.
  return overdue.every(({ started }) => started)
    ? next
    : emit(next, 'rebuildSounds', { except: next.sounds.map(({ kind }) => kind) });
}

export function sayWaitingWords(state, phone, now) {
  const { words, sounds } = state;
  if (!words || sounds.length > 0) return state;
  const next = { ...state, words: null };
  return hasPassed(WORDS_TRUE_FOR_MS, words.since, now) ? next : emit(next, 'say', { text: words.text });
}
