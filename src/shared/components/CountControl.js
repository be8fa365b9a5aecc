import { StyleSheet, View } from 'react-native';
import { useCopy } from '../copy';
import { announce } from '../services/announce';
import { layout, panel, space } from '../theme';
import { RoundButton } from './RoundButton';
import { ThemedText } from './ThemedText';

/** A labelled whole number with − and +. */
export function CountControl({ label, value, min, max, onChange }) {
  const { t } = useCopy();
  function change(next) {
    onChange(next);
    announce(`${label}: ${next}`);
  }
  return (
    <View style={[panel.plain, layout.row, styles.row]}>
      <ThemedText preset="strong" style={layout.fill}>
        {label}
      </ThemedText>
      <RoundButton
        repeats
        icon="minus"
        label={t('actions.less', { what: label })}
        disabled={value <= min}
        onPress={() => change(value - 1)}
      />
      <ThemedText preset="number" centred style={styles.value}>
        {value}
      </ThemedText>
      <RoundButton
        repeats
        icon="plus"
        label={t('actions.more', { what: label })}
        disabled={value >= max}
        onPress={() => change(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.sm, paddingLeft: space.md, gap: space.xs },
  value: { minWidth: 36 },
});
