const HANDLE =
  'M -0.55 -0.6 L -0.68 -1.15 Q -0.74 -1.6 -0.3 -1.6 L 0.3 -1.6 Q 0.74 -1.6 0.68 -1.15 L 0.55 -0.6';
const BODY = 'M -0.5 0.866 A 1 1 0 1 1 0.5 0.866 Z';

/** From the centre of the bell to its grip, in radii. */
export const BELL_GRIP = 1.6;

/** An upright kettlebell of radius 1, centred on the origin. */
export function drawBell(pen, color) {
  pen.path(HANDLE, { color, width: 0.28 });
  pen.path(BODY, { color });
}
