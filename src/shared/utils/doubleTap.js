// The one rule for double taps. A touch is `{ x, y, at }`, with `at` in milliseconds on any one clock.
// A press is its latest touch and `{ beganAt, isReleased, isSecond, isIgnored }`. Its `control` and
// `countedAt` are of the last press in its run that was not ignored.

const WITHIN_MS = 400;
const WITHIN_PX = 48;
const LONGEST_IGNORED_MS = 1_000;

const NOTHING = null;
const LONG_PRESS = Symbol('long press');

export const NO_PRESS = { isReleased: false, control: NOTHING };

export function beginPress(last, { x, y, at }) {
  const countedAt = last.isIgnored ? last.countedAt : last.at;
  // Two fingers that land together are one press.
  const isSecond =
    Boolean(last.isReleased || last.isSecond) &&
    at >= last.beganAt &&
    at - last.at < WITHIN_MS &&
    Math.hypot(x - last.x, y - last.y) <= WITHIN_PX &&
    at - countedAt < LONGEST_IGNORED_MS;
  const control = isSecond ? last.control : NOTHING;
  return { x, y, at, beganAt: at, isReleased: false, isSecond, isIgnored: isSecond, control, countedAt };
}

export const releasePress = (press, touch) => ({ ...press, ...touch, isReleased: true });

/** The press once it has been a long one: it can work no control after that. */
export const spendPress = (press) => ({ ...press, isSecond: true, control: LONG_PRESS });

/** The press once it has worked `control`, which is `{ id, repeats? }`. Null if it is to be ignored. */
export function pressOn(press, { id, repeats }) {
  if (press.isSecond && !(repeats && [id, NOTHING].includes(press.control))) return null;
  return { ...press, control: id, isIgnored: false };
}
