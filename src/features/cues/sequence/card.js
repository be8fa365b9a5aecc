// When the lock screen's card is posted.
import { shallow } from 'zustand/vanilla/shallow';
import { endsByItself } from '@/features/engine';
import { lockScreenCard } from '../utils/lockScreenCard';
import { isBeating, keptRun } from './loop';
import { emit } from './state';

/** Has the card posted again, though it has not changed. */
export const repostCard = (state) => ({ ...state, cardFor: null });

/** iOS lets only a notification vibrate in the background. */
export const buzzByCard = (state) => ({ ...repostCard(state), cardBuzzes: true });

function isShown(state, run, { liveBy }) {
  // A service needs its notification, and can start only while the app is in view.
  if (state.inForeground) return state.loop && liveBy === 'service';
  // Nothing would update the card of a running clock while the app sleeps.
  return state.loop || !endsByItself(run);
}

export function keepCard(state, phone, now) {
  const kept = keptRun(state, phone, now);
  const run = kept && isShown(state, kept, phone) ? kept : null;
  const cardFor = { run, t: phone.copy.t, live: state.loop !== null, opensApp: !isBeating(state) };
  if (shallow(cardFor, state.cardFor)) return state;
  const card = run && lockScreenCard(cardFor.t, run, cardFor);
  const next = { ...state, card, cardFor, cardBuzzes: false };
  const isShowing = state.cardFor && JSON.stringify(card) === JSON.stringify(state.card);
  return isShowing ? next : emit(next, 'showCard', { card, buzzes: state.cardBuzzes });
}
