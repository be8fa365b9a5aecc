import { onCardButton } from '@/features/cues/services/lockScreen';
import { dismissDeliveredCues } from '@/features/cues/services/scheduledCues';
import { repostCard } from '@/features/cues/services/stayLive';
import { buttonsOf, targetOf } from '@/features/cues/utils/lockScreenCard';
import { TICK } from '@/features/engine';
import { quietly } from '@/shared/services/problems';
import { flushWrites } from '@/storage/writing';
import { syncWithPhone } from './followRun';
import { dispatch } from './runControl';
import { useRun } from './runStore';

async function press(type, target) {
  dispatch(TICK);
  const { run } = useRun.getState();
  if (run && target === targetOf(run) && buttonsOf(run).includes(type))
    dispatch({ type, phaseSerial: run.phaseSerial });
  // Android may end a process that it started for this press as soon as it is handled.
  await Promise.all([flushWrites(), dismissDeliveredCues(), syncWithPhone().then(() => repostCard())]);
}

/** Must be called as the app's code loads, since a press may be what started it. */
export function followLockScreenButtons(runLoaded) {
  quietly('lock screen', () =>
    onCardButton(async (type, target) => (await runLoaded) && press(type, target)),
  );
}
