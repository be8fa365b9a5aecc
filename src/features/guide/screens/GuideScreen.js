import { MOVEMENT_IDS, MOVEMENTS } from '@/features/programme/constants/movements';
import { movementName } from '@/features/programme/utils/wording';
import { ListRow } from '@/shared/components/ListRow';
import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
import { useCopy } from '@/shared/copy';
import { WeightTable } from '../components/WeightTable';

export function GuideScreen({ navigation }) {
  const { t } = useCopy();
  return (
    <Page title={t('guide.title')} onBack={navigation.goBack}>
      <WeightTable />
      {['kb', 'bw'].map((equipment) => (
        <Section key={equipment} title={t(`tagNames.${equipment}`)}>
          {MOVEMENT_IDS.filter((id) => MOVEMENTS[id].equipment === equipment).map((exerciseId) => (
            <ListRow
              key={exerciseId}
              title={movementName(t, { exerciseId })}
              onPress={() => navigation.navigate('Movement', { exerciseId })}
            />
          ))}
        </Section>
      ))}
    </Page>
  );
}
