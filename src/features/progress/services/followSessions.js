import { useProfile } from '@/features/profile/services/profileStore';
import { ALL_CHALLENGES } from '@/features/programme/constants/workouts';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { challengeProgress, recordsOf } from '../utils/tally';
import { openedAttempt, useAchievements, useChallengeProgress, useRecords } from './progressStores';
import { currentTally, saveCheckpoint } from './tallying';

export function rebuildProgress() {
  const tally = currentTally();

  if (!tally) return;
  const unlocked = useAchievements.getState().items;
  const newlyEarned = Object.values(tally.earned).filter(
    (earned) => !unlocked.some(({ id }) => id === earned.id),
  );
  useAchievements.replace([...unlocked, ...newlyEarned]);
  useRecords.replace(recordsOf(tally));
  // Only the stored progress knows of an attempt that has no session yet.
  const stored = useChallengeProgress.getState().items;
  useChallengeProgress.replace(
    ALL_CHALLENGES.map((workout) => challengeProgress(tally, workout, openedAttempt(stored, workout))).filter(
      ({ attempt, repsDone }) => attempt > 1 || repsDone > 0,
    ),
  );
  saveCheckpoint();
}

/** Keeps the stored records, challenge progress and achievements in step with the sessions. */
export function followSessions() {
  rebuildProgress();
  useSessions.subscribe(rebuildProgress);
  useProfile.subscribe((profile, before) => profile.weeklyGoal !== before.weeklyGoal && rebuildProgress());
}
