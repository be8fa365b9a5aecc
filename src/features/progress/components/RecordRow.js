import { ListRow } from '@/shared/components/ListRow';
import { useCopy } from '@/shared/copy';
import { describeRecord } from '../utils/recordWording';

export function RecordRow({ record }) {
  const { t } = useCopy();
  return <ListRow accessible {...describeRecord(t, record)} />;
}
