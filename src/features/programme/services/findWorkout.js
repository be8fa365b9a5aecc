import { WORKOUT_BY_ID } from '../constants/workouts';
import { findTemplate, useTemplates } from './templateStore';

/** The built-in or own workout with this id, unless it has been deleted. */
export const useWorkout = (id) => useTemplates(() => WORKOUT_BY_ID[id] ?? findTemplate(id));
