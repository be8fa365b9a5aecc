import { cuePress, cueRefusal, followCardButtons } from '@/features/cues/services/runCueing';
import { buttonsOf, targetOf } from '@/features/cues/utils/lockScreenCard';
import { TICK } from '@/features/engine';
import { createPressTracker } from '@/shared/services/presses';
import { flushWrites } from '@/storage/writing';
import { handRunToCues } from './followRun';
import { dispatch } from './runControl';
import { useRun } from './runStore';

const presses = createPressTracker();

// The system does not say where a press fell, and its buttons change places with the phase.
function isIntended(type, target) {
  presses.begin({ x: 0, y: 0, at: Date.now() });
  return presses.admits({ id: `${type} ${target}`, repeats: type === 'extendRest' });
}

/** Returns whether the press changed the run. */
function apply(type, target) {
  const { run } = useRun.getState();
  if (!run || target !== targetOf(run) || !buttonsOf(run).includes(type)) return false;
  dispatch({ type, phaseSerial: run.phaseSerial });
  return useRun.getState().run !== run;
}

async function press(type, target) {
  cuePress();
  dispatch(TICK);
  if (isIntended(type, target) && !apply(type, target)) cueRefusal();
  // Android may end a process that it started for this press as soon as it is handled.
  await Promise.all([flushWrites(), handRunToCues()]);
}

/** Must be called as the app's code loads, since a press may be what started it. */
export function followLockScreenButtons(waitForRun) {
  followCardButtons(async (type, target) => (await waitForRun()) && press(type, target));
}
