import { Section } from '@/shared/components/Section';
import { useCopy } from '@/shared/copy';
import { useRecords } from '../services/tallyStore';
import { recordKeysOf } from '../utils/recordKeys';
import { RecordList } from './RecordList';

/** A workout's own records, at each weight. */
export function WorkoutBests({ workout }) {
  const { t } = useCopy();
  const keys = recordKeysOf(workout);
  const records = useRecords().filter(({ key }) => keys.includes(key));
  if (records.length === 0) return null;
  return (
    <Section title={t('history.bests')}>
      <RecordList records={records.map((record) => ({ ...record, name: workout.name }))} />
    </Section>
  );
}
