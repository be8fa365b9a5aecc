import {
  awaitsTap,
  blockOfSet,
  challengeStanding,
  counter,
  currentBlock,
  restSecAfterSet,
  setCount,
  suggestedReps,
  sumReps,
} from '@/features/engine';
import { hasMovement, movementName, quarterInWords, setTarget } from '@/features/programme/utils/wording';
import { dotted } from '@/shared/utils/dotted';
import { shortDuration } from '@/shared/utils/durations';

/** What follows the set being worked. */
export function afterThisSet(t, { plan, sets, restScale }) {
  const next = sets.length + 1;
  if (next >= setCount(plan)) return t('player.lastSet');
  const restSec = restSecAfterSet(plan, sets.length, restScale);
  const restIsTheNews = restSec > 0 && !hasMovement(blockOfSet(plan, next));
  return t('cues.next', {
    what: restIsTheNews
      ? `${t('phases.rest')} ${shortDuration(t, restSec)}`
      : movementName(t, blockOfSet(plan, next)),
  });
}

function challengeCaption({ t }, run) {
  const standing = challengeStanding(run);
  const [progress, name] = [`${standing.total}/${standing.target}`, movementName(t, currentBlock(run))];
  const thisSession = t('player.thisSession', { reps: sumReps(run.sets) });
  if (run.phase === 'work') return { headline: name, detail: dotted(progress, thisSession) };
  return {
    headline: progress,
    detail: quarterInWords(t, standing) ?? dotted(name, thisSession),
  };
}

/** The `{ headline, detail }` under the dial: the set being worked or up next. A bare interval has neither. */
export function setCaption(copy, run) {
  const { t } = copy;
  const { plan, sets } = run;
  if (plan.challenge) return challengeCaption(copy, run);
  const block = currentBlock(run);
  if (!hasMovement(block)) return {};
  const name = movementName(t, block);
  const position =
    counter(run).total !== setCount(plan) &&
    t('player.setOf', { current: sets.length + 1, total: setCount(plan) });
  if (run.phase === 'work') {
    const held = block.holdSec && shortDuration(t, block.holdSec);
    return { headline: dotted(name, held), detail: dotted(position, awaitsTap(run) && afterThisSet(t, run)) };
  }
  return {
    headline: t('cues.next', { what: name }),
    detail: dotted(setTarget(t, { ...block, reps: suggestedReps(run) }), position),
  };
}
