import { HomeScreen } from '@/features/home/screens/HomeScreen';
import { laterScreen } from './laterScreen';

const Session = laterScreen('SessionScreen');
const EditWorkout = laterScreen('EditWorkoutScreen');
const Movement = laterScreen('MovementScreen');

/** Each tab's icon and its stack of pages, the first at the root. */
export const TABS = {
  Home: { icon: 'home', pages: { Dashboard: HomeScreen, Session } },
  Train: {
    icon: 'activity',
    pages: {
      Programme: laterScreen('TrainScreen'),
      Workout: laterScreen('WorkoutScreen'),
      Cumulative: laterScreen('CumulativeScreen'),
      Amrap: laterScreen('AmrapScreen'),
      EditWorkout,
      Movement,
      Session,
    },
  },
  Timer: {
    icon: 'clock',
    pages: { Timers: laterScreen('TimerScreen'), EditTimer: laterScreen('EditTimerScreen'), EditWorkout },
  },
  History: { icon: 'calendar', pages: { Sessions: laterScreen('HistoryScreen'), Session } },
  You: {
    icon: 'user',
    pages: {
      Settings: laterScreen('YouScreen'),
      Reminders: laterScreen('RemindersScreen'),
      Guide: laterScreen('GuideScreen'),
      Movement,
      Privacy: laterScreen('PrivacyScreen'),
    },
  },
};
