import { StyleSheet, View } from 'react-native';
import { describeRecord } from '@/features/progress/utils/recordWording';
import { Icon } from '@/shared/components/Icon';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { accent, layout, panel, wash } from '@/shared/theme';

function Banner({ icon, title, lines }) {
  if (lines.length === 0) return null;
  return (
    <View style={[panel.padded, styles.banner]} accessible>
      <View style={layout.row}>
        <Icon name={icon} tint={accent.amber} />
        <ThemedText preset="heading" tint={accent.amber} style={layout.fill}>
          {title}
        </ThemedText>
      </View>
      {lines.map((line) => (
        <ThemedText key={line}>{line}</ThemedText>
      ))}
    </View>
  );
}

/** The still banners for a session's new records and achievements. */
export function Earned({ records, achievements }) {
  const { t } = useCopy();
  return (
    <>
      <Banner
        icon="trending-up"
        title={t('results.newRecords', { count: records.length })}
        lines={records
          .map((record) => describeRecord(t, record))
          .map(({ title, value }) => `${title}: ${value}`)}
      />
      <Banner
        icon="award"
        title={t('results.newAchievements', { count: achievements.length })}
        lines={achievements.map(({ id }) => t(`achievements.${id}`))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: wash(accent.amber), borderColor: accent.amber },
});
