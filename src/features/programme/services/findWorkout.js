import { WORKOUT_BY_ID } from '../constants/workouts';
import { useOwnChallenges } from './ownChallengeStore';
import { findTemplate, useTemplates } from './templateStore';

/** The built-in or own workout or challenge with this id, unless it has been deleted. */
export function useWorkout(id) {
  const challenge = useOwnChallenges(({ items }) => items.find((own) => own.id === id));
  return useTemplates(() => findTemplate(id)) ?? challenge ?? WORKOUT_BY_ID[id];
}
