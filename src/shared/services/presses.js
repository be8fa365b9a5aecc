import { beginPress, NO_PRESS, pressOn, releasePress } from '../utils/doubleTap';

export function createPressTracker() {
  let press = NO_PRESS;
  return {
    begin(point) {
      press = beginPress(press, point, Date.now());
    },
    release(point) {
      press = releasePress(press, point, Date.now());
    },
    /** For a long press: its release must not also tap what has opened under the finger. */
    spend() {
      press = { ...press, isSecond: true, control: undefined };
    },
    /** Whether the press that is ending may work `control`. */
    admits(control) {
      // A gesture takes over its touch, whose release is then never reported.
      const released = releasePress(press, press, Date.now());
      const acted = pressOn(released, control, Date.now());
      press = acted ?? released;
      return acted !== null;
    },
  };
}

/** Told of every touch by the app's frame, so that a press on nothing, or on a disabled control, counts too. */
export const screenPresses = createPressTracker();
