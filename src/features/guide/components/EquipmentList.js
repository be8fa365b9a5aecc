import { requiredEquipment, stepsOf } from '@/features/programme/utils/workoutFacts';
import { weightsOf } from '@/features/sessions/utils/weights';
import { Section } from '@/shared/components/Section';
import { UNKNOWN_FIGURE } from '@/shared/components/StatTiles';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { dotted } from '@/shared/utils/dotted';

export function EquipmentList({ plan }) {
  const { t, number } = useCopy();
  const weight = weightsOf(stepsOf(plan)).map(number).join('/') || UNKNOWN_FIGURE;
  const items = requiredEquipment(plan).map((item) => t(`equipment.${item}`, { weight }));
  if (items.length === 0) return null;
  return (
    <Section title={t('equipment.title')}>
      <ThemedText>{dotted(...items)}</ThemedText>
    </Section>
  );
}
