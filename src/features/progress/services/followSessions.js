import { useProfile } from '@/features/profile/services/profileStore';
import { CHALLENGES } from '@/features/programme/constants/workouts';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { dayOf } from '@/shared/utils/days';
import { isUnreadable } from '@/storage/health';
import { withEarnedAchievements } from '../utils/achievements';
import { challengeProgress } from '../utils/attempts';
import { recordsFrom } from '../utils/records';
import { currentGoals } from './goals';
import { openedAttempt, useAchievements, useChallengeProgress, useRecords } from './progressStores';

function rebuildProgress() {
  const { sessions, whole } = useSessions.getState();
  const unlocked = useAchievements.getState().items;
  useAchievements.replace(withEarnedAchievements(unlocked, sessions, currentGoals(), dayOf(Date.now())));
  // While part of the history cannot be read, the stored results stand in for it.
  useRecords.replace(recordsFrom(sessions, whole ? [] : useRecords.getState().items));
  // Only the stored progress knows of an attempt that has no session yet.
  if (!whole || isUnreadable(useChallengeProgress.key)) return;
  const stored = useChallengeProgress.getState().items;
  useChallengeProgress.replace(
    CHALLENGES.map((workout) => challengeProgress(workout, sessions, openedAttempt(stored, workout))).filter(
      ({ attempt, repsDone }) => attempt > 1 || repsDone > 0,
    ),
  );
}

/** Keeps records, challenge progress and achievements in step with the sessions. */
export function followSessions() {
  rebuildProgress();
  useSessions.subscribe(rebuildProgress);
  useProfile.subscribe((profile, before) => profile.weeklyGoal !== before.weeklyGoal && rebuildProgress());
}
