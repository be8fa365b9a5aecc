import {
  awaitsTap,
  blockOfSet,
  challengeReps,
  counterOfSet,
  currentBlock,
  quarterJustPassed,
  restSecAfterSet,
  setCount,
  suggestedReps,
  sumReps,
} from '@/features/engine';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { movementName, setTarget } from '@/features/programme/utils/wording';
import { dotted } from '@/shared/utils/dotted';

const setName = (t, plan, setNumber) => {
  const { exerciseId } = blockOfSet(plan, setNumber);
  return exerciseId ? movementName(t, { exerciseId }) : t('cues.round', counterOfSet(plan, setNumber));
};

/** What follows the set being worked. */
export function afterThisSet(t, { plan, sets, restScale }) {
  const next = sets.length + 1;
  if (next >= setCount(plan)) return t('player.lastSet');
  const restSec = restSecAfterSet(plan, sets.length, restScale);
  const restIsTheNews = restSec > 0 && !blockOfSet(plan, next).exerciseId;
  const what = restIsTheNews
    ? `${t('phases.rest')} ${t('units.seconds', { count: restSec })}`
    : setName(t, plan, next);
  return t('cues.next', { what });
}

function challengeCaption({ t, number }, run) {
  const quarter = run.phase === 'rest' && quarterJustPassed(run);
  const total = challengeReps(run);
  return {
    headline: `${total}/${run.plan.challenge.target}`,
    detail: quarter
      ? t(`player.quarter${quarter}`, { reps: number(total) })
      : dotted(movementName(t, currentBlock(run)), t('player.thisSession', { reps: sumReps(run.sets) })),
  };
}

/** The `{ headline, detail }` under the ring: the set being worked, or the one that is up next. */
export function setCaption(copy, run) {
  const { t } = copy;
  const { plan, sets } = run;
  if (plan.challenge) return challengeCaption(copy, run);
  const block = currentBlock(run);
  const headline = setName(t, plan, sets.length);
  const position =
    plan.type === 'circuit' && t('player.setOf', { current: sets.length + 1, total: setCount(plan) });
  if (run.phase === 'work') {
    const sides = MOVEMENTS[block.exerciseId]?.switchesSides && t('player.switchSides');
    return { headline, detail: dotted(position, sides, awaitsTap(run) && afterThisSet(t, run)) };
  }
  return {
    headline: t('cues.next', { what: headline }),
    detail: dotted(setTarget(t, { ...block, reps: suggestedReps(run) }), position),
  };
}
