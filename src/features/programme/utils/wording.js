/** Of a plan or a session. One of the trainee's own keeps the name that it ran under. */
export const nameOf = (t, { workoutId, name }) =>
  name ?? t(`workouts.${workoutId}`, { defaultValue: workoutId });

/** Whether a step, block or set has a movement, from the guide or typed. A bare interval's work has none. */
export const hasMovement = ({ exerciseId, name }) => Boolean(exerciseId ?? name);

/** Of a step, a block or a set. */
export function movementName(t, { exerciseId, name }) {
  return exerciseId
    ? t(`movements.${exerciseId}`, { defaultValue: exerciseId })
    : (name ?? t('cues.kinds.work'));
}

/** "12 reps" or "30 s". */
export const setTarget = (t, { reps, timeSec, holdSec }) =>
  reps === null ? t('units.seconds', { count: holdSec ?? timeSec }) : t('units.reps', { count: reps });
