const PRESSING = ['chest', 'triceps', 'shoulders', 'core'];
const HINGING = ['glutes', 'hamstrings', 'lowerBack'];

/** The muscles that each movement works most, as copy keys under `muscles`. */
export const MUSCLES = {
  'air-squat': ['quads', 'glutes', 'core'],
  'knee-push-up': PRESSING,
  'push-up': PRESSING,
  'pull-up': ['lats', 'biceps', 'upperBack', 'grip'],
  'hanging-knee-raise': ['core', 'hipFlexors', 'grip'],
  'reverse-lunge': ['quads', 'glutes', 'hamstrings'],
  'glute-bridge': ['glutes', 'hamstrings'],
  'wall-sit': ['quads', 'glutes'],
  plank: ['core', 'shoulders', 'glutes'],
  'jumping-jacks': ['calves', 'shoulders', 'glutes'],
  burpee: ['quads', 'chest', 'shoulders', 'core'],
  'mountain-climbers': ['core', 'hipFlexors', 'shoulders'],
  deadlift: [...HINGING, 'grip'],
  'goblet-squat': ['quads', 'glutes', 'core', 'upperBack'],
  swing: [...HINGING, 'grip'],
  row: ['lats', 'upperBack', 'biceps'],
  'suitcase-carry': ['obliques', 'grip', 'upperBack'],
  halo: ['shoulders', 'upperBack', 'core'],
  'overhead-press': ['shoulders', 'triceps', 'core'],
  'overhead-carry': ['shoulders', 'upperBack', 'core'],
  'clean-and-press': ['glutes', 'hamstrings', 'shoulders', 'triceps'],
  'march-in-place': ['hipFlexors', 'calves', 'core'],
  'arm-circles': ['shoulders', 'upperBack'],
  'hip-circles': ['hipFlexors', 'glutes', 'lowerBack'],
  'torso-twists': ['obliques', 'upperBack'],
  'leg-swings': ['hipFlexors', 'hamstrings', 'glutes'],
  'hip-hinge': HINGING,
  inchworm: ['hamstrings', 'shoulders', 'core'],
};
