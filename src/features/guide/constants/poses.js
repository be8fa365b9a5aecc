// Key poses. The figure faces right and is 100 units tall; y is up from the floor.
//
// A pose has `hip` [x, y], `lean` (degrees forward from upright), and `feet` and `hands`, near side first
// (one stands for both). A foot or hand is a place [x, y], or `reach(degrees, length)` from its own joint,
// where 0 is forward and 90 is up. `bell` is the direction from the near hand to the kettlebell.
// A movement loops through its `poses`, `beatMs` apart; `still` is the one shown without motion, unless
// it takes a `stillStrip` of several. Around a pose that has `behind`, the bell is behind the head.
const reach = (degrees, length = 48) => ({ degrees, length });

const DOWN = reach(-90);
const PLANTED = [[0, 3]];

const stand = { hip: [0, 51], lean: 0, feet: PLANTED, hands: [DOWN] };
const squat = { hip: [-15, 23], lean: 35, feet: PLANTED };
const hinge = { hip: [-18, 43], lean: 70, feet: PLANTED };
const rack = { ...stand, hands: [[9, 81], DOWN], bell: -60 };
const lockout = { ...stand, hands: [[3, 113], DOWN], bell: 215 };
const backswing = { ...hinge, hands: [reach(-130), reach(-170)], bell: -130 };
const highPull = { ...stand, lean: -3, hands: [reach(-8, 26), reach(-115)], bell: 0 };
const rackSquat = { hip: [-13, 22], lean: 24, feet: PLANTED, hands: [[9, 50], reach(-25)], bell: -60 };

/** A body that is straight from `pivot`, `length` below the hip, at `degrees` above the floor. */
function straight([x, y], length, degrees) {
  const radians = (degrees * Math.PI) / 180;
  return { hip: [x + length * Math.cos(radians), y + length * Math.sin(radians)], lean: 90 - degrees };
}

const TOES = [-48, 10];
const onToes = (degrees) => ({ ...straight(TOES, 48, degrees), feet: [TOES], hands: [[25, 3]] });
const highPlank = onToes(18.5);
const lowPlank = onToes(1);
const onKnees = (degrees) => ({ ...straight([-22, 4], 24, degrees), feet: [[-44, 13]], hands: [[22, 3]] });
const crouch = { hip: [-5, 24], lean: 72, feet: [[6, 3]], hands: [[25, 3]] };

const walking = (carry) => [
  {
    ...stand,
    hip: [0, 49],
    feet: [
      [13, 3],
      [-13, 5],
    ],
    ...carry,
  },
  {
    ...stand,
    feet: [
      [0, 3],
      [-3, 10],
    ],
    ...carry,
  },
  {
    ...stand,
    hip: [0, 49],
    feet: [
      [-13, 5],
      [13, 3],
    ],
    ...carry,
  },
  {
    ...stand,
    feet: [
      [-3, 10],
      [0, 3],
    ],
    ...carry,
  },
];

const BAR_Y = 124;
const hang = { hip: [0, 62], lean: 0, feet: [reach(-92)], hands: [[0, BAR_Y]] };

const WIDE = [
  [15, 3],
  [-15, 3],
];
const wide = { hip: [0, 49], lean: 0, feet: WIDE };
const gripsBar = [
  [19, BAR_Y],
  [-19, BAR_Y],
];
const onBar = (hipY) => ({ ...hang, hip: [0, hipY], feet: [DOWN], hands: gripsBar });
const handsOnHips = (x, y, lean) => ({
  ...wide,
  hip: [x, y],
  lean,
  hands: [
    [x + 9, y + 5],
    [x - 9, y + 5],
  ],
});
const haloAt = (x, y, bell, behind) => ({
  ...wide,
  hands: [
    [x + 2, y],
    [x - 2, y],
  ],
  bell,
  behind,
});
const rowing = (hand) => ({
  hip: [-14, 44],
  lean: 68,
  feet: [
    [-26, 3],
    [12, 3],
  ],
  hands: [hand, [4, 33]],
  bell: -90,
});

const gettingUp = (hip, lean, freeFoot, freeHand) => ({
  hip,
  lean,
  feet: [[26, 3], freeFoot],
  hands: [reach(88), freeHand],
  bell: lockout.bell,
});
const GET_UP = [
  gettingUp([0, 6], -90, [48, 4], [2, 3]),
  gettingUp([0, 6], -58, [48, 4], [-10, 3]),
  gettingUp([0, 6], -30, [48, 4], [-26, 3]),
  gettingUp([2, 24], -70, [46, 4], [-26, 3]),
  gettingUp([-2, 27], -75, [-22, 8], [-26, 3]),
  gettingUp([1, 28], 0, [-22, 8], DOWN),
  gettingUp([26, 51], 0, [26, 3], DOWN),
];

