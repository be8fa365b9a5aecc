import { AppState } from 'react-native';

// iOS is "inactive" under Control Centre or a system prompt, where timers still run.
const isForeground = (state) => state !== 'background';

export const isInForeground = () => isForeground(AppState.currentState);

/** Calls `listener(inForeground)` when the app comes or goes. Returns the unsubscribe function. */
export function onForegroundChange(listener) {
  let wasForeground = isInForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    if (isForeground(state) === wasForeground) return;
    wasForeground = !wasForeground;
    listener(wasForeground);
  });
  return () => subscription.remove();
}
