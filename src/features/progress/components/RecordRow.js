import { describeRecord } from '../utils/recordWording';
import { ListRow } from '@/shared/components/ListRow';
import { useCopy } from '@/shared/copy';

export function RecordRow({ record }) {
  const { t } = useCopy();
  return <ListRow accessible {...describeRecord(t, record)} />;
}
