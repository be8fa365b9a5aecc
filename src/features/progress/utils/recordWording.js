import { scoreInWords } from '@/features/sessions/utils/amrapScore';
import { repsInWords } from '@/features/sessions/utils/loggedAmount';
import { clockDuration } from '@/shared/utils/durations';

/** A record as `{ title, detail, value }`. */
export function describeRecord(t, { key, value, extraReps, name, perSide }) {
  const [kind, id] = key.split(':');
  const title = name ?? t(kind === 'maxReps' ? `movements.${id}` : `workouts.${id}`);
  const shown = {
    maxReps: () => repsInWords(t, { reps: value, perSide }),
    maxRounds: () => scoreInWords(t, { rounds: value, extraReps }),
    bestTime: () => clockDuration(value),
  };
  return { title, detail: t(`records.${kind}`), value: shown[kind]() };
}
