import { boolean, multipleOf, object, optional, picklist, pipe } from 'valibot';
import { LANGUAGES } from '@/shared/copy';
import { localDay, numberIn, wholeNumber } from '@/storage/fieldSchemas';
import { BELL_KG, GOALS, LEVELS, REST_SCALE, WEEKLY_GOAL } from '../constants/choices';

const weeklyGoalSchema = wholeNumber(WEEKLY_GOAL.min, WEEKLY_GOAL.max);
export const restScaleSchema = pipe(numberIn(REST_SCALE), multipleOf(REST_SCALE.step));

export const profileSchema = object({
  goal: picklist(GOALS),
  level: picklist(LEVELS),
  weeklyGoal: weeklyGoalSchema,
  kbWeightKg: numberIn(BELL_KG),
  restScale: restScaleSchema,
  restBaseSec: wholeNumber(1),
  language: picklist(['system', ...LANGUAGES]),
  sound: boolean(),
  voice: boolean(),
  haptics: boolean(),
  liveCues: optional(boolean(), true),
  onboarded: boolean(),
});

export const pastGoalSchema = object({ before: localDay, goal: weeklyGoalSchema });
