import { groupsOf, isLadder, movementOf, rungsOf } from '@/features/engine';
import { dotted } from '@/shared/utils/dotted';
import { shortDuration } from '@/shared/utils/durations';
import { movementName, setTarget, weightInWords } from './wording';
import { withSides } from './workoutFacts';

/** A count or a ladder, as it can be typed again: "10", "21-15-9", "1-5" or "10, 5". */
export function repsText(reps) {
  if (!Array.isArray(reps)) return String(reps);
  const direction = Math.sign(reps[1] - reps[0]);
  if (direction !== 0 && reps.every((rung, index) => rung === reps[0] + direction * index))
    return `${reps[0]}-${reps.at(-1)}`;
  return reps.join(reps.length === 2 ? ', ' : '-');
}

function amountOf(t, step) {
  if (isLadder(step))
    return t(step.perSide ? 'units.ladderEachSide' : 'units.ladder', { rungs: repsText(step.reps) });
  const target = setTarget(t, { ...movementOf(step), countsUp: step.countsUp });
  return step.perSide && step.timeSec ? t('cues.bothSides', { time: target }) : target;
}

/**
 * Each step of a section as `{ step, title, detail }`, with only the rests that will run. `restOf` gives what a
 * written rest lasts.
 */
export function describeSteps(t, section, restOf = (seconds) => seconds) {
  const groups = section.steps.length > 0 ? groupsOf(section) : [];
  const rest = (key, seconds) => seconds > 0 && t(key, { time: shortDuration(t, restOf(seconds)) });
  return groups.flatMap((group, index) => {
    const [{ sets = 1, restSec }] = group;
    const isLast = index === groups.length - 1;
    const rests = isLast
      ? [
          sets > 1 && rest('train.restBetweenSets', restSec),
          section.rounds * rungsOf(section) > 1 &&
            rest('train.restBetweenRounds', section.roundRestSec ?? restSec),
        ]
      : [rest('train.thenRest', restSec)];
    return group.map((step, place) => ({
      step,
      title: `${place > 0 ? '+ ' : ''}${movementName(t, step)}`,
      detail: dotted(
        `${sets > 1 ? `${sets} × ` : ''}${amountOf(t, withSides(step))}`,
        weightInWords(t, step.kg),
        ...(place === group.length - 1 ? rests : []),
      ),
    }));
  });
}
