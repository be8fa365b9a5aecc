// Who gives each cue: the app, or its scheduled notification. A rare double is better than a drop.
import { shallow } from 'zustand/vanilla/shallow';
import { cueIdOf, isCueWithin } from '../utils/cueIds';
import { comingCues } from '../utils/runCues';
import { hasJustBeaten, isBeating } from './loop';
import { emit, runInProgress } from './state';

const LIVE_WITHIN_MS = 500;
// "Ten seconds", said much later, is false.
const CALL_TRUE_FOR_MS = 3_000;
// While the heartbeat runs, a notification waits this long for the app to play its cue and cancel it.
const STAND_BY_MS = 1_000;
// By then even an alarm that Android delayed has fired.
const OWED_FOR_MS = 6_000;

const canBeHeard = (state, { liveBy }, now) =>
  state.inForeground || (hasJustBeaten(state, now) && (liveBy === 'audio' || state.service === 'running'));

export function isOursToPlay(state, cue, phone, now) {
  if (!canBeHeard(state, phone, now) || cue.at <= state.launchedAt) return false;
  const isPrompt = now - cue.at < LIVE_WITHIN_MS;
  if (cue.kind === 'countdown') return isPrompt;
  if (cue.call && now - cue.at > CALL_TRUE_FOR_MS) return false;
  const firesAt = phone.notificationTimeOf(cue);
  return firesAt === null || state.activeSince < firesAt || (isPrompt && now < firesAt);
}

const isOwed = ({ owed }, cueId) => owed.some((cue) => cueIdOf(cue) === cueId);

export const onHeard = (state, { cueId }) =>
  emit({ ...state, owed: state.owed.filter((cue) => cueIdOf(cue) !== cueId) }, 'cancelCue', { cueId });

/** Android may have sent the service to the background without a word, and the cue then went nowhere. */
export function onPlayed(state, { cueId, beganInView }, { liveBy }) {
  if (!isOwed(state, cueId)) return state;
  return !beganInView && liveBy === 'service'
    ? emit(state, 'checkService', { cueId })
    : onHeard(state, { cueId });
}

export const reschedule = (state) => ({ ...state, owedFor: null });

/** Not even a cue that has just passed unplayed. */
export const oweNothing = (state) => ({ ...reschedule(state), owed: [], launchedAt: 0 });

const leftBehind = ({ launchedAt }) => ({ after: launchedAt - OWED_FOR_MS, until: launchedAt });

/** Whether the open app shows this cue's notification. Undefined until its sound has begun or failed. */
export function showsNotification(state, cueId) {
  if (state.sounds.some((sound) => sound.cueId === cueId && !sound.started)) return undefined;
  return isOwed(state, cueId) || isCueWithin(cueId, leftBehind(state));
}

/** Makes the pending notifications the run's coming cues, and keeps any that has just passed unplayed. */
export function keepScheduled(state, { copy, settings: { sound, haptics } }, now) {
  const run = runInProgress(state);
  const owedFor = { run, t: copy.t, sound, haptics, beating: isBeating(state) };
  if (shallow(owedFor, state.owedFor)) return state;
  const from = run ? state.seenAt : now;
  const justPassed = state.owed.filter(({ at }) => at <= from && from - at < OWED_FOR_MS);
  const owed = [...justPassed, ...(run ? comingCues(run, from) : [])];
  const wanted = owed.map((cue) => ({
    cue,
    at: cue.at + (owedFor.beating && cue.at > from ? STAND_BY_MS : 0),
  }));
  return emit({ ...state, owed, owedFor }, 'schedule', { wanted, spared: leftBehind(state) });
}
