import { boolean, object, optional } from 'valibot';
import { BELL_KG } from '@/features/profile/constants/choices';
import { useProfile } from '@/features/profile/services/profileStore';
import { numberIn, shortText, wholeNumber } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';

/** What the trainee chose for each workout: its bell, and whether it has easier movements. */
export const useChoices = createStoredList(
  KEY.choices,
  object({
    workoutId: shortText,
    bellKg: optional(numberIn(BELL_KG)),
    // The profile's count when the bell was chosen.
    bellChanges: optional(wholeNumber()),
    easier: optional(boolean()),
  }),
  'workoutId',
);

const storedChoice = (workoutId) =>
  useChoices.getState().items.find((choice) => choice.workoutId === workoutId);

/** `{ bellKg, easier }`. The bell is the workout's last one, or the profile's if that was changed since. */
export function choiceFor(workoutId) {
  const { bellKg, bellChanges, easier } = storedChoice(workoutId) ?? {};
  const profile = useProfile.getState();
  if (!useProfile.isRead()) return { bellKg, easier };
  return { bellKg: bellKg && bellChanges === profile.bellChanges ? bellKg : profile.kbWeightKg, easier };
}

const choose = (workoutId, changes) => useChoices.put({ ...storedChoice(workoutId), workoutId, ...changes });

export const chooseBell = (workoutId, bellKg) =>
  choose(workoutId, { bellKg, bellChanges: useProfile.getState().bellChanges });

export const chooseEasier = (workoutId, easier) => choose(workoutId, { easier });
