import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { lazyScreen } from './lazyScreen';

const Session = lazyScreen('SessionScreen');
const EditWorkout = lazyScreen('EditWorkoutScreen');
const Movement = lazyScreen('MovementScreen');

/** Each tab's icon and its stack of pages, the first at the root. */
export const TABS = {
  Home: { icon: 'home', pages: { Dashboard: HomeScreen, Session } },
  Train: {
    icon: 'activity',
    pages: {
      Programme: lazyScreen('TrainScreen'),
      Workout: lazyScreen('WorkoutScreen'),
      Cumulative: lazyScreen('CumulativeScreen'),
      Amrap: lazyScreen('AmrapScreen'),
      EditWorkout,
      EditChallenge: lazyScreen('EditChallengeScreen'),
      Movement,
      Session,
    },
  },
  Timer: {
    icon: 'clock',
    pages: { Timers: lazyScreen('TimerScreen'), EditTimer: lazyScreen('EditTimerScreen'), EditWorkout },
  },
  History: {
    icon: 'calendar',
    pages: {
      Sessions: lazyScreen('HistoryScreen'),
      Records: lazyScreen('RecordsScreen'),
      AddSession: lazyScreen('AddSessionScreen'),
      Session,
    },
  },
  You: {
    icon: 'user',
    pages: {
      Settings: lazyScreen('YouScreen'),
      Reminders: lazyScreen('RemindersScreen'),
      Guide: lazyScreen('GuideScreen'),
      Movement,
      Session,
      Privacy: lazyScreen('PrivacyScreen'),
    },
  },
};
