import { useNavigation } from '@react-navigation/native';
import { MOVEMENTS } from '@/features/programme/constants/movements';
import { describeSteps } from '@/features/programme/utils/stepWording';
import { Disc } from '@/shared/components/Disc';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { ShortList } from '@/shared/components/ShortList';
import { useCopy } from '@/shared/copy';

const STEPS_AT_FIRST = 6;

/** A section's steps as numbered rows. One from the guide is a link to its page there. */
export function MovementList({ title, section, restOf, tint }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const renderRow = ({ step: { exerciseId }, ...words }, index) => (
    <ListRow
      key={index}
      leading={<Disc number={index + 1} fill={tint} size={28} />}
      {...words}
      {...(exerciseId in MOVEMENTS && {
        accessibilityHint: t('guide.title'),
        onPress: () => navigation.navigate('Movement', { exerciseId }),
      })}
    />
  );
  return (
    <Section title={title}>
      <ShortList items={describeSteps(t, section, restOf)} first={STEPS_AT_FIRST} renderItem={renderRow} />
    </Section>
  );
}
