import { streakDays } from '@/features/progress/utils/streak';
import { challengeProgress, recordsOf, tallyOf } from '@/features/progress/utils/tally';

export const GOAL_OF_3 = { weeklyGoal: 3, pastGoals: [] };

export const tallyOn = (sessions, today = '2030-01-01', goals = GOAL_OF_3) =>
  tallyOf(sessions, { ...goals, today });

export const recordsFrom = (sessions) => recordsOf(tallyOn(sessions));

export const progressFrom = (workout, sessions, opened) =>
  challengeProgress(tallyOn(sessions), workout, opened);

export const streakOn = (sessions, goals, today) =>
  streakDays(tallyOn(sessions, today, goals).streak, { ...goals, today });

/** The records of a running app. */
export const recordsOn = (phone) =>
  recordsOf(phone.use('features/progress/services/tallyStore').currentTally());

/** As opening History does. */
export const readWholeHistory = (phone) =>
  phone.step(phone.use('features/progress/services/historyReading').readAllHistory);
