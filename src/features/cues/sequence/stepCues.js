import { keepCard, repostCard } from './card';
import { keepScheduled, onHeard, reschedule } from './handOver';
import { keepLooping, loopCheckAt, onLoopStatus } from './loop';
import {
  dropOverdueSounds,
  onSoundStatus,
  play,
  sayWaitingWords,
  soundCheckAt,
  tapLightly,
} from './playback';
import { catchUpIfDue, onRefusal, onRun, onStart, onStep, prepare } from './runEvents';
import { emit } from './state';

const postAllAgain = (state) => reschedule(repostCard(state));

const ON_EVENT = {
  launch: (state, _, phone, now) => ({ ...state, launchedAt: now }),
  run: onRun,
  start: onStart,
  step: onStep,
  // iOS removes a notification when one of its buttons is pressed.
  press: (state) => emit(postAllAgain(state), 'dismissDelivered'),
  refusal: onRefusal,
  play,
  tap: (state, _, phone, now) => tapLightly(state, phone, now),
  sound: onSoundStatus,
  loop: onLoopStatus,
  service: (state, { status }) => ({ ...state, service: status }),
  heard: onHeard,
  // What was posted without the permission is gone.
  permission: postAllAgain,
  wake: (state) => ({ ...state, wakeAt: Infinity }),
  phoneChanged: (state) => state,
};

/** A service that has stopped may start now, and the clock may have been changed meanwhile. */
function comeIntoView(state, phone) {
  const service = state.service === 'failed' ? 'off' : state.service;
  return prepare(
    emit(emit(postAllAgain({ ...state, service }), 'dismissDelivered'), 'recheckSchedule'),
    phone,
  );
}

function seePhone(state, phone, now) {
  const seen = {
    ...state,
    inForeground: phone.appState !== 'background',
    activeSince: phone.appState === 'active' ? Math.min(state.activeSince, now) : Infinity,
    launchedAt: Math.min(state.launchedAt, now),
  };
  return seen.inForeground && !state.inForeground ? comeIntoView(seen, phone) : seen;
}

function keepWake(state, phone, now) {
  const wakeAt = Math.min(state.callAt, soundCheckAt(state), loopCheckAt(state));
  return wakeAt === state.wakeAt ? state : emit({ ...state, wakeAt }, 'wakeIn', { ms: wakeAt - now });
}

const UPKEEP = [dropOverdueSounds, sayWaitingWords];
const RUN_UPKEEP = [...UPKEEP, keepLooping, keepCard, keepScheduled, catchUpIfDue];

/**
 * The one step that sequences all cues. `events` came together, so they lead to one card and one schedule.
 * `phone` is `{ appState, liveBy, settings, copy, notificationTimeOf }`. Returns `{ state, effects }`.
 */
export function stepCues(before, events, phone, now) {
  let state = seePhone(before, phone, now);
  for (const event of events) state = ON_EVENT[event.type](state, event, phone, now);
  for (const keep of state.run === undefined ? UPKEEP : RUN_UPKEEP) state = keep(state, phone, now);
  state = keepWake(state, phone, now);
  return { state: { ...state, effects: [] }, effects: state.effects };
}
