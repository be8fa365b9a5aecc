import { object, optional, picklist, string } from 'valibot';
import { dayOf } from '@/shared/utils/days';
import { instant, localDay, shortText, wholeNumber } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';
import { writeRecords } from '@/storage/writing';
import { ACHIEVEMENTS } from '../utils/achievements';

export const achievementSchema = object({
  id: picklist(ACHIEVEMENTS.map(({ id }) => id)),
  unlockedAt: instant,
  sessionId: string(),
});

/** A copy of the tally's records, in the shape of the data model. The app itself reads the tally. */
export const storedRecords = {
  keys: [KEY.records],
  load() {},
  forget() {},
  save: (records) => writeRecords(KEY.records, records),
};

export const useAchievements = createStoredList(KEY.achievements, achievementSchema, 'id');

export const useChallengeProgress = createStoredList(
  KEY.challenges,
  object({
    workoutId: shortText,
    attempt: wholeNumber(1),
    repsDone: wholeNumber(),
    completedAt: optional(instant),
    openedOn: optional(localDay),
  }),
  'workoutId',
);

export const storedProgressOf = (progress, workout) =>
  progress.find(({ workoutId }) => workoutId === workout.id);

/** "Start again": the attempt after `attempt` becomes the current one. */
export const openNextAttempt = (workout, attempt) =>
  useChallengeProgress.put({
    workoutId: workout.id,
    attempt: attempt.number + 1,
    repsDone: 0,
    openedOn: dayOf(Date.now()),
  });
