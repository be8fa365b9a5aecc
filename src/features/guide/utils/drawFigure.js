import { BELL_GRIP, drawBell } from '@/shared/drawing/bell';
import { accent, color } from '@/shared/theme/tokens';
import { along, skeletonAt } from './skeleton';

const SCENE = 150;
const FLOOR_MARGIN = 5;
const HEADROOM = 16;
const HEAD_RADIUS = 7;
const BELL_RADIUS = 6;

const NEAR = { color: color.text, width: 6 };
// From the side, the near arm crosses the body.
const NEAR_ARM = { color: '#B4BAC2', width: 5.5 };
const FAR = { color: color.fieldBorder, width: 6 };
const TORSO = { color: color.text, width: 9 };
const FIXTURE = { color: accent.blue, width: 2.5 };

function drawScene(pen, figure, { hip, neck, head, legs, arms, bellDegrees }) {
  const stroke = (points, ink) =>
    points.slice(1).forEach(([x, y], index) => pen.line(points[index][0], -points[index][1], x, -y, ink));
  const { front, barY, wallX } = figure;

  stroke(
    [
      [-70, -1],
      [70, -1],
    ],
    { ...FIXTURE, color: color.muted },
  );
  if (barY)
    stroke(
      [
        [-42, -1],
        [-42, barY],
        [42, barY],
        [42, -1],
      ],
      FIXTURE,
    );
  if (wallX)
    stroke(
      [
        [wallX - 1, -1],
        [wallX - 1, 105],
      ],
      FIXTURE,
    );

  for (const limb of [legs[1], arms[1]]) stroke(limb, front ? NEAR : FAR);
  stroke([hip, neck], TORSO);
  stroke([arms[0][0], arms[1][0]], NEAR);
  pen.circle(head[0], -head[1], HEAD_RADIUS, { color: color.text });
  stroke(legs[0], NEAR);
  stroke(arms[0], front ? NEAR : NEAR_ARM);

  if (bellDegrees === null) return;
  const [x, y] = along(arms[0][2], bellDegrees, BELL_GRIP * BELL_RADIUS);
  pen.placed({ x, y: -y, degrees: -90 - bellDegrees, scale: BELL_RADIUS }, () => drawBell(pen, accent.amber));
}

/** Draws a movement's figure into a square of `size`. */
export function drawFigure(pen, figure, position, size) {
  const scale = size / SCENE;
  pen.placed({ x: size / 2, y: size - FLOOR_MARGIN * scale, scale }, () =>
    drawScene(pen, figure, skeletonAt(figure, position)),
  );
}

/** The share of the square, from the floor up, that a movement needs. */
export function heightShare(figure) {
  const tops = figure.poses.flatMap((_, position) => {
    const { head, arms } = skeletonAt(figure, position);
    return [head[1], ...arms.flat().map(([, y]) => y)];
  });
  return Math.min(1, (Math.max(...tops) + HEADROOM + FLOOR_MARGIN) / SCENE);
}
