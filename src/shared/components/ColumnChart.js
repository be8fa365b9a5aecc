import { StyleSheet, View } from 'react-native';
import { color, space, surface } from '../theme';
import { Words } from './Words';

const HEIGHT = 56;
const MIN_COLUMN_HEIGHT = 3;

/** `columns` is a list of `{ value, shown, name, spoken }`: `shown` stands over a column and `name` under it. */
export function ColumnChart({ columns, tint, caption }) {
  const tallest = Math.max(1, ...columns.map(({ value }) => value));
  return (
    <View style={surface.card}>
      <View style={styles.plot}>
        {columns.map(({ value, shown = value, name, spoken }, index) => (
          <View key={index} style={styles.slot} accessible role="img" aria-label={spoken}>
            <Words preset="number" centred style={styles.text}>
              {shown}
            </Words>
            <View
              style={[
                styles.column,
                {
                  height: Math.max(MIN_COLUMN_HEIGHT, (HEIGHT * value) / tallest),
                  backgroundColor: value > 0 ? tint : color.border,
                },
              ]}
            />
            <Words preset="detail" centred style={styles.text}>
              {name}
            </Words>
          </View>
        ))}
      </View>
      <Words preset="detail">{caption}</Words>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: space.sm },
  slot: { minWidth: 42, gap: 2, paddingHorizontal: 3 },
  column: { borderRadius: 4 },
  text: { fontSize: 12 },
});
