import { useProfile } from '@/features/profile/services/profileStore';
import { currentGoals } from '@/features/progress/services/goals';
import { useSessions } from '@/features/sessions/services/sessionStore';
import { useCopy } from '@/shared/copy';
import { onForegroundChange } from '@/shared/services/foreground';
import { quietly } from '@/shared/services/problems';
import { dayOf } from '@/shared/utils/days';
import { widgetData } from '../utils/widgetData';
import { writeWidget } from './writeWidget';

let timer;

function updateWidget() {
  const data = widgetData(
    useCopy.getState().t,
    useSessions.getState().sessions,
    currentGoals(),
    dayOf(Date.now()),
  );
  return writeWidget(JSON.stringify(data));
}

// After the screen has answered, and once for changes that come together.
function updateSoon() {
  clearTimeout(timer);
  timer = setTimeout(() => quietly('widget', updateWidget), 0);
}

export function followWidget() {
  updateSoon();
  for (const store of [useSessions, useProfile, useCopy]) store.subscribe(updateSoon);
  // The time zone may have changed, and with it the moment that Monday begins.
  onForegroundChange((inForeground) => inForeground && updateSoon());
}
