import { groupsOf, isLadder, LONGEST_CAP_SEC, rungsOf, spansOf, traitsOf } from '@/features/engine';
import { sumOf } from '@/shared/utils/arithmetic';
import { clockDuration } from '@/shared/utils/durations';
import { problem } from '@/shared/utils/typedInput';

const MAX_SETS = 1000;

const timedSecOf = (steps) => sumOf(steps, ({ timeSec = 0 }) => timeSec);

function causeIn(section) {
  const { steps, intervalSec, intervals, capSec = LONGEST_CAP_SEC, rounds } = section;
  const { mayBeBare, countsRounds, forTime } = traitsOf(section);
  const groups = groupsOf(section);
  if (steps.length === 0) return !mayBeBare && problem('noSteps');
  if (steps.some((step) => isLadder(step) && step.reps.length !== rungsOf(section)))
    return problem('unevenLadders');
  if (groups.some((group) => group.length > 1 && group.some(({ countsUp }) => countsUp)))
    return problem('joinedHold');
  if (groups.some((group) => timedSecOf(group) > intervalSec)) return problem('stepTooLong');
  if (groups.length > intervals)
    return problem('stepNeverRuns', {
      step: groups.slice(0, intervals).flat().length + 1,
      intervals: groups.length,
    });
  const timedSec = timedSecOf(steps) * (forTime ? rounds * rungsOf(section) : 1);
  return (
    (countsRounds || forTime) &&
    timedSec > capSec &&
    problem('stepsOutlastClock', { time: clockDuration(timedSec), cap: clockDuration(capSec) })
  );
}

/** What is wrong with a workout whose numbers are each in range, as `{ key, values, sectionIndex? }`, if anything. */
export function problemOfWorkout(workout) {
  const sectionIndex = workout.sections.findIndex(causeIn);
  if (sectionIndex >= 0) return { ...causeIn(workout.sections[sectionIndex]).problem, sectionIndex };
  const sets = sumOf(spansOf(workout), ({ section, count, perRound }) => {
    const partsOfRound = sumOf(groupsOf(section), (group) => group.length * (group[0].sets ?? 1));
    return Math.ceil((count * partsOfRound) / perRound);
  });
  return sets > MAX_SETS ? problem('tooManySets', { sets, max: MAX_SETS }).problem : undefined;
}
