import { MUSCLES } from '@/features/guide/constants/muscles';
import { FIGURES } from '@/features/guide/constants/poses';
import { drawFigure, figureHeight } from '@/features/guide/utils/drawFigure';
import { skeletonAt } from '@/features/guide/utils/skeleton';
import { MOVEMENT_IDS, MOVEMENTS } from '@/features/programme/constants/movements';
import { WORKOUT_BY_ID, WORKOUTS } from '@/features/programme/constants/workouts';
import { equipmentTag, requiredEquipment, stepsOf } from '@/features/programme/utils/workoutFacts';
import { en } from '@/shared/copy/en';
import { drawWith } from '@/shared/drawing/pen';

const framesOf = (figure) =>
  Array.from({ length: figure.poses.length * 10 }, (_, frame) => skeletonAt(figure, frame / 10));

const OWN_LIFTS = ['turkish-get-up', 'snatch', 'clean', 'one-arm-swing', 'front-squat', 'thruster'];

test('the guide has exactly the movements of the programme, and those for own workouts', () => {
  const used = Object.values(WORKOUT_BY_ID).flatMap((workout) =>
    stepsOf(workout).flatMap(({ exerciseId }) => exerciseId ?? []),
  );
  expect(new Set([...used, 'negative-pull-up', 'dead-hang', ...OWN_LIFTS])).toEqual(new Set(MOVEMENT_IDS));
});

test('the lifts for own workouts take one bell on each side, and the dead hang is timed on the bar', () => {
  for (const id of OWN_LIFTS) expect(MOVEMENTS[id]).toEqual({ equipment: 'kb', perSide: true });
  expect(MOVEMENTS['dead-hang']).toEqual({ equipment: 'bw', needsBar: true, timed: true });
});

test('a movement is marked as timed if the workouts time it, the warm-up apart', () => {
  const steps = WORKOUTS.flatMap(stepsOf);
  expect(steps.filter(({ timeSec }) => timeSec).length).toBeGreaterThan(5);
  expect(steps.filter(({ exerciseId, timeSec }) => !timeSec !== !MOVEMENTS[exerciseId].timed)).toEqual([]);
});

test('the get-up’s bell stays on a straight arm over the shoulder', () => {
  for (const { arms } of framesOf(FIGURES['turkish-get-up'])) {
    const [shoulder, , hand] = arms[0];
    expect(hand[1] - shoulder[1]).toBeGreaterThan(31.5);
  }
});

test('tags and equipment follow from the movements', () => {
  const facts = (id) => [equipmentTag(WORKOUT_BY_ID[id]), ...requiredEquipment(WORKOUT_BY_ID[id])];
  expect(['starter', 'full-body', 'kb-shoulders', 'ultra', 'pullups-500'].map(facts)).toEqual([
    ['bw', 'floor'],
    ['bw', 'floor', 'bar'],
    ['kb', 'floor', 'bell'],
    ['mix', 'floor', 'bar', 'bell'],
    ['bw', 'bar'],
  ]);
});

/** How many pixels of a figure fall outside its box, over all its frames and its still. */
function pixelsOutside(figure) {
  const [size, margin] = [150, 40];
  const [side, height] = [size + 2 * margin, figureHeight(figure, size)];
  const { Skia } = require('@shopify/react-native-skia');
  const surface = Skia.Surface.Make(side, side);
  surface.getCanvas().clear(Skia.Color('transparent'));
  const positions = [null, ...framesOf(figure).map((_, frame) => frame / 10)];
  drawWith(Skia, surface.getCanvas(), (pen) =>
    pen.placed({ x: margin, y: margin }, () =>
      positions.forEach((position) => drawFigure(pen, figure, position, { size, height })),
    ),
  );
  const pixels = surface.makeImageSnapshot().readPixels();
  const drawn = [...Array(side * side).keys()].filter((index) => pixels[4 * index + 3] > 0);
  expect(drawn.length).toBeGreaterThan(500);
  const isInside = (x, y) => x >= 0 && x < size && y >= 0 && y < height;
  return drawn.filter((index) => !isInside((index % side) - margin, Math.floor(index / side) - margin))
    .length;
}

test('the halo’s bell passes both sides of the head, and behind it', () => {
  const frames = framesOf(FIGURES.halo);
  const offsets = frames.map(({ arms, head }) => arms[0][2][0] - head[0]);
  expect([
    Math.min(...offsets) < -10,
    Math.max(...offsets) > 10,
    frames.some(({ bellBehind }) => bellBehind),
  ]).toEqual([true, true, true]);
});

describe.each(MOVEMENT_IDS)('%s', (id) => {
  test('lies inside its box in every frame', () => {
    expect(pixelsOutside(FIGURES[id])).toBe(0);
  });

  test('has a name, muscles, three cues and a mistake', () => {
    expect(en.movements[id]).toBeTruthy();
    expect(Object.keys(en.muscles)).toEqual(expect.arrayContaining(MUSCLES[id]));
    expect(Object.keys(en.form[id])).toEqual(['cue1', 'cue2', 'cue3', 'mistake']);
  });

  test('has a figure that moves, stays above the floor and has its equipment', () => {
    const frames = framesOf(FIGURES[id]);
    const heights = frames.flatMap(({ legs, arms, head }) =>
      [...legs.flat(), ...arms.flat(), head].map(([, y]) => y),
    );
    expect(Math.min(...heights)).toBeGreaterThan(0);
    expect(frames[10]).not.toEqual(frames[0]);
    expect(frames.every(({ bellDegrees }) => bellDegrees !== null)).toBe(MOVEMENTS[id].equipment === 'kb');
    const holdsBar = frames.every(({ arms }) => Math.abs(arms[0][2][1] - FIGURES[id].barY) < 1);
    expect(holdsBar).toBe(Boolean(MOVEMENTS[id].needsBar));
  });
});

test('a swing is a hinge and not a squat', () => {
  const lowest = (id) => framesOf(FIGURES[id]).reduce((a, b) => (a.hip[1] < b.hip[1] ? a : b));
  const hipAboveKnee = ({ hip, legs }) => hip[1] - legs[0][1][1];
  expect(hipAboveKnee(lowest('swing'))).toBeGreaterThan(15);
  expect(hipAboveKnee(lowest('goblet-squat'))).toBeLessThan(3);
});

test('a push-up’s knees stay straight between its key poses', () => {
  for (const { legs } of framesOf(FIGURES['push-up'])) {
    const [[hipX, hipY], , [ankleX, ankleY]] = legs[0];
    expect(Math.hypot(hipX - ankleX, hipY - ankleY)).toBeCloseTo(48);
  }
});
