import { ListRow } from '@/shared/components/ListRow';
import { ShortList } from '@/shared/components/ShortList';
import { useCopy } from '@/shared/copy';
import { recordIdOf } from '../utils/recordKeys';
import { describeRecord } from '../utils/recordWording';

export function RecordList({ records, first }) {
  const { t } = useCopy();
  return (
    <ShortList
      items={records}
      first={first}
      renderItem={(record) => <ListRow key={recordIdOf(record)} accessible {...describeRecord(t, record)} />}
    />
  );
}
