import { movementOf } from '@/features/engine';
import { accent } from '@/shared/theme';
import { sumOf } from '@/shared/utils/arithmetic';
import { MOVEMENTS } from '../constants/movements';
import { WORKOUT_BY_ID } from '../constants/workouts';

/** Of a workout or a plan. */
export const stepsOf = ({ sections }) => sections.flatMap(({ steps }) => steps);

const movementsOf = (workout) => stepsOf(workout).flatMap(({ exerciseId }) => MOVEMENTS[exerciseId] ?? []);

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

/** Of an AMRAP section. */
export const repsPerRound = ({ steps }) => sumOf(steps, (step) => movementOf(step).reps ?? 0);

/** Of a plan or a session. One from a saved timer has no workout. */
export const accentOf = ({ workoutId }) => accent[WORKOUT_BY_ID[workoutId]?.accent ?? 'blue'];
