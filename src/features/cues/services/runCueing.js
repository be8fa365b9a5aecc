// All that the run tells the cues.
import { AppState } from 'react-native';
import { useCopy } from '@/shared/copy';
import { quietly } from '@/shared/services/problems';
import { useNotificationPermission } from '@/shared/services/scheduler/permission';
import { showsNotification } from '../sequence/handOver';
import { followCard } from './lockScreen';
import { askBeforeShowingCues } from './scheduledCues';
import { cueState, onCatchUp, send } from './sequencer';

export const cueStart = (run) => send({ type: 'start', run });

/** One step of the engine. `action` is the tap that caused it, if one did. */
export const cueStep = (before, run, action) => send({ type: 'step', before, run, action });

/** The run as it stands, or null, after it has changed by any means. */
export const cueRun = (run) => send({ type: 'run', run });

export const cuePress = () => send({ type: 'press' });

export const cueRefusal = () => send({ type: 'refusal' });

/** Tells `onPress` the type and target of each button that is pressed on the lock screen. */
export const followCardButtons = (onPress) =>
  quietly('lock screen', () => followCard(onPress, (status) => send({ type: 'service', status })));

const whenDecided = (cueId) =>
  new Promise((resolve) => {
    function check(state) {
      const shows = showsNotification(state, cueId);
      if (shows === undefined) return;
      stopChecking();
      resolve(shows);
    }
    const stopChecking = cueState.subscribe(check);
    check(cueState.getState());
  });

/** `catchUp` brings the run to the present. */
export function followCues(catchUp) {
  const notePhone = () => send({ type: 'phoneChanged' });
  onCatchUp(catchUp);
  send({ type: 'launch' });
  AppState.addEventListener('change', notePhone);
  useCopy.subscribe(notePhone);
  useNotificationPermission.subscribe(
    ({ status }, before) => status !== before.status && send({ type: 'permission' }),
  );
  askBeforeShowingCues(async (cueId) => {
    // The notification may be quicker than the app's timeout. The step is taken before this goes on.
    await catchUp();
    return whenDecided(cueId);
  });
}
