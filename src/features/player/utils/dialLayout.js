export const MIN_DIGIT_SIZE = 64;
export const MIN_DIAL_HEIGHT = 78;

// Text height as a share of the ring, by the number of characters that must fit inside it.
const DIGIT_SHARE = { 1: 0.5, 2: 0.5, 3: 0.38, 4: 0.33, 5: 0.26 };
const LONGER_SHARE = 0.2;

// A figure gets only the room that a ring with 120 px seconds leaves.
const READABLE_RING = 240;
const FIGURE = { min: 80, max: 120 };

/** The size at which `characters` digits fill a box. */
export const fittingSize = ({ width, height }, characters) =>
  Math.floor(Math.min(height / 1.2, width / (0.68 * characters)));

function placeFigure({ width, height }) {
  const ring = Math.min(READABLE_RING, width, height);
  const beside = height - ring < FIGURE.min;
  const room = (beside ? width : height) - ring;
  return room < FIGURE.min ? {} : { figureSize: Math.min(FIGURE.max, room), beside };
}

/** `{ digitSize, ringSize?, figureSize?, beside? }` for a countdown in `box`. The ring gives way to the digits. */
export function dialLayout(box, characters, hasFigure) {
  const { figureSize = 0, beside } = hasFigure ? placeFigure(box) : {};
  const rest = beside
    ? { ...box, width: box.width - figureSize }
    : { ...box, height: box.height - figureSize };
  const ringSize = Math.min(rest.width, rest.height);
  const digitSize = Math.round(ringSize * (DIGIT_SHARE[characters] ?? LONGER_SHARE));
  if (digitSize >= MIN_DIGIT_SIZE) return { digitSize, ringSize, figureSize, beside };
  return { digitSize: Math.max(MIN_DIGIT_SIZE, fittingSize(box, characters)) };
}
