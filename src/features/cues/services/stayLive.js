// Keeps the app running, and its controls on the lock screen, for as long as a run needs them.
import { hasWaitedLong, isCountingDown } from '@/features/engine';
import { useProfile } from '@/features/profile/services/profileStore';
import { useCopy } from '@/shared/copy';
import { isInForeground } from '@/shared/services/foreground';
import { quietly } from '@/shared/services/problems';
import { lockScreenCard } from '../utils/lockScreenCard';
import { isHeartbeatOn, startHeartbeat, stopHeartbeat } from './heartbeat';
import { useLiveStatus } from './liveStatus';
import { mayStayLive, showCard, SHOWS_CARD_WHILE_OPEN } from './lockScreen';

// Long enough for the finish to be heard out.
const FINISH_MS = 5_000;

let currentRun = null;
let finished = null;
let queue = Promise.resolve();
let wantedCard = null;
let shownCard;
let buzzes = false;

function showWantedCard() {
  const [description, buzzing] = [JSON.stringify(wantedCard), buzzes];
  buzzes = false;
  if (description === shownCard) return undefined;
  shownCard = description;
  return quietly('lock screen', () => showCard(wantedCard, buzzing));
}

function runToKeep(now) {
  const isFinishing =
    finished && useLiveStatus.getState().beating && Math.abs(now - finished.seenAt) < FINISH_MS;
  if (!isFinishing) finished = null;
  return currentRun ?? finished;
}

function update() {
  const now = Date.now();
  const profile = useProfile.getState();
  const run = profile.liveCues ? runToKeep(now) : null;
  if (!run || hasWaitedLong(run, now) || !mayStayLive(profile)) stopHeartbeat();
  else if (isInForeground()) startHeartbeat();

  const live = isHeartbeatOn();
  // Nothing would update the card of a running clock while the app sleeps.
  const isShown = run && (isInForeground() ? live && SHOWS_CARD_WHILE_OPEN : live || !isCountingDown(run));
  const opensApp = !useLiveStatus.getState().beating;
  wantedCard = isShown ? lockScreenCard(useCopy.getState().t, run, { live, opensApp }) : null;
  queue = queue.then(showWantedCard);
  return queue;
}

/** `run` is the one in progress, one whose finish is being played, or null. */
export function stayLiveFor(run) {
  if (run?.phase === 'done') finished = run;
  currentRun = run === finished ? null : run;
  return update();
}

export function letGoIfIdle(now) {
  const run = runToKeep(now);
  if (!run || hasWaitedLong(run, now)) update();
}

/** Has the card posted again at the next update, though it has not changed. */
export function forgetShownCard() {
  shownCard = undefined;
}

/** iOS lets only a notification vibrate in the background. */
export function buzzByCard() {
  forgetShownCard();
  buzzes = true;
  return update();
}

/** A service that was refused may start now that the app is in view again. */
export function forgetFailedService() {
  if (useLiveStatus.getState().service === 'failed') useLiveStatus.setState({ service: 'off' });
}
