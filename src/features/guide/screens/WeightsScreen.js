import { Page } from '@/shared/components/Page';
import { useCopy } from '@/shared/copy';
import { WeightTable } from '../components/WeightTable';

/** The weight guide alone, for Setup. */
export function WeightsScreen({ navigation }) {
  const { t } = useCopy();
  return (
    <Page fullScreen title={t('setup.whichWeight')} onBack={navigation.goBack}>
      <WeightTable />
    </Page>
  );
}
