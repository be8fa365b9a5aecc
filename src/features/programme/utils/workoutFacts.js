import { movementOf } from '@/features/engine';
import { accent } from '@/shared/theme/tokens';
import { sumOf } from '@/shared/utils/arithmetic';
import { MOVEMENTS } from '../constants/movements';
import { WORKOUT_BY_ID } from '../constants/workouts';

/** Of a workout or a plan. */
export const stepsOf = ({ sections }) => sections.flatMap(({ steps }) => steps);

const movementsOf = (workout) => stepsOf(workout).flatMap(({ exerciseId }) => MOVEMENTS[exerciseId] ?? []);

/** A step that leaves its sides to the guide no longer. */
export const withSides = (step) => ({
  ...step,
  perSide: step.perSide ?? MOVEMENTS[step.exerciseId]?.perSide,
});

/** Of a step or a set. */
export const usesBell = ({ exerciseId }) => MOVEMENTS[exerciseId]?.equipment === 'kb';

/** 'bw', 'kb' or 'mix'. */
export function equipmentTag(workout) {
  const kinds = new Set(movementsOf(workout).map((movement) => movement.equipment));
  return kinds.size > 1 ? 'mix' : [...kinds][0];
}

/** Some of 'floor', 'bar' and 'bell'. */
export function requiredEquipment(workout) {
  const movements = movementsOf(workout);
  const needsBar = movements.some((movement) => movement.needsBar);
  const needsBell = movements.some((movement) => movement.equipment === 'kb');
  const needsFloor = movements.some((movement) => !movement.needsBar);
  return [needsFloor && 'floor', needsBar && 'bar', needsBell && 'bell'].filter(Boolean);
}

/** The reps of a section's round, counted from 0. They differ only on a ladder. */
export const repsOfRound = ({ steps }, round = 0) =>
  sumOf(steps, (step) => movementOf(step, round).reps ?? 0);

export const repsOfRounds = (section, rounds) =>
  sumOf([...Array(rounds).keys()], (round) => repsOfRound(section, round));

/** Of a plan or a session. One from a saved timer has no workout. */
export const accentOf = ({ workoutId }) => accent[WORKOUT_BY_ID[workoutId]?.accent ?? 'blue'];

/** How a plan or session names its workout. */
export const identityOf = ({ id, name }) => (name ? { templateId: id, name } : { workoutId: id });

/** The id of the workout that a plan or session is of, built in or own. One that was never saved has none. */
export const workoutIdOf = ({ workoutId, templateId }) => workoutId ?? templateId;

export const accentOfWorkout = ({ id }) => accentOf({ workoutId: id });
