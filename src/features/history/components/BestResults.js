import { ScrollView, StyleSheet, View } from 'react-native';
import { useRecords } from '@/features/progress/services/tallyStore';
import { recordIdOf } from '@/features/progress/utils/recordKeys';
import { describeRecord, isMovementRecord } from '@/features/progress/utils/recordWording';
import { Section } from '@/shared/components/Section';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useGutter } from '@/shared/hooks/useGutter';
import { panel, space } from '@/shared/theme';

/** The best of each challenge and workout at its heaviest weight, challenges first. */
export function BestResults() {
  const { t } = useCopy();
  const gutter = useGutter();
  const records = useRecords().filter(
    (record, index, all) => !record.name && !isMovementRecord(record) && record.key !== all[index - 1]?.key,
  );
  if (records.length === 0) return null;
  return (
    <Section title={t('history.bests')}>
      <ScrollView
        horizontal
        style={{ marginHorizontal: -gutter }}
        contentContainerStyle={[styles.strip, { paddingHorizontal: gutter }]}
        showsHorizontalScrollIndicator={false}
        tabIndex={0}
      >
        {records.map((record) => {
          const { title, value } = describeRecord(t, record);
          return (
            <View key={recordIdOf(record)} style={[panel.plain, styles.best]} accessible>
              <ThemedText preset="detail">{title}</ThemedText>
              <ThemedText preset="number">{value}</ThemedText>
            </View>
          );
        })}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
  best: { paddingVertical: 10, paddingHorizontal: space.md },
});
