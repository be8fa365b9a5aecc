import { onCardButton } from '@/features/cues/services/lockScreen';
import { dismissDeliveredCues } from '@/features/cues/services/scheduledCues';
import { forgetShownCard } from '@/features/cues/services/stayLive';
import { buttonsOf, targetOf } from '@/features/cues/utils/lockScreenCard';
import { TICK } from '@/features/engine';
import { createPressTracker } from '@/shared/services/presses';
import { quietly } from '@/shared/services/problems';
import { flushWrites } from '@/storage/writing';
import { syncWithPhone } from './followRun';
import { dispatch } from './runControl';
import { useRun } from './runStore';

const presses = createPressTracker();

// The system does not say where a press fell, and its buttons change places with the phase.
function isIntended(type, target) {
  presses.begin({ x: 0, y: 0, at: Date.now() });
  return presses.admits({ id: `${type} ${target}`, repeats: type === 'extendRest' });
}

async function press(type, target) {
  // iOS removes a notification when one of its buttons is pressed.
  forgetShownCard();
  dispatch(TICK);
  const { run } = useRun.getState();
  if (isIntended(type, target) && run && target === targetOf(run) && buttonsOf(run).includes(type)) {
    dispatch({ type, phaseSerial: run.phaseSerial });
  }
  // Android may end a process that it started for this press as soon as it is handled.
  await Promise.all([flushWrites(), dismissDeliveredCues(), syncWithPhone()]);
}

/** Must be called as the app's code loads, since a press may be what started it. */
export function followLockScreenButtons(waitForRun) {
  quietly('lock screen', () =>
    onCardButton(async (type, target) => (await waitForRun()) && press(type, target)),
  );
}
