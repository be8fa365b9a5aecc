import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/shared/components/RoundButton';
import { ThemedText } from '@/shared/components/ThemedText';
import { useCopy } from '@/shared/copy';
import { useToday } from '@/shared/hooks/useToday';
import { announce } from '@/shared/services/announce';
import { layout } from '@/shared/theme';
import { daysAfter } from '@/shared/utils/days';
import { dayInWords } from '../utils/dayWording';

const DAYS_BACK = 30;

/** The date of something that is entered afterwards: today, or one of the last 30 days. */
export function EntryDay({ day, onChange }) {
  const copy = useCopy();
  const today = useToday();

  function move(by) {
    onChange(daysAfter(day, by));
    announce(dayInWords(copy, daysAfter(day, by), today));
  }

  return (
    <View style={layout.row}>
      <RoundButton
        repeats
        testID="day-back"
        icon="chevron-left"
        label={copy.t('history.dayBefore')}
        disabled={day <= daysAfter(today, -DAYS_BACK)}
        onPress={() => move(-1)}
      />
      <ThemedText preset="strong" centred style={[layout.fill, styles.day]}>
        {dayInWords(copy, day, today, 'entryDay')}
      </ThemedText>
      <RoundButton
        repeats
        icon="chevron-right"
        label={copy.t('history.dayAfter')}
        disabled={day >= today}
        onPress={() => move(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ day: { fontVariant: ['tabular-nums'] } });
