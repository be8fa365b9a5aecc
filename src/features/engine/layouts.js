// A layout turns a section into its sets: how many there are, how many make a round, and the block of each.

export const sidesOf = ({ perSide }) => (perSide ? 2 : 1);

export const isLadder = ({ reps }) => Array.isArray(reps);

/** The length of a section's ladders, or 1 if it has none. */
export const rungsOf = ({ steps }) => steps.find(isLadder)?.reps.length ?? 1;

/** A step as it is done in a round, counted from 0, with its reps for both sides together. */
export function movementOf(step, round = 0) {
  const { exerciseId, name, perSide, kg, timeSec = null } = step;
  const reps = isLadder(step) ? step.reps[round % step.reps.length] : step.reps;
  return { exerciseId, name, perSide, kg, reps: reps ? reps * sidesOf(step) : null, timeSec };
}

const NO_MOVEMENT = { exerciseId: null };

/** Each step with those that are joined to it. A bare clock has one with no movement. */
export function groupsOf({ steps }) {
  const groups = [];
  for (const step of steps) {
    if (step.joined && groups.length > 0) groups.at(-1).push(step);
    else groups.push([step]);
  }
  return groups.length > 0 ? groups : [[NO_MOVEMENT]];
}

/** A complex has `parts` in place of a movement, and one Done for them all. */
function blockOf(group, round) {
  const parts = group.map((step) => movementOf(step, round));
  return {
    ...(parts.length > 1
      ? { ...movementOf(NO_MOVEMENT), parts }
      : { ...parts[0], countsUp: group[0].countsUp }),
    rung: group.some(isLadder) ? (round % rungsOf({ steps: group })) + 1 : undefined,
    restSec: 0,
  };
}

/** Each step's sets back to back, a round for each rung of each ladder. With no `rounds` there is no end. */
export function inRounds(section) {
  const { rounds = Infinity, roundRestSec } = section;
  const round = groupsOf(section).flatMap((group) => Array(group[0].sets ?? 1).fill(group));
  function blockAt(index) {
    const group = round[index % round.length];
    const endsRound = (index + 1) % round.length === 0;
    return {
      ...blockOf(group, Math.floor(index / round.length)),
      restSec: (endsRound ? roundRestSec : null) ?? group[0].restSec ?? 0,
    };
  }
  return { count: rounds * rungsOf(section) * round.length, perRound: round.length, blockAt };
}

/** The steps in turn, one in each interval. */
export function inIntervals(section) {
  const groups = groupsOf(section);
  function blockAt(index) {
    const block = blockOf(groups[index % groups.length], Math.floor(index / groups.length));
    return { ...block, timeSec: section.intervalSec, holdSec: block.timeSec ?? undefined };
  }
  return { count: section.intervals, perRound: groups.length, blockAt };
}

/** One long set, within which the trainee goes through the steps at their own pace. */
export const asOneClock = ({ capSec }) => ({
  count: 1,
  perRound: 1,
  blockAt: () => ({ ...blockOf([NO_MOVEMENT], 0), timeSec: capSec }),
});
