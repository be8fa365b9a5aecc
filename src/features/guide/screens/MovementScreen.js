import { View } from 'react-native';
import { movementName } from '@/features/programme/utils/wording';
import { Disc } from '@/shared/components/Disc';
import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
import { Words } from '@/shared/components/Words';
import { useCopy } from '@/shared/copy';
import { color, flow } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { Figure } from '../components/Figure';
import { MUSCLES } from '../constants/muscles';

export function MovementScreen({ navigation, route }) {
  const { t } = useCopy();
  const { exerciseId } = route.params;
  return (
    <Page title={movementName(t, { exerciseId })} onBack={navigation.goBack}>
      <Figure exerciseId={exerciseId} />
      <Section title={t('guide.muscles')}>
        <Words>{dotted(...MUSCLES[exerciseId].map((muscle) => t(`muscles.${muscle}`)))}</Words>
      </Section>
      <Section title={t('guide.cues')}>
        {[1, 2, 3].map((number) => (
          <View key={number} style={flow.row}>
            <Disc number={number} fill={color.success} size={28} />
            <Words style={flow.fill}>{t(`form.${exerciseId}.cue${number}`)}</Words>
          </View>
        ))}
      </Section>
      <Section title={t('guide.mistake')}>
        <Words>{t(`form.${exerciseId}.mistake`)}</Words>
      </Section>
    </Page>
  );
}