export const FIGURES = {
  'air-squat': { still: 1, poses: [stand, { ...squat, hands: [reach(0)] }] },
  'knee-push-up': { poses: [onKnees(34), onKnees(8)] },
  'push-up': { poses: [highPlank, lowPlank] },
  'pull-up': {
    front: true,
    barY: BAR_Y,
    still: 1,
    poses: [63.6, 92].map(onBar),
  },
  'negative-pull-up': {
    front: true,
    barY: BAR_Y,
    steady: true,
    beatMs: 650,
    still: 1,
    poses: [92, 85, 78, 71, 63.6].map(onBar),
  },
  'hanging-knee-raise': {
    barY: BAR_Y,
    still: 1,
    poses: [hang, { ...hang, hip: [4, 62.5], lean: -10, feet: [reach(-28, 28)] }],
  },
  'dead-hang': { front: true, barY: BAR_Y, beatMs: 1600, poses: [63.6, 62.8].map(onBar) },
  'reverse-lunge': {
    still: 1,
    poses: [
      { ...stand, hip: [18, 51], feet: [[18, 3]] },
      {
        ...stand,
        hip: [-3, 29],
        lean: 5,
        feet: [
          [-31, 10],
          [18, 3],
        ],
      },
    ],
  },
  'glute-bridge': {
    still: 1,
    poses: [
      { hip: [0, 6], lean: -90, feet: [[27, 3]], hands: [[1, 3]] },
      { hip: [-4, 20], lean: -118, nod: 30, feet: [[27, 3]], hands: [[1, 3]] },
    ],
  },
  'wall-sit': {
    wallX: -21,
    beatMs: 1600,
    poses: [
      { hip: [-14, 27], lean: 0, feet: [[10, 3]], hands: [reach(0)] },
      { hip: [-14, 27], lean: 0, feet: [[10, 3]], hands: [reach(-8)] },
    ],
  },
  plank: { beatMs: 1600, poses: [6.6, 7.8].map((degrees) => ({ ...onToes(degrees), hands: [[45, 3]] })) },
  'jumping-jacks': {
    front: true,
    beatMs: 450,
    still: 1,
    poses: [
      {
        ...stand,
        feet: [
          [5, 3],
          [-5, 3],
        ],
        hands: [reach(-80), reach(-100)],
      },
      {
        ...stand,
        hip: [0, 47],
        feet: [
          [24, 3],
          [-24, 3],
        ],
        hands: [reach(60), reach(120)],
      },
    ],
  },
  burpee: {
    beatMs: 480,
    stillStrip: [
      { pose: 2, x: -35 },
      { pose: 1, x: 10 },
      { pose: 6, x: 52 },
    ],
    poses: [
      { ...stand, hip: [6, 51], feet: [[6, 3]] },
      crouch,
      highPlank,
      lowPlank,
      highPlank,
      crouch,
      { hip: [6, 65], lean: 0, feet: [reach(-92)], hands: [reach(78)] },
    ],
  },
  'mountain-climbers': {
    beatMs: 380,
    poses: [
      {
        ...highPlank,
        hip: [-4, 30],
        lean: 81,
        feet: [
          [-13, 11],
          [-47, 10],
        ],
      },
      {
        ...highPlank,
        hip: [-4, 30],
        lean: 81,
        feet: [
          [-47, 10],
          [-13, 11],
        ],
      },
    ],
  },
  deadlift: {
    beatMs: 1100,
    poses: [
      { hip: [-21, 35], lean: 67, feet: PLANTED, hands: [[4, 15]], bell: -90 },
      { ...stand, hands: [reach(-80)], bell: -90 },
    ],
  },
  'goblet-squat': {
    still: 1,
    beatMs: 1100,
    poses: [stand, { ...squat, hip: [-13, 22], lean: 24 }].map((pose) => ({
      ...pose,
      hands: [reach(-8, 14)],
      bell: -90,
    })),
  },
  swing: {
    beatMs: 650,
    poses: [
      { ...hinge, hands: [reach(-140)], bell: -150 },
      { ...stand, lean: -2, hands: [reach(-3)], bell: -3 },
    ],
  },
  row: { still: 1, poses: [rowing(DOWN), rowing(reach(-128, 17))] },
  'suitcase-carry': { beatMs: 400, poses: walking({ bell: -90, hands: [DOWN, reach(-70)] }) },
  halo: {
    front: true,
    steady: true,
    beatMs: 600,
    still: 1,
    poses: [haloAt(-2, 76, 90), haloAt(13, 99, -10), haloAt(-2, 103, -90, 1), haloAt(-16, 99, 190)],
  },
  'overhead-press': { beatMs: 1000, poses: [rack, lockout], still: 1 },
  'overhead-carry': { beatMs: 400, poses: walking({ hands: [reach(85), DOWN], bell: lockout.bell }) },
  'clean-and-press': {
    beatMs: 700,
    stillStrip: [
      { pose: 0, x: -42 },
      { pose: 1, x: 5 },
      { pose: 2, x: 50 },
    ],
    poses: [backswing, rack, lockout, rack],
  },
  'one-arm-swing': {
    beatMs: 650,
    still: 1,
    poses: [backswing, { ...stand, lean: -2, hands: [reach(-3), reach(-115)], bell: -3 }],
  },
  clean: {
    beatMs: 700,
    stillStrip: [
      { pose: 0, x: -24 },
      { pose: 1, x: 28 },
    ],
    poses: [backswing, rack],
  },
  snatch: {
    beatMs: 420,
    steady: true,
    stillStrip: [
      { pose: 0, x: -44 },
      { pose: 1, x: -2 },
      { pose: 2, x: 52 },
    ],
    poses: [backswing, highPull, lockout, lockout, highPull],
  },
  'front-squat': { still: 1, beatMs: 1100, poses: [rack, rackSquat] },
  thruster: {
    beatMs: 600,
    stillStrip: [
      { pose: 0, x: -26 },
      { pose: 2, x: 28 },
    ],
    poses: [rackSquat, rack, lockout, rack],
  },
  'turkish-get-up': {
    stillStrip: [
      { pose: 2, x: -46 },
      { pose: 5, x: 18 },
      { pose: 6, x: 42 },
    ],
    poses: [...GET_UP, ...GET_UP.slice(1, -1).reverse()],
  },
  'march-in-place': {
    beatMs: 400,
    poses: [
      {
        ...stand,
        feet: [
          [22, 27],
          [0, 3],
        ],
        hands: [reach(-125, 25), reach(-30, 23)],
      },
      stand,
      {
        ...stand,
        feet: [
          [0, 3],
          [22, 27],
        ],
        hands: [reach(-30, 23), reach(-125, 25)],
      },
      stand,
    ],
  },
  'arm-circles': {
    beatMs: 380,
    steady: true,
    poses: [45, 135, 225, 315].map((degrees) => ({ ...stand, hands: [reach(degrees)] })),
  },
  'hip-circles': {
    front: true,
    beatMs: 550,
    steady: true,
    poses: [handsOnHips(9, 47, -15), handsOnHips(0, 47, 0), handsOnHips(-9, 47, 15), handsOnHips(0, 50, 0)],
    elbowsOut: true,
  },
  'torso-twists': {
    front: true,
    poses: [
      { ...wide, lean: 3, turn: 0.5, hands: [reach(-15, 30), reach(-20, 26)] },
      { ...wide, lean: -3, turn: 0.5, hands: [reach(-160, 26), reach(-165, 30)] },
    ],
  },
  'leg-swings': {
    beatMs: 600,
    poses: [
      { ...stand, lean: -4, feet: [reach(-20), [0, 3]], hands: [reach(-130), reach(-35)] },
      { ...stand, lean: 8, feet: [reach(-128, 47), [0, 3]], hands: [reach(-50), reach(-120)] },
    ],
  },
  'hip-hinge': {
    still: 1,
    beatMs: 1100,
    poses: [stand, { ...hinge, hip: [-16, 46], lean: 75, hands: [reach(-112)] }],
  },
  inchworm: {
    still: 2,
    poses: [
      { ...stand, hip: [-48, 51], feet: [[-48, 3]] },
      { hip: [-54, 49], lean: 122, feet: [[-48, 3]], hands: [[-24, 3]] },
      { hip: [-27, 46], lean: 122, feet: [[-48, 4]], hands: [[7, 3]] },
      highPlank,
      { hip: [-27, 46], lean: 122, feet: [[-48, 4]], hands: [[7, 3]] },
      { hip: [-54, 49], lean: 122, feet: [[-48, 3]], hands: [[-24, 3]] },
    ],
  },
};
