import { BELL_GRIP, drawBell } from '@/shared/drawing/bell';
import { accent, color } from '@/shared/theme/tokens';
import { along, skeletonAt } from './skeleton';

const SCENE = 156;
const FLOOR_MARGIN = 5;
const HEADROOM = 16;
const STRIP_SCALE = 0.7;
const HEAD_RADIUS = 7;
const BELL_RADIUS = 6;

const NEAR = { color: color.text, width: 6 };
// From the side, the near arm crosses the body.
const NEAR_ARM = { color: '#B4BAC2', width: 5.5 };
const FAR = { color: color.fieldBorder, width: 6 };
const TORSO = { color: color.text, width: 9 };
const FIXTURE = { color: accent.blue, width: 2.5 };

const trace = (pen, points, ink) =>
  points.slice(1).forEach(([x, y], index) => pen.line(points[index][0], -points[index][1], x, -y, ink));

function drawFixtures(pen, { barY, wallX }) {
  pen.line(-70, 1, 70, 1, { ...FIXTURE, color: color.muted });
  if (barY) pen.path(`M -42 1 V ${-barY} H 42 V 1`, FIXTURE);
  if (wallX) pen.line(wallX - 1, 1, wallX - 1, -80, FIXTURE);
}

function drawHeldBell(pen, hand, degrees) {
  const [x, y] = along(hand, degrees, BELL_GRIP * BELL_RADIUS);
  pen.placed({ x, y: -y, degrees: -90 - degrees, scale: BELL_RADIUS }, () => drawBell(pen, accent.amber));
}

function drawBody(pen, { front }, { hip, neck, head, legs, arms, bellDegrees, bellBehind }) {
  const stroke = (points, ink) => trace(pen, points, ink);
  const drawHead = () => pen.circle(head[0], -head[1], HEAD_RADIUS, { color: color.text });
  for (const limb of [legs[1], arms[1]]) stroke(limb, front ? NEAR : FAR);
  stroke([hip, neck], TORSO);
  stroke([arms[0][0], arms[1][0]], NEAR);
  drawHead();
  stroke(legs[0], NEAR);
  stroke(arms[0], front ? NEAR : NEAR_ARM);

  if (bellDegrees !== null) drawHeldBell(pen, arms[0][2], bellDegrees);
  if (bellBehind) drawHead();
}

/** Draws a figure at `position`, or its still for null, in a box that is `size` wide. */
export function drawFigure(pen, figure, position, { size, height = size }) {
  const scale = size / SCENE;
  const { still = 0, stillStrip } = figure;
  pen.placed({ x: size / 2, y: height - FLOOR_MARGIN * scale, scale }, () => {
    drawFixtures(pen, figure);
    if (position !== null || !stillStrip) return drawBody(pen, figure, skeletonAt(figure, position ?? still));
    return stillStrip.forEach(({ pose, x }) =>
      pen.placed({ x, scale: STRIP_SCALE }, () => drawBody(pen, figure, skeletonAt(figure, pose))),
    );
  });
}

/** The height that a movement needs, in a box that is `size` wide. */
export function figureHeight(figure, size) {
  const tops = Array.from({ length: 2 * figure.poses.length }, (_, half) => {
    const { hip, head, arms, legs } = skeletonAt(figure, half / 2);
    return Math.max(...[hip, head, ...arms.flat(), ...legs.flat()].map(([, y]) => y));
  });
  return Math.round(size * Math.min(1, (Math.max(...tops) + HEADROOM + FLOOR_MARGIN) / SCENE));
}
