import { AmrapScreen } from '@/features/challenges/screens/AmrapScreen';
import { CumulativeScreen } from '@/features/challenges/screens/CumulativeScreen';
import { GuideScreen } from '@/features/guide/screens/GuideScreen';
import { MovementScreen } from '@/features/guide/screens/MovementScreen';
import { HistoryScreen } from '@/features/history/screens/HistoryScreen';
import { SessionScreen } from '@/features/history/screens/SessionScreen';
import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { EditTimerScreen } from '@/features/intervals/screens/EditTimerScreen';
import { TimerScreen } from '@/features/intervals/screens/TimerScreen';
import { RemindersScreen } from '@/features/reminders/screens/RemindersScreen';
import { PrivacyScreen } from '@/features/settings/screens/PrivacyScreen';
import { YouScreen } from '@/features/settings/screens/YouScreen';
import { TrainScreen } from '@/features/workouts/screens/TrainScreen';
import { WorkoutScreen } from '@/features/workouts/screens/WorkoutScreen';

/** Each tab's icon and its stack of pages, the first at the root. A page's code runs when it first opens. */
export const TABS = {
  Home: { icon: 'home', pages: { Dashboard: () => HomeScreen, Session: () => SessionScreen } },
  Train: {
    icon: 'activity',
    pages: {
      Programme: () => TrainScreen,
      Workout: () => WorkoutScreen,
      Cumulative: () => CumulativeScreen,
      Amrap: () => AmrapScreen,
      Movement: () => MovementScreen,
      Session: () => SessionScreen,
    },
  },
  Timer: { icon: 'clock', pages: { Timers: () => TimerScreen, EditTimer: () => EditTimerScreen } },
  History: { icon: 'calendar', pages: { Sessions: () => HistoryScreen, Session: () => SessionScreen } },
  You: {
    icon: 'user',
    pages: {
      Settings: () => YouScreen,
      Reminders: () => RemindersScreen,
      Guide: () => GuideScreen,
      Movement: () => MovementScreen,
      Privacy: () => PrivacyScreen,
    },
  },
};
