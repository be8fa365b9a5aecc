import { boolean, multipleOf, object, picklist, pipe } from 'valibot';
import { LANGUAGES } from '@/shared/copy';
import { instant, localDay, numberIn, orElse, wholeNumber } from '@/storage/fieldSchemas';
import { BELL_KG, GOALS, LEVELS, REST_SCALE, WEEKLY_GOAL } from '../constants/choices';

const weeklyGoalSchema = wholeNumber(WEEKLY_GOAL.min, WEEKLY_GOAL.max);
export const restScaleSchema = pipe(numberIn(REST_SCALE), multipleOf(REST_SCALE.step));

export const PROFILE_FIELDS = {
  goal: picklist(GOALS),
  level: picklist(LEVELS),
  weeklyGoal: weeklyGoalSchema,
  goalChangedAt: instant,
  kbWeightKg: numberIn(BELL_KG),
  bellChanges: wholeNumber(),
  restScale: restScaleSchema,
  restBaseSec: wholeNumber(1, 600),
  language: picklist(['system', ...LANGUAGES]),
  sound: boolean(),
  voice: boolean(),
  haptics: boolean(),
  liveCues: boolean(),
  // A profile is first stored by setup.
  onboarded: orElse(boolean(), true),
};

export const pastGoalSchema = object({ before: localDay, goal: weeklyGoalSchema });
