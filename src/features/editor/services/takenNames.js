import { WORKOUT_BY_ID } from '@/features/programme/constants/workouts';
import { useOwnChallenges } from '@/features/programme/services/ownChallengeStore';
import { useTemplates } from '@/features/programme/services/templateStore';
import { workoutName } from '@/features/programme/utils/wording';
import { useCopy } from '@/shared/copy';
import { caseless } from '@/shared/utils/typedInput';

/** The names that the workout with this id may not be given. It may always keep its own. */
export function takenNames(id) {
  const { t } = useCopy.getState();
  const all = [
    ...Object.values(WORKOUT_BY_ID),
    ...useTemplates.getState().items,
    ...useOwnChallenges.getState().items,
  ];
  const own = caseless(all.find((workout) => workout.id === id)?.name ?? '');
  return { taken: all.map((workout) => workoutName(t, workout)).filter((name) => caseless(name) !== own) };
}
