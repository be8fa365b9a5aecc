import { beginPress, NO_PRESS, pressOn, releasePress, spendPress } from '../utils/doubleTap';

/** It reads no clock: JavaScript may get to a touch long after it happened, so each brings its own time. */
export function createPressTracker() {
  let press = NO_PRESS;
  return {
    begin(touch) {
      press = beginPress(press, touch);
    },
    release(touch) {
      press = releasePress(press, touch);
    },
    /** For a long press: its release must not also tap what has opened under the finger. */
    spend() {
      press = spendPress(press);
    },
    /** Whether the press that is ending may work `control`. */
    admits(control) {
      // On a phone a control hears of the release before the frame does, and the lock screen reports none.
      const released = releasePress(press);
      const acted = pressOn(released, control);
      press = acted ?? released;
      return acted !== null;
    },
  };
}

/** Told of every touch by the app's frame, so that a press on nothing, or on a disabled control, counts too. */
export const screenPresses = createPressTracker();
