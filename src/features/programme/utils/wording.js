/** Of a plan or a session. One from a saved timer keeps the name that it ran under. */
export const nameOf = (t, { workoutId, name }) => name ?? t(`workouts.${workoutId}`);

/** An interval's work has no movement. */
export const movementName = (t, exerciseId) => t(exerciseId ? `movements.${exerciseId}` : 'cues.kinds.work');

/** "12 reps" or "30 s". */
export const setTarget = (t, { reps, timeSec }) =>
  reps ? t('units.reps', { count: reps }) : t('units.seconds', { count: timeSec });
