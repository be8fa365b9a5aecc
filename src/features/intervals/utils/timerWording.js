import { expectedSec } from '@/features/engine';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration } from '@/shared/utils/durations';

/** "20/10 s × 8 · 3:50". */
export function describeTimer(t, plan) {
  const { timeSec, restSec } = plan.blocks[0];
  const shape =
    plan.blocks.length > 1
      ? t('timer.moves', { moves: plan.blocks.length, seconds: timeSec })
      : t('timer.shape', { work: timeSec, rest: restSec, rounds: plan.rounds });
  return dotted(shape, clockDuration(expectedSec(plan, 1)));
}
