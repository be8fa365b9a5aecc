// Format 1 to format 2, on records as they are stored and before they are checked. Nothing else knows format 1.
import { isBellWeight } from '@/features/profile/constants/choices';
import { guideMovementNamed } from '../utils/movementNames';
import { usesBell } from '../utils/workoutFacts';
import { FIRST_AMRAP_ROUNDS, withType } from './firstRelease';

// What the catalogue said of these when format 1 was written.
const ONE_SIDED = new Set([
  'row',
  'suitcase-carry',
  'overhead-press',
  'overhead-carry',
  'clean-and-press',
  'leg-swings',
]);
const WITH_BELL = new Set(
  [...ONE_SIDED, 'deadlift', 'goblet-squat', 'swing', 'halo'].filter((id) => id !== 'leg-swings'),
);
const BUILT_IN_CLOCKS = { ultra: { intervalSec: 60 }, cindy: { capSec: 1200 }, 'kb-amrap': { capSec: 720 } };

const typeOf = (type) => (type === 'challenge' ? 'cumulative' : type);

const sidesAndBell = (exerciseId, bellKg) => ({
  ...(ONE_SIDED.has(exerciseId) && { perSide: true }),
  ...(WITH_BELL.has(exerciseId) && isBellWeight(bellKg) && { kg: bellKg }),
});

const upgradeSets = (sets, bellKg) =>
  sets.map((set) =>
    ONE_SIDED.has(set[0]) || WITH_BELL.has(set[0])
      ? [set[0], set[1], set[2], { ...set[3], ...sidesAndBell(set[0], bellKg) }]
      : set,
  );

// A block had its reps for both sides together, and in an EMOM the interval as its time.
function stepOfBlock({ exerciseId, name, reps, timeSec, holdSec, sets, restSec }, bellKg) {
  const amount = reps
    ? { reps: Math.ceil(reps / (ONE_SIDED.has(exerciseId) ? 2 : 1)) }
    : { timeSec: holdSec ?? timeSec };
  const step = { exerciseId, name, ...amount, sets, restSec, ...sidesAndBell(exerciseId, bellKg) };
  // Release 1.0.0 scaled the total, which could be odd.
  return step.perSide && reps % 2 === 1 ? { ...step, reps, perSide: false } : step;
}

/** A typed name that the guide has come to know keeps its reps, which were never for each side. */
function withKnownName(step, bellKg) {
  const exerciseId = step.name && guideMovementNamed(step.name);
  if (!exerciseId) return step;
  return {
    ...step,
    exerciseId,
    name: undefined,
    perSide: false,
    kg: usesBell({ exerciseId }) && isBellWeight(bellKg) ? bellKg : undefined,
  };
}

export function upgradeSession(stored) {
  if (stored.sections) return stored;
  const old = stored.type ? stored : withType(stored);
  const { type, sets, activeSec, bellKg, movements, rounds, extraReps, splitsMs } = old;
  const section = {
    type: typeOf(type),
    setCount: sets.length,
    activeSec,
    roundSizes: old.roundSizes,
    ...(movements && {
      capSec: activeSec,
      steps: movements.map((movement) => withKnownName(stepOfBlock(movement, bellKg), bellKg)),
      score: { rounds, extraReps, splitsMs },
    }),
    ...BUILT_IN_CLOCKS[old.workoutId],
  };
  const ranItsSets = old.status === 'completed' && !movements && type !== 'challenge';
  return {
    ...old,
    plannedSets: old.plannedSets ?? (ranItsSets ? sets.length : undefined),
    sets: upgradeSets(sets, bellKg),
    sections: [section],
  };
}

function sectionOfPlan({
  type,
  workoutId,
  blocks,
  bellKg,
  movements = FIRST_AMRAP_ROUNDS[workoutId],
  ...plan
}) {
  const steps = (movements ?? blocks).map((block) => stepOfBlock(block, bellKg));
  const { timeSec } = blocks[0];
  if (type === 'amrap') return { type, steps, capSec: timeSec, recordSplitsMs: plan.recordSplitsMs };
  if (type === 'emom')
    return { type, steps, intervalSec: timeSec, intervals: plan.setLimit ?? plan.rounds * steps.length };
  return { type: typeOf(type), steps, rounds: plan.rounds ?? undefined, roundRestSec: plan.roundRestSec };
}

export function upgradeRun(run) {
  if (run.plan.sections) return run;
  return {
    openedByClock: false,
    waited: false,
    ...run,
    plan: { ...run.plan, sections: [sectionOfPlan(run.plan)] },
    sets: upgradeSets(run.sets, run.plan.bellKg),
    sectionsMs: [run.activeMs],
    doubts: [],
  };
}

export function upgradeWorkout(workout) {
  if (workout.sections) return workout;
  const { id, name, type = 'interval', workSec, restSec, minutes, blocks, ...numbers } = workout;
  const steps = blocks
    ? blocks.map(({ baseReps, ...step }) => withKnownName({ ...step, reps: baseReps }))
    : [{ exerciseId: null, timeSec: workSec, restSec }];
  return { id, name, sections: [{ type, ...numbers, capSec: minutes && minutes * 60, steps }] };
}
