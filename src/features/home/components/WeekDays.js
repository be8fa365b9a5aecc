import { StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/components/Icon';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { color, corner, layout, panel } from '@/shared/theme';
import { dateOf } from '@/shared/utils/days';

/** Monday to Sunday, with the training days filled and today outlined. */
export function WeekDays({ days, today }) {
  const { t, date } = useCopy();
  const trainedOn = days.filter(({ trained }) => trained).map(({ day }) => date(dateOf(day), 'weekday'));
  const label = trainedOn.length > 0 ? t('home.trainedOn', { days: trainedOn.join(', ') }) : t('home.noDays');
  return (
    <View style={[panel.padded, styles.strip]} accessible role="img" aria-label={label}>
      {days.map(({ day, trained }) => (
        <View key={day} style={styles.day}>
          <View
            style={[layout.centred, styles.box, trained && styles.trained, day === today && styles.today]}
          >
            {trained && <Icon name="check" size={18} tint={color.onAccent} />}
          </View>
          <ThemedText
            preset="detail"
            tint={day === today ? color.text : undefined}
            centred
            maxFontSizeMultiplier={1.1}
            style={styles.name}
          >
            {date(dateOf(day), 'shortWeekday')}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 6 },
  day: { flex: 1, gap: 4 },
  box: { height: 36, borderRadius: corner.small, backgroundColor: color.border },
  trained: { backgroundColor: color.success },
  today: { borderWidth: 2, borderColor: color.text },
  name: { fontSize: 12 },
});
