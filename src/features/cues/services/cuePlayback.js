// For the screens outside a run.
import { send } from './sequencer';

/** Plays a row of the cue table and then says `words`, as far as the switches allow. */
export const playCueKind = (kind, words) => send({ type: 'play', kind, words });

export const feelTap = () => send({ type: 'tap' });
