// Every screen that a launch into Home does not need. On the web they make a bundle of their own.
export { AmrapScreen } from '@/features/challenges/screens/AmrapScreen';
export { CumulativeScreen } from '@/features/challenges/screens/CumulativeScreen';
export { GuideScreen } from '@/features/guide/screens/GuideScreen';
export { MovementScreen } from '@/features/guide/screens/MovementScreen';
export { WeightsScreen } from '@/features/guide/screens/WeightsScreen';
export { HistoryScreen } from '@/features/history/screens/HistoryScreen';
export { SessionScreen } from '@/features/history/screens/SessionScreen';
export { EditTimerScreen } from '@/features/timer/screens/EditTimerScreen';
export { EditChallengeScreen } from '@/features/editor/screens/EditChallengeScreen';
export { EditWorkoutScreen } from '@/features/editor/screens/EditWorkoutScreen';
export { TimerScreen } from '@/features/timer/screens/TimerScreen';
export { RemindersScreen } from '@/features/reminders/screens/RemindersScreen';
export { PrivacyScreen } from '@/features/settings/screens/PrivacyScreen';
export { YouScreen } from '@/features/settings/screens/YouScreen';
export { TrainScreen } from '@/features/train/screens/TrainScreen';
export { WorkoutScreen } from '@/features/train/screens/WorkoutScreen';
export { RunRoute } from './RunRoute';
