import { useNavigation } from '@react-navigation/native';
import { movementName } from '@/features/programme/utils/wording';
import { Disc } from '@/shared/components/Disc';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/Section';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';

/** A workout's movements as numbered rows of `{ exerciseId, target }`, each a link to its form guide. */
export function MovementList({ title, rows, tint }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  return (
    <Section title={title}>
      {rows.map(({ exerciseId, target }, index) => (
        <ListRow
          key={exerciseId}
          leading={<Disc number={index + 1} fill={tint} size={28} />}
          title={movementName(t, { exerciseId })}
          detail={target}
          accessibilityHint={t('guide.title')}
          onPress={() => navigation.navigate('Movement', { exerciseId })}
        />
      ))}
      <ThemedText preset="detail">{t('train.tapForGuide')}</ThemedText>
    </Section>
  );
}
