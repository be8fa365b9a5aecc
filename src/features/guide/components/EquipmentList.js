import { useProfile } from '@/features/profile/services/profileStore';
import { requiredEquipment } from '@/features/programme/utils/workoutFacts';
import { Section } from '@/shared/components/Section';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { dotted } from '@/shared/utils/dotted';

export function EquipmentList({ workout }) {
  const { t, number } = useCopy();
  const weight = number(useProfile((profile) => profile.kbWeightKg));
  return (
    <Section title={t('equipment.title')}>
      <ThemedText>
        {dotted(...requiredEquipment(workout).map((item) => t(`equipment.${item}`, { weight })))}
      </ThemedText>
    </Section>
  );
}
