import { weightInWords } from '@/features/programme/utils/wording';
import { scoreInWords } from '@/features/sessions/utils/amrapScore';
import { repsInWords } from '@/features/sessions/utils/loggedAmount';
import { intervalsInWords } from '@/features/sessions/utils/sectionResult';
import { dotted } from '@/shared/utils/dotted';
import { clockDuration, shortDuration } from '@/shared/utils/durations';
import { kindOfKey } from './recordKeys';

const VALUES = {
  maxReps: (t, { value, perSide }) => repsInWords(t, { reps: value, perSide }),
  maxHold: (t, { value }) => shortDuration(t, value),
  maxRounds: (t, { value, extraReps }) => scoreInWords(t, { rounds: value, extraReps }),
  maxIntervals: (t, { value, intervalSec }) => intervalsInWords(t, value, intervalSec),
  bestTime: (_, { value }) => clockDuration(value),
};

export const isMovementRecord = ({ key }) => ['maxReps', 'maxHold'].includes(kindOfKey(key));

/** A record as `{ title, detail, value }`. The title names its weight. */
export function describeRecord(t, record) {
  const { key, name, weights, easier } = record;
  const [kind, id] = key.split(':');
  const subject = name ?? t(isMovementRecord(record) ? `movements.${id}` : `workouts.${id}`);
  return {
    title: dotted(subject, weightInWords(t, weights), easier && t('session.easier')),
    detail: t(`records.${kind}`),
    value: VALUES[kind](t, record),
  };
}
