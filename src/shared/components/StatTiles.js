import { StyleSheet, View } from 'react-native';
import { layout, panel, space } from '../theme';
import { ThemedText } from './ThemedText';

const MAX_TEXT_SCALE = 1.3;

export const UNKNOWN_FIGURE = '–';

/** A row of `{ value, label, testID? }`. */
export function StatTiles({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, testID }) => (
        <View key={label} style={[panel.plain, layout.centred, styles.tile]} accessible>
          <ThemedText
            preset="number"
            style={styles.value}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            testID={testID}
          >
            {value}
          </ThemedText>
          <ThemedText preset="caps" centred style={styles.label} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1, gap: 2, paddingVertical: 12, paddingHorizontal: space.xs },
  value: { fontSize: 20 },
  label: { letterSpacing: 0 },
});
