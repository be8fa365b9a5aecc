import { boolean, multipleOf, object, picklist, pipe } from 'valibot';
import { BELL_KG, GOALS, LEVELS, REST_SCALE, WEEKLY_GOAL } from '../constants/choices';
import { restBaseSec } from '../utils/restBase';
import { LANGUAGES } from '@/shared/copy';
import { dayOf, mondayOf } from '@/shared/utils/days';
import { localDay, numberIn, wholeNumber } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList, createStoredValue } from '@/storage/storedState';

const weeklyGoalSchema = wholeNumber(WEEKLY_GOAL.min, WEEKLY_GOAL.max);
export const restScaleSchema = pipe(numberIn(REST_SCALE), multipleOf(REST_SCALE.step));

const profileSchema = object({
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
  onboarded: boolean(),
});

export const DEFAULT_SETUP = { goal: 'general', level: 'intermediate', weeklyGoal: 3, kbWeightKg: 12 };

export const useProfile = createStoredValue(KEY.profile, profileSchema, {
  ...DEFAULT_SETUP,
  restScale: 1,
  restBaseSec: restBaseSec(DEFAULT_SETUP),
  language: 'system',
  sound: true,
  voice: true,
  haptics: true,
  onboarded: false,
});

/** Each entry holds the weekly goal that was in force until the Monday `before`. */
export const usePastGoals = createStoredList(
  KEY.pastGoals,
  object({ before: localDay, goal: weeklyGoalSchema }),
  'before',
);

// The weeks that have ended keep the goal that they ended with.
function keepPastGoal(goal) {
  const before = mondayOf(dayOf(Date.now()));
  if (!usePastGoals.getState().items.some((past) => past.before === before))
    usePastGoals.put({ before, goal });
}

export function changeProfile(changes) {
  const profile = useProfile.getState();
  const next = { ...profile, ...changes };
  if (profile.onboarded && next.weeklyGoal !== profile.weeklyGoal) keepPastGoal(profile.weeklyGoal);
  useProfile.update(changes.goal || changes.level ? { ...changes, restBaseSec: restBaseSec(next) } : changes);
}
