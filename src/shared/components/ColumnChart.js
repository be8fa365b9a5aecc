import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { color, panel, space } from '../theme';
import { ThemedText } from './ThemedText';

const HEIGHT = 56;
const MIN_COLUMN_HEIGHT = 3;

/** `columns` is a list of `{ value, shown, name, spoken }`: `shown` stands over a column and `name` under it. */
export function ColumnChart({ columns, tint, caption, opensOnLast }) {
  const plot = useRef(null);
  const tallest = Math.max(1, ...columns.map(({ value }) => value));
  return (
    <View style={panel.padded}>
      <ScrollView
        ref={plot}
        horizontal
        tabIndex={0}
        contentContainerStyle={styles.plot}
        onContentSizeChange={() => opensOnLast && plot.current.scrollToEnd({ animated: false })}
      >
        {columns.map(({ value, shown = value, name, spoken }, index) => (
          <View key={index} style={styles.slot} accessible role="img" aria-label={spoken}>
            <ThemedText preset="number" centred style={styles.text}>
              {shown}
            </ThemedText>
            <View
              style={[
                styles.column,
                {
                  height: Math.max(MIN_COLUMN_HEIGHT, (HEIGHT * value) / tallest),
                  backgroundColor: value > 0 ? tint : color.border,
                },
              ]}
            />
            <ThemedText preset="detail" centred style={styles.text}>
              {name}
            </ThemedText>
          </View>
        ))}
      </ScrollView>
      <ThemedText preset="detail">{caption}</ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'flex-end', paddingBottom: space.xs },
  slot: { minWidth: 42, gap: 2, paddingHorizontal: 3 },
  column: { borderRadius: 4 },
  text: { fontSize: 12 },
});
