import { MOVEMENTS } from '@/features/programme/constants/movements';
import { movementName } from '@/features/programme/utils/wording';
import { ListRow } from '@/shared/components/ListRow';
import { Page } from '@/shared/components/Page';
import { Section } from '@/shared/components/Section';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { panel } from '@/shared/theme';
import { dotted } from '@/shared/utils/dotted';
import { Figure } from '../components/Figure';
import { FormCues } from '../components/FormCues';
import { MovementHistory } from '../components/MovementHistory';
import { MUSCLES } from '../constants/muscles';

export function MovementScreen({ navigation, route }) {
  const { t } = useCopy();
  const { exerciseId } = route.params;
  const { easierId } = MOVEMENTS[exerciseId];
  return (
    <Page title={movementName(t, { exerciseId })} onBack={navigation.goBack}>
      <Figure exerciseId={exerciseId} size={254} style={panel.padded} />
      <Section title={t('guide.muscles')}>
        <ThemedText>{dotted(...MUSCLES[exerciseId].map((muscle) => t(`muscles.${muscle}`)))}</ThemedText>
      </Section>
      <Section title={t('guide.cues')}>
        <FormCues exerciseId={exerciseId} />
      </Section>
      <Section title={t('guide.mistake')}>
        <ThemedText>{t(`form.${exerciseId}.mistake`)}</ThemedText>
      </Section>
      {easierId && (
        <ListRow
          title={movementName(t, { exerciseId: easierId })}
          detail={t('guide.startHere')}
          onPress={() => navigation.push('Movement', { exerciseId: easierId })}
        />
      )}
      <MovementHistory exerciseId={exerciseId} />
    </Page>
  );
}
