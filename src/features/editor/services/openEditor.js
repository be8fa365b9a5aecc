import { useProfile } from '@/features/profile/services/profileStore';
import { MAX_NAME_LENGTH } from '@/features/programme/constants/ranges';
import { workoutName } from '@/features/programme/utils/wording';
import { plannedWorkout } from '@/features/run/services/plannedWorkout';
import { useCopy } from '@/shared/copy';
import { characterCount } from '@/shared/utils/typedInput';
import { copiedSections } from '../utils/draft';

/** A workout's sections with this trainee's reps, rests and easier movements. The bell is chosen anew. */
export function sectionsCopiedFrom(workout) {
  const plan = plannedWorkout(workout, undefined, { bellKg: undefined });
  return copiedSections(plan, useProfile.getState().restScale);
}

export const editNew = (navigation, type) =>
  navigation.navigate('EditWorkout', { slot: `new ${type}`, workout: { sections: [{ type, steps: [] }] } });

export const editSaved = (navigation, workout) =>
  navigation.navigate('EditWorkout', { slot: `edit ${workout.id}`, workout });

export function editCopy(navigation, workout) {
  const { t } = useCopy.getState();
  const room = MAX_NAME_LENGTH - characterCount(t('editor.copyName', { name: '' }));
  const name = t('editor.copyName', { name: [...workoutName(t, workout)].slice(0, room).join('') });
  navigation.navigate('EditWorkout', {
    slot: `copy ${workout.id}`,
    workout: { name, sections: sectionsCopiedFrom(workout) },
  });
}
