import { useDrafts } from '@/features/editor/services/draftStore';
import { useCueNotices } from '@/features/player/services/cueNoticeStore';
import { usePastGoals, useProfile } from '@/features/profile/services/profileStore';
import { useChoices } from '@/features/programme/services/choiceStore';
import { useOwnChallenges } from '@/features/programme/services/ownChallengeStore';
import { useRepFactors } from '@/features/programme/services/repFactorStore';
import { useTemplates } from '@/features/programme/services/templateStore';
import { rebuildProgress } from '@/features/progress/services/followSessions';
import { readAllHistory } from '@/features/progress/services/historyReading';
import {
  storedRecords,
  useAchievements,
  useChallengeProgress,
} from '@/features/progress/services/progressStores';
import { useStoredTally } from '@/features/progress/services/storedTally';
import { useReminder } from '@/features/reminders/services/reminderStore';
import { removeSentImage } from '@/features/results/services/sendImage';
import { pickUpRun } from '@/features/run/services/followRun';
import { storedRun } from '@/features/run/services/storedRun';
import { storedResults } from '@/features/sessions/services/openResults';
import { forgetHistory, listHistory } from '@/features/sessions/services/sessionStore';
import { quietly } from '@/shared/services/problems';
import { scheduler } from '@/shared/services/scheduler/scheduler';
import { useStorageHealth } from '@/storage/health';
import { isNewerKey, KEY } from '@/storage/keyRegistry';
import { storedProblemLog } from '@/storage/problemLog';
import { listKeys } from '@/storage/reading';
import { eraseStorage, flushWrites, removeKeys } from '@/storage/writing';

const SLICES = [
  useProfile,
  usePastGoals,
  useRepFactors,
  useTemplates,
  useOwnChallenges,
  useChoices,
  useDrafts,
  useChallengeProgress,
  storedRecords,
  useAchievements,
  useStoredTally,
  useReminder,
  useCueNotices,
  storedProblemLog,
  storedRun,
  storedResults,
];

let retrying = null;

/** Reads all but the history. Resolves to false, having touched nothing, if a newer release wrote the data. */
export async function loadAppData() {
  const unloaded = Object.values(KEY).filter((key) => !SLICES.some(({ keys }) => keys.includes(key)));
  if (unloaded.length > 0) throw new Error(`No slice loads ${unloaded.join(', ')}`);
  const keys = await listKeys();
  if (keys?.some(isNewerKey)) return false;
  await load(SLICES, keys);
  return true;
}

function load(slices, keys) {
  if (keys) listHistory(keys);
  return Promise.all(slices.map((slice) => slice.load(keys ?? [])));
}

async function retry() {
  flushWrites();
  await load(
    SLICES.filter((slice) => slice.isRead?.() === false),
    await listKeys(),
  );
  pickUpRun();
  await readAllHistory();
  rebuildProgress();
}

/** Tries again to read and write what could not be. A second call joins the first. */
export function retryAppData() {
  retrying ??= retry().finally(() => (retrying = null));
  return retrying;
}

/** The way out for keys that stay unreadable: they start again empty. */
export async function eraseUnreadableData() {
  await retryAppData();
  await quietly('storage', () => removeKeys(useStorageHealth.getState().unreadable));
  await retryAppData();
}

/** Erases everything; the widget follows the emptied stores. Rejects, changing nothing, if storage refuses. */
export async function resetAppData() {
  await eraseStorage(() => {
    // Sessions go first, or the achievements that they earned would come straight back.
    forgetHistory();
    for (const slice of SLICES) slice.forget();
  });
  await Promise.all([quietly('reset', scheduler.cancelAll), quietly('reset', removeSentImage)]);
}
