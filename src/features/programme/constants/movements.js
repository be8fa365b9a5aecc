const floor = { equipment: 'bw' };
const bar = { equipment: 'bw', needsBar: true };
const bell = { equipment: 'kb' };
const oneArmBell = { ...bell, perSide: true };

/** Every movement by id. Its name is the copy key `movements.<id>`. */
export const MOVEMENTS = {
  'air-squat': floor,
  'knee-push-up': floor,
  'push-up': floor,
  'pull-up': { ...bar, easierId: 'negative-pull-up' },
  'negative-pull-up': bar,
  'hanging-knee-raise': bar,
  'reverse-lunge': floor,
  'glute-bridge': floor,
  'wall-sit': floor,
  plank: floor,
  'jumping-jacks': floor,
  burpee: floor,
  'mountain-climbers': floor,
  deadlift: bell,
  'goblet-squat': bell,
  swing: bell,
  row: oneArmBell,
  'suitcase-carry': oneArmBell,
  halo: bell,
  'overhead-press': oneArmBell,
  'overhead-carry': oneArmBell,
  'clean-and-press': oneArmBell,
  'march-in-place': floor,
  'arm-circles': floor,
  'hip-circles': floor,
  'torso-twists': floor,
  'leg-swings': { ...floor, perSide: true },
  'hip-hinge': floor,
  inchworm: floor,
};

export const MOVEMENT_IDS = Object.keys(MOVEMENTS);
