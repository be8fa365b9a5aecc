import { dayOf, mondayOf } from '@/shared/utils/days';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList, createStoredValue } from '@/storage/storedState';
import { restBaseSec } from '../utils/restBase';
import { pastGoalSchema, PROFILE_FIELDS } from './profileSchemas';

export const DEFAULT_SETUP = { goal: 'general', level: 'intermediate', weeklyGoal: 3, kbWeightKg: 12 };

export const useProfile = createStoredValue(KEY.profile, PROFILE_FIELDS, {
  ...DEFAULT_SETUP,
  restScale: 1,
  restBaseSec: restBaseSec(DEFAULT_SETUP),
  language: 'system',
  sound: true,
  voice: true,
  haptics: true,
  liveCues: true,
  onboarded: false,
});

/** Each entry holds the weekly goal that was in force until the Monday `before`. */
export const usePastGoals = createStoredList(KEY.pastGoals, pastGoalSchema, 'before');

// The weeks that have ended keep the goal that they ended with.
function keepPastGoal(goal) {
  const before = mondayOf(dayOf(Date.now()));
  return (
    usePastGoals.getState().items.some((past) => past.before === before) || usePastGoals.put({ before, goal })
  );
}

export function changeProfile(changes) {
  const profile = useProfile.getState();
  const changesGoal =
    profile.onboarded && changes.weeklyGoal !== undefined && changes.weeklyGoal !== profile.weeklyGoal;
  const changesBell = profile.onboarded && (changes.kbWeightKg ?? profile.kbWeightKg) !== profile.kbWeightKg;
  if (changesGoal && !keepPastGoal(profile.weeklyGoal)) return false;
  return useProfile.update({
    ...changes,
    restBaseSec: restBaseSec({ ...profile, ...changes }),
    ...(changesBell && { bellChanges: (profile.bellChanges ?? 0) + 1 }),
    ...(changesGoal && { goalChangedAt: new Date().toISOString() }),
  });
}
