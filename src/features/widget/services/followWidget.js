import { usePastGoals, useProfile } from '@/features/profile/services/profileStore';
import { currentGoals } from '@/features/progress/services/goals';
import { currentTally } from '@/features/progress/services/tallyStore';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { useCopy } from '@/shared/copy';
import { onForegroundChange } from '@/shared/services/foreground';
import { quietly } from '@/shared/services/problems';
import { dayOf } from '@/shared/utils/days';
import { widgetData } from '../utils/widgetData';
import { writeWidget } from './writeWidget';

let timer;

function updateWidget() {
  const [tally, goals] = [currentTally(), currentGoals()];
  if (!tally || !goals) return undefined;
  const history = { sessions: useSessions.getState().sessions, streak: tally.streak };
  return writeWidget(JSON.stringify(widgetData(useCopy.getState().t, history, goals, dayOf(Date.now()))));
}

// After the screen has answered, and once for changes that come together.
function updateSoon() {
  clearTimeout(timer);
  timer = setTimeout(() => quietly('widget', updateWidget), 0);
}

export function followWidget() {
  updateSoon();
  for (const store of [useSessions, useProfile, usePastGoals, useCopy]) store.subscribe(updateSoon);
  // The time zone may have changed, and with it the moment that Monday begins.
  onForegroundChange((inForeground) => inForeground && updateSoon());
}
