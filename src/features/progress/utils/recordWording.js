import { clockDuration } from '@/shared/utils/durations';

/** A record as `{ title, detail, value }`. */
export function describeRecord(t, { key, value }) {
  const [kind, id] = key.split(':');
  const title = t(kind === 'maxReps' ? `movements.${id}` : `workouts.${id}`);
  const shown = {
    maxReps: () => t('units.reps', { count: value }),
    maxRounds: () => t('units.rounds', { count: value }),
    bestTime: () => clockDuration(value),
  };
  return { title, detail: t(`records.${kind}`), value: shown[kind]() };
}
