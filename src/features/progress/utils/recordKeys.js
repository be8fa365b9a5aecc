// A record's `key` says what it is for. Like is compared with like, so there is one for each weight and for each
// choice of easier movements, and `recordIdOf` tells those apart.
import { isCumulative, recordKindOf, sidesOf, traitsOf } from '@/features/engine';
import { MOVEMENT_IDS } from '@/features/programme/constants/movements';
import { ALL_CHALLENGES, WORKOUT_BY_ID, WORKOUTS } from '@/features/programme/constants/workouts';
import { easierStep } from '@/features/programme/utils/easier';
import { movementKeyOf } from '@/features/programme/utils/movementNames';
import { identityOf, withSides } from '@/features/programme/utils/workoutFacts';
import { weightsOf } from '@/features/sessions/utils/weights';

export const recordIdOf = ({ key, weights, easier }) =>
  [key, weights?.join('/'), easier && 'easier'].filter(Boolean).join(' ');

export const kindOfKey = (key) => key.slice(0, key.indexOf(':'));

export const bestSetKeyOf = (exerciseId) => `maxReps:${exerciseId}`;

export const longestHoldKeyOf = (movement) => `maxHold:${movementKeyOf(movement)}`;

/** An own challenge's best time holds only for the target that it was set at. */
export const challengeKeyOf = ({ id, name, target }) => `bestTime:${id}${name ? `/${target}` : ''}`;

function contentsOf(section) {
  const { type, rounds, roundRestSec, intervalSec, capSec, steps } = section;
  const numbersOf = (step) =>
    [
      movementKeyOf(step),
      step.reps,
      step.timeSec,
      step.sets ?? 1,
      step.restSec ?? 0,
      sidesOf(step),
      Boolean(step.joined),
    ].join();
  return [
    type,
    rounds,
    roundRestSec,
    intervalSec,
    traitsOf(section).countsRounds ? capSec : '',
    ...steps.map(numbersOf),
  ].join('/');
}

/**
 * The key of the record that a section of a plan or session is for, if any. An own one goes by its contents, so
 * it outlives a new name but not an edit. One among several belongs to its own workout alone.
 */
function sectionRecordKey({ workoutId, templateId, name, sections }, section) {
  const kind = recordKindOf(WORKOUT_BY_ID[workoutId]?.sections[0] ?? section);
  const owner = sections.length > 1 ? `${templateId ?? name}/` : '';
  return kind && `${kind}:${workoutId ?? owner + contentsOf(section)}`;
}

/** That record's `key`, `weights` and `easier`. A session's section goes by its sets, and a plan's by its steps. */
export function sectionRecordOf(planOrSession, section) {
  const weights = weightsOf(section.sets ?? section.steps);
  return {
    key: sectionRecordKey(planOrSession, section),
    weights: weights.length > 0 ? weights : undefined,
    easier: planOrSession.easier,
  };
}

/** The keys of a workout's own records. */
export function recordKeysOf(workout) {
  if (isCumulative(workout)) return [challengeKeyOf(workout)];
  const owner = { ...workout, ...identityOf(workout) };
  const keyWith = (section, change) =>
    sectionRecordKey(owner, { ...section, steps: section.steps.map((step) => change(withSides(step))) });
  return workout.sections.flatMap((section) => [
    keyWith(section, (step) => step),
    keyWith(section, easierStep),
  ]);
}

/** Challenges, workouts, movements, and then the trainee's own, each with its heaviest weight first. */
export function inListOrder(records) {
  const listed = [
    ...[...ALL_CHALLENGES, ...WORKOUTS].flatMap(recordKeysOf),
    ...MOVEMENT_IDS.flatMap((exerciseId) => [bestSetKeyOf(exerciseId), longestHoldKeyOf({ exerciseId })]),
  ];
  const placeOf = ({ key, name }) => (name ? listed.length : listed.indexOf(key));
  const heaviestOf = ({ weights }) => weights?.at(-1) ?? 0;
  return records
    .filter((record) => placeOf(record) >= 0)
    .sort((a, b) => placeOf(a) - placeOf(b) || heaviestOf(b) - heaviestOf(a));
}
