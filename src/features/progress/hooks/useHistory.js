import { useEffect } from 'react';
import {
  findSession,
  isReadSince,
  readHistory,
  useSessions,
} from '@/features/sessions/services/sessionStore';
import { afterPaint } from '@/shared/services/afterPaint';
import { monthOf } from '@/shared/utils/days';
import { readAllHistory } from '../services/historyReading';
import { useTally } from '../services/tallyStore';

/** The session store, for a screen that needs all of the history. It fills once the screen is showing. */
export function useHistory() {
  useEffect(() => afterPaint(readAllHistory), []);
  return useSessions();
}

/** The latest completed session of a workout, by its id. Only the months since then are read for it. */
export function useLastSession(workoutId) {
  const last = useTally()?.latest[workoutId]?.completed;
  const day = last?.day;
  useEffect(() => {
    if (!day || isReadSince(useSessions.getState(), day)) return undefined;
    return afterPaint(() => readHistory(monthOf(day)));
  }, [day]);
  return useSessions(({ sessions }) => last && findSession(sessions, last.id));
}
