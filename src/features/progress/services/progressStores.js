import { object, optional, picklist, string } from 'valibot';
import { instant, shortText, wholeNumber } from '@/storage/fieldSchemas';
import { KEY } from '@/storage/keyRegistry';
import { createStoredList } from '@/storage/storedState';
import { ACHIEVEMENTS } from '../utils/achievements';
import { findRecord, RECORD_KEYS } from '../utils/records';

export const recordSchema = object({
  key: shortText,
  value: wholeNumber(),
  sessionId: string(),
  date: instant,
  totalReps: optional(wholeNumber()),
});

export const achievementSchema = object({
  id: picklist(ACHIEVEMENTS.map(({ id }) => id)),
  unlockedAt: instant,
  sessionId: string(),
});

export const useRecords = createStoredList(
  KEY.records,
  object({ ...recordSchema.entries, key: picklist(RECORD_KEYS) }),
  'key',
);

export const useAchievements = createStoredList(KEY.achievements, achievementSchema, 'id');

export const useChallengeProgress = createStoredList(
  KEY.challenges,
  object({
    workoutId: shortText,
    attempt: wholeNumber(1),
    repsDone: wholeNumber(),
    completedAt: optional(instant),
  }),
  'workoutId',
);

export const openedAttempt = (progress, workout) =>
  progress.find(({ workoutId }) => workoutId === workout.id)?.attempt ?? 1;

export const useRecordOf = (workout) => useRecords(({ items }) => findRecord(items, workout));

/** "Start again": the attempt after `attempt` becomes the current one. */
export const openNextAttempt = (workout, attempt) =>
  useChallengeProgress.put({ workoutId: workout.id, attempt: attempt.number + 1, repsDone: 0 });
