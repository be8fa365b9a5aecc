const floor = { equipment: 'bw' };
const bar = { equipment: 'bw', needsBar: true };
const bell = { equipment: 'kb' };
const oneArmBell = { ...bell, perSide: true };
const timed = (movement) => ({ ...movement, timed: true });

/** Every movement by id. Its name is the copy key `movements.<id>`. A `timed` one is normally done for time. */
export const MOVEMENTS = {
  'air-squat': floor,
  'knee-push-up': floor,
  'push-up': floor,
  'pull-up': { ...bar, easierId: 'negative-pull-up' },
  'negative-pull-up': bar,
  'hanging-knee-raise': bar,
  'dead-hang': timed(bar),
  'reverse-lunge': floor,
  'glute-bridge': floor,
  'wall-sit': timed(floor),
  plank: timed(floor),
  'jumping-jacks': timed(floor),
  burpee: floor,
  'mountain-climbers': timed(floor),
  deadlift: bell,
  'goblet-squat': bell,
  swing: bell,
  row: oneArmBell,
  'suitcase-carry': timed(oneArmBell),
  halo: bell,
  'overhead-press': oneArmBell,
  'overhead-carry': timed(oneArmBell),
  'clean-and-press': oneArmBell,
  'one-arm-swing': oneArmBell,
  clean: oneArmBell,
  snatch: oneArmBell,
  'front-squat': oneArmBell,
  thruster: oneArmBell,
  'turkish-get-up': oneArmBell,
  'march-in-place': timed(floor),
  'arm-circles': timed(floor),
  'hip-circles': timed(floor),
  'torso-twists': timed(floor),
  'leg-swings': { ...floor, perSide: true },
  'hip-hinge': floor,
  inchworm: floor,
};

export const MOVEMENT_IDS = Object.keys(MOVEMENTS);
