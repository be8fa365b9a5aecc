// Turns key poses (see constants/poses.js) into joint positions. Knees and elbows follow from where the
// feet and hands are, so a planted foot or a hand on the bar stays put.
const TORSO = 30;
const NECK = 12;
const FOOT = 8;
const BONE = { legs: 24, arms: 16 };
const HALF_WIDTH = { legs: 4, arms: 9 };
const DEFAULT_BEAT_MS = 850;

const GROUNDED_Y = 3;

const radians = (degrees) => (degrees * Math.PI) / 180;
const mix = (from, to, share) => from + (to - from) * share;
const mixPlace = (from, to, share) => [0, 1].map((axis) => mix(from[axis], to[axis], share));
const mixDirection = (from, to, share) => from + (((((to - from) % 360) + 540) % 360) - 180) * share;

export const along = ([x, y], degrees, length) => [
  x + length * Math.cos(radians(degrees)),
  y + length * Math.sin(radians(degrees)),
];

const reachOf = ([fromX, fromY], [x, y]) => ({
  degrees: (Math.atan2(y - fromY, x - fromX) * 180) / Math.PI,
  length: Math.hypot(x - fromX, y - fromY),
});

const swing = (pivot, from, to, share) =>
  along(pivot, mixDirection(from.degrees, to.degrees, share), mix(from.length, to.length, share));

function trunkOf({ front }, { hip, lean, turn = 1 }) {
  const neck = along(hip, 90 - lean, TORSO);
  const pair = (centre, degrees, halfWidth) =>
    [1, -1].map((side) => along(centre, degrees, front ? side * halfWidth : 0));
  return { hip, neck, legs: pair(hip, 0, HALF_WIDTH.legs), arms: pair(neck, -lean, HALF_WIDTH.arms * turn) };
}

function endOf(figure, pose, limb, side) {
  const ends = limb === 'legs' ? pose.feet : pose.hands;
  const end = ends[side] ?? ends[0];
  const { degrees, length } = Array.isArray(end) ? reachOf(trunkOf(figure, pose)[limb][side], end) : end;
  return { place: Array.isArray(end) ? end : null, degrees, length: Math.min(length, 2 * BONE[limb]) };
}

// Between two places a limb's end goes straight; otherwise it swings about its joint.
function endBetween(root, from, to, share) {
  if (from.place && to.place) return mixPlace(from.place, to.place, share);
  const [x, y] = swing(root, from, to, share);
  return [x, Math.max(y, GROUNDED_Y)];
}

// Over a planted foot the hip swings. Going straight would bend a leg that is straight in both poses.
function hipBetween(from, to, share) {
  const [start, end] = [from.feet[0], to.feet[0]];
  const planted = Array.isArray(start) && Array.isArray(end) && reachOf(start, end).length < FOOT;
  if (!planted) return mixPlace(from.hip, to.hip, share);
  return swing(mixPlace(start, end, share), reachOf(start, from.hip), reachOf(end, to.hip), share);
}

function bend(root, target, bone, direction) {
  const { degrees, length } = reachOf(root, target);
  const span = Math.min(length, 2 * bone);
  const opening = (Math.acos(span / (2 * bone)) * 180) / Math.PI;
  return [root, along(root, degrees + direction * opening, bone), along(root, degrees, span)];
}

function toeOf([, knee, ankle], front, side) {
  if (front) return along(ankle, side === 0 ? 0 : 180, FOOT / 2);
  if (ankle[1] < GROUNDED_Y + 0.5) return along(ankle, 0, FOOT);
  const onFloor = (-Math.asin(Math.min(1, (ankle[1] - GROUNDED_Y) / FOOT)) * 180) / Math.PI;
  const square = mixDirection(0, reachOf(knee, ankle).degrees + 90, 1);
  return along(ankle, onFloor > -90 ? Math.max(square, onFloor) : square, FOOT);
}

/** The joints at `position`, which counts key poses: 0.5 is halfway from the first to the second. */
export function skeletonAt(figure, position) {
  const { poses, front, elbowsOut } = figure;
  const from = poses[Math.floor(position) % poses.length];
  const to = poses[(Math.floor(position) + 1) % poses.length];
  const share = figure.steady ? position % 1 : (1 - Math.cos(Math.PI * (position % 1))) / 2;
  const between = (field, fallback) => mix(from[field] ?? fallback, to[field] ?? fallback, share);
  const lean = between('lean');
  const hip = hipBetween(from, to, share);
  const trunk = trunkOf(figure, { hip, lean, turn: between('turn', 1) });

  const limbs = (limb, direction) =>
    trunk[limb].map((root, side) => {
      const end = endBetween(root, endOf(figure, from, limb, side), endOf(figure, to, limb, side), share);
      return bend(root, end, BONE[limb], front && side === 1 ? -direction : direction);
    });

  return {
    hip,
    neck: trunk.neck,
    head: along(trunk.neck, 90 - lean - between('nod', 0), NECK),
    legs: limbs('legs', 1).map((leg, side) => [...leg, toeOf(leg, front, side)]),
    arms: limbs('arms', elbowsOut ? 1 : -1),
    bellBehind: between('behind', 0) > 0,
    bellDegrees: from.bell === undefined ? null : mixDirection(from.bell, to.bell, share),
  };
}

/** The position `elapsedMs` into the loop, which starts from the still pose. */
export const positionAfter = (figure, elapsedMs) =>
  (figure.still ?? 0) + elapsedMs / (figure.beatMs ?? DEFAULT_BEAT_MS);
