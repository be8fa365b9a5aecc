import { useProfile } from '@/features/profile/services/profileStore';
import { cumulativeChallenges, useOwnChallenges } from '@/features/programme/services/ownChallengeStore';
import { beforeMonthChanges, useSessions } from '@/features/sessions/services/sessionStore';
import { onForegroundChange } from '@/shared/services/foreground';
import { challengeProgress, EMPTY_TALLY, recordsOf } from '../utils/tally';
import { settleGoalOfThisWeek } from './goals';
import { forgetTallyOf, readAllHistory, storeTally } from './historyReading';
import { storedProgressOf, storedRecords, useAchievements, useChallengeProgress } from './progressStores';
import { usableStoredTally } from './storedTally';
import { currentTally } from './tallyStore';

let savedRecords = EMPTY_TALLY.records;

export function rebuildProgress() {
  if (!usableStoredTally()) readAllHistory();
  if (!currentTally()) return;
  settleGoalOfThisWeek();
  const tally = currentTally();
  const unlocked = useAchievements.getState().items;
  const newlyEarned = Object.values(tally.earned).filter(
    (earned) => !unlocked.some(({ id }) => id === earned.id),
  );
  useAchievements.replace([...unlocked, ...newlyEarned]);
  if (tally.records !== savedRecords) storedRecords.save(recordsOf(tally));
  savedRecords = tally.records;
  // Only the stored progress knows of an attempt that has no session yet.
  const stored = useChallengeProgress.getState().items;
  if (useOwnChallenges.isRead())
    useChallengeProgress.replace(
      cumulativeChallenges()
        .map((workout) => challengeProgress(tally, workout, storedProgressOf(stored, workout)))
        .filter(({ attempt, repsDone }) => attempt > 1 || repsDone > 0),
    );
  storeTally();
}

/** Keeps the stored records, challenge progress and achievements in step with the sessions. */
export function followSessions() {
  beforeMonthChanges(forgetTallyOf);
  rebuildProgress();
  useSessions.subscribe(rebuildProgress);
  useOwnChallenges.subscribe(rebuildProgress);
  // The date may have changed.
  onForegroundChange((inForeground) => inForeground && rebuildProgress());
  useProfile.subscribe((profile, before) => profile.weeklyGoal !== before.weeklyGoal && rebuildProgress());
}
