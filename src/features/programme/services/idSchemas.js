import { nullable, picklist } from 'valibot';
import { MOVEMENT_IDS } from '../constants/movements';
import { WORKOUT_BY_ID } from '../constants/workouts';

export const workoutIdSchema = picklist(Object.keys(WORKOUT_BY_ID));

export const exerciseIdSchema = nullable(picklist(MOVEMENT_IDS));
