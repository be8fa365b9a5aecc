// A layout turns a section into its sets: how many there are, how many make a round, and the block of each.

export const sidesOf = ({ perSide }) => (perSide ? 2 : 1);

/** A step as it is done once, with its reps for both sides together. */
export function movementOf(step) {
  const { exerciseId, name, perSide, kg, reps, timeSec = null } = step;
  return { exerciseId, name, perSide, kg, reps: reps ? reps * sidesOf(step) : null, timeSec };
}

const NO_MOVEMENT = { exerciseId: null };

/** Each step's sets back to back, round after round. With no `rounds` there is no end. */
export function inRounds({ steps, rounds = Infinity, roundRestSec }) {
  const round = steps.flatMap((step) => Array(step.sets ?? 1).fill(step));
  function blockAt(index) {
    const step = round[index % round.length];
    const endsRound = (index + 1) % round.length === 0;
    return { ...movementOf(step), restSec: (endsRound ? roundRestSec : null) ?? step.restSec ?? 0 };
  }
  return { count: rounds * round.length, perRound: round.length, blockAt };
}

/** The steps in turn, one in each interval. */
export function inIntervals({ steps, intervalSec, intervals }) {
  function blockAt(index) {
    const movement = movementOf(steps[index % steps.length]);
    return { ...movement, timeSec: intervalSec, holdSec: movement.timeSec ?? undefined, restSec: 0 };
  }
  return { count: intervals, perRound: steps.length, blockAt };
}

/** One long set, within which the trainee goes through the steps at their own pace. */
export const asOneClock = ({ capSec }) => ({
  count: 1,
  perRound: 1,
  blockAt: () => ({ ...movementOf(NO_MOVEMENT), timeSec: capSec, restSec: 0 }),
});
