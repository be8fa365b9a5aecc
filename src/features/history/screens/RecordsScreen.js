import { View } from 'react-native';
import { AllRecords } from '@/features/progress/components/AllRecords';
import { Page } from '@/shared/components/Page';
import { useCopy } from '@/shared/copy';
import { layout } from '@/shared/theme';

const SCREENFUL = 15;

export function RecordsScreen({ navigation }) {
  const { t } = useCopy();
  return (
    <Page title={t('you.records')} onBack={navigation.goBack}>
      <View style={layout.stack}>
        <AllRecords first={SCREENFUL} />
      </View>
    </Page>
  );
}
