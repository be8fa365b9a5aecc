import { check, object, pipe } from 'valibot';
import { isCumulative } from '@/features/engine';
import { localDay, orElse, wholeNumber } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';
import { CHALLENGE_REPS } from '../constants/ranges';
import { CUMULATIVE_CHALLENGES } from '../constants/workouts';
import { stepsOf } from '../utils/workoutFacts';
import { workoutSchema } from './templateStore';

/** The trainee's own cumulative challenges, in the shape of the built-in ones. One may have a `lastDay`. */
export const useOwnChallenges = createStoredList(
  KEY.ownChallenges,
  pipe(
    object({
      ...workoutSchema.entries,
      target: wholeNumber(CHALLENGE_REPS.min, CHALLENGE_REPS.max),
      lastDay: orElse(localDay),
    }),
    check(
      (challenge) => isCumulative(challenge) && Number.isInteger(stepsOf(challenge)[0]?.reps),
      'It is no challenge',
    ),
  ),
  'id',
);

export const cumulativeChallenges = () => [...CUMULATIVE_CHALLENGES, ...useOwnChallenges.getState().items];
