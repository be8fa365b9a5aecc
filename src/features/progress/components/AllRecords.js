import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useRecords } from '../services/tallyStore';
import { RecordList } from './RecordList';

export function AllRecords({ first }) {
  const { t } = useCopy();
  const records = useRecords();
  return records.length > 0 ? (
    <RecordList records={records} first={first} />
  ) : (
    <ThemedText preset="detail">{t('you.noRecords')}</ThemedText>
  );
}
