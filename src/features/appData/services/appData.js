import { useTemplates } from '@/features/intervals/services/templateStore';
import { useCueNotices } from '@/features/player/services/cueNoticeStore';
import { usePastGoals, useProfile } from '@/features/profile/services/profileStore';
import { useRepFactors } from '@/features/programme/services/repFactorStore';
import {
  useAchievements,
  useChallengeProgress,
  useRecords,
} from '@/features/progress/services/progressStores';
import { useReminder } from '@/features/reminders/services/reminderStore';
import { pickUpRun } from '@/features/run/services/followRun';
import { storedRun } from '@/features/run/services/runStore';
import { storedSessions } from '@/features/sessions/services/sessionStore';
import { quietly } from '@/shared/services/problems';
import { scheduler } from '@/shared/services/scheduler/scheduler';
import { isUnreadable } from '@/storage/health';
import { isNewerKey } from '@/storage/keyRegistry';
import { storedProblemLog } from '@/storage/problemLog';
import { listKeys } from '@/storage/reading';
import { eraseStorage, flushWrites } from '@/storage/writing';

const SLICES = [
  useProfile,
  usePastGoals,
  useRepFactors,
  useTemplates,
  useChallengeProgress,
  useRecords,
  useAchievements,
  useReminder,
  useCueNotices,
  storedProblemLog,
];

async function load(keys, isDue) {
  await Promise.all(SLICES.filter(isDue).map((slice) => slice.load()));
  await storedSessions.load(keys);
  if (isDue(storedRun)) await storedRun.load();
}

/** Reads everything. Resolves to false, having touched nothing, if a newer release wrote the data. */
export async function loadAppData() {
  const keys = await listKeys();
  if (keys.some(isNewerKey)) return false;
  await load(keys, () => true);
  return true;
}

/** Tries again to read what could not be read, and to write what could not be written. */
export async function retryAppData() {
  await load(await listKeys(), ({ key }) => isUnreadable(key));
  pickUpRun();
  await flushWrites();
}

/** Erases everything; the widget follows the emptied stores. Rejects, changing nothing, if storage refuses. */
export async function resetAppData() {
  await eraseStorage();
  // Sessions go first, or the achievements that they earned would come straight back.
  for (const slice of [storedRun, storedSessions, ...SLICES]) slice.forget();
  await eraseStorage();
  await quietly('reset', scheduler.cancelAll);
}
