import { shortDuration, spokenDuration } from '@/shared/utils/durations';

/** Of a plan or a session. One of the trainee's own keeps the name that it ran under. */
export const nameOf = (t, { workoutId, name }) =>
  name ?? t(`workouts.${workoutId}`, { defaultValue: workoutId });

export const workoutName = (t, { id, name }) => nameOf(t, { workoutId: id, name });

/** Whether a step, block or set has a movement, from the guide or typed. A bare interval's work has none. */
export const hasMovement = ({ exerciseId, name, parts }) => Boolean(exerciseId ?? name ?? parts);

/** Of a step, a block or a set. */
export function movementName(t, { exerciseId, name, parts }) {
  if (parts) return parts.map((part) => movementName(t, part)).join(' + ');
  return exerciseId
    ? t(`movements.${exerciseId}`, { defaultValue: exerciseId })
    : (name ?? t('cues.kinds.work'));
}

/** "12 reps", "5 each side" or "30 s". `spoken` spells the units out. */
export function setTarget(t, { reps, perSide, timeSec, holdSec, countsUp }, { spoken } = {}) {
  if (countsUp) return t('units.maxHold');
  if (reps === null)
    return spoken ? spokenDuration(t, holdSec ?? timeSec) : shortDuration(t, holdSec ?? timeSec);
  if (perSide) return t('units.eachSide', { count: reps / 2 });
  return t(spoken ? 'units.repsLong' : 'units.reps', { count: reps });
}

/** What to say of a set of `reps` that brought a challenge to `total`, if it passed a quarter of `target`. */
export function quarterInWords(t, { total, reps, target }) {
  const quarterAt = (done) => Math.floor((4 * done) / target);
  const quarter = quarterAt(total);
  return quarter < 4 && quarter > quarterAt(total - reps)
    ? t(`player.quarter${quarter}`, { reps: total })
    : null;
}

/** "5 × Burpee", or "Row, 6 each side". */
export function movementInWords(t, movement, { spoken } = {}) {
  const name = movementName(t, movement);
  return movement.reps && !movement.perSide && !spoken
    ? `${movement.reps} × ${name}`
    : `${name}, ${setTarget(t, movement, { spoken })}`;
}

/** "16 kg", "16/24 kg", or nothing for no weight. */
export function weightInWords(t, weights, { spoken } = {}) {
  const written = [weights ?? []]
    .flat()
    .map((kg) => String(Number(kg.toFixed(2))).replace('.', t('formats.decimal')));
  return written.length > 0
    ? t(spoken ? 'units.kgLong' : 'units.kg', { weight: written.join('/') })
    : undefined;
}
