import { useProfile } from '@/features/profile/services/profileStore';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { currentTally } from '@/features/progress/services/tallyStore';
import { amrapRecordKey } from '@/features/progress/utils/records';
import { splitsToBeat } from '@/features/sessions/utils/amrapPace';

const usesBell = ({ movements, blocks }) =>
  (movements ?? blocks).some(({ exerciseId }) => MOVEMENTS[exerciseId]?.equipment === 'kb');

function recordSplitsOf(plan) {
  const lengthSec = plan.blocks[0].timeSec;
  const best = currentTally()?.records[amrapRecordKey(plan, lengthSec)];
  return best && splitsToBeat({ ...best, rounds: best.value }, lengthSec * 1000);
}

/** Adds what a run needs of the profile and the history, so that it never has to wait for them again. */
export const startingPlan = (plan) => ({
  ...plan,
  bellKg: usesBell(plan) && useProfile.isRead() ? useProfile.getState().kbWeightKg : undefined,
  recordSplitsMs: plan.movements && recordSplitsOf(plan),
});
