import {
  awaitsTap,
  blockOfSet,
  challengeStanding,
  changedWeight,
  counter,
  counterOfSet,
  currentBlock,
  currentSection,
  isBetweenSections,
  isForTime,
  isMaxHold,
  opensSection,
  partsOf,
  restSecAfterSet,
  rungsOf,
  setCount,
  spanOfSet,
  suggestedReps,
  sumReps,
} from '@/features/engine';
import {
  hasMovement,
  movementName,
  quarterInWords,
  setTarget,
  weightInWords,
} from '@/features/programme/utils/wording';
import { sectionName } from '@/features/sessions/utils/sectionResult';
import { weightsOf } from '@/features/sessions/utils/weights';
import { dotted } from '@/shared/utils/dotted';
import { shortDuration } from '@/shared/utils/durations';

/** A set that waits for Done with no clock on show. */
export const showsPlate = (run) => awaitsTap(run) && !isForTime(run) && !isMaxHold(run);

function nameOfSet(t, plan, setNumber) {
  const opensAnother = setNumber > 0 && opensSection(plan, setNumber);
  return opensAnother
    ? sectionName(t, spanOfSet(plan, setNumber).section)
    : shortName(t, blockOfSet(plan, setNumber));
}

export const shortName = (t, block) =>
  block.parts ? `${movementName(t, block.parts[0])} + ${block.parts.length - 1}` : movementName(t, block);

/** What follows the set being worked. */
export function afterThisSet(t, { plan, sets, restScale }) {
  const next = sets.length + 1;
  if (next >= setCount(plan)) return t('player.lastSet');
  const restSec = restSecAfterSet(plan, sets.length, restScale);
  const restIsTheNews = restSec > 0 && !hasMovement(blockOfSet(plan, next));
  return t('cues.next', {
    what: restIsTheNews ? `${t('phases.rest')} ${shortDuration(t, restSec)}` : nameOfSet(t, plan, next),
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

function positionOf(t, run) {
  const { first, count, section } = spanOfSet(run.plan, run.sets.length);
  const { rung } = currentBlock(run);
  if (counter(run).unit === 'ladder' && rung)
    return t('player.rungOf', { current: rung, total: rungsOf(section) });
  return (
    counterOfSet(run.plan, run.sets.length).total !== count &&
    t('player.setOf', { current: run.sets.length - first + 1, total: count })
  );
}

/** The `{ headline, detail }` under the dial: the set being worked or up next. A bare clock has neither. */
export function setCaption(copy, run, { holdSecLeft, lastTime }) {
  const { t } = copy;
  if (run.plan.challenge) return challengeCaption(copy, run);
  const block = currentBlock(run);
  const section =
    run.plan.sections.length > 1 && isBetweenSections(run) && sectionName(t, currentSection(run));
  if (!hasMovement(block)) return { headline: section && t('cues.next', { what: section }) };
  const newBell = weightInWords(t, changedWeight(run));
  const name = dotted(shortName(t, block), newBell);
  const details = dotted(
    !newBell && weightInWords(t, weightsOf(partsOf(block))),
    lastTime && t('player.lastTime', { amount: lastTime }),
  );
  if (holdSecLeft === 0) return { headline: t('player.stepOver', { name: movementName(t, block) }) };
  if (run.phase === 'work') {
    const held = holdSecLeft && shortDuration(t, holdSecLeft);
    return {
      headline: dotted(name, held),
      detail: dotted(positionOf(t, run), details, awaitsTap(run) && afterThisSet(t, run)),
    };
  }
  return {
    headline: t('cues.next', { what: name }),
    detail: dotted(
      section,
      !block.parts && setTarget(t, { ...block, reps: suggestedReps(run) }),
      positionOf(t, run),
      details,
    ),
  };
}
