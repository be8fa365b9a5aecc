// The one rule for double taps. A press is `{ x, y, releasedAt, isSecond, control, countedAt }`, where
// `control` and `countedAt` are of the last press in its run that was not ignored.

const WITHIN_MS = 400;
const WITHIN_PX = 48;
const LONGEST_IGNORED_MS = 1_000;

export const NO_PRESS = { x: 0, y: 0, releasedAt: -Infinity };

export function beginPress(last, { x, y }, now) {
  const gapMs = now - last.releasedAt;
  const isSecond =
    gapMs >= 0 &&
    gapMs < WITHIN_MS &&
    Math.hypot(x - last.x, y - last.y) <= WITHIN_PX &&
    now - last.countedAt < LONGEST_IGNORED_MS;
  return { ...(isSecond ? last : NO_PRESS), x, y, isSecond };
}

export const releasePress = (press, { x, y }, now) => ({
  ...press,
  x,
  y,
  releasedAt: now,
  countedAt: press.isSecond ? press.countedAt : now,
});

/** The press once it has worked `control`, which is `{ id, repeats? }`. Null if it is to be ignored. */
export function pressOn(press, control, now) {
  if (press.isSecond && !(control.repeats && control.id === press.control)) return null;
  return { ...press, control: control.id, countedAt: now };
}
