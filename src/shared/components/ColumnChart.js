import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../drawing/Drawing';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { color, surface } from '../theme';
import { Words } from './Words';

const HEIGHT = 88;
const MAX_SLOT_WIDTH = 44;
const MIN_COLUMN_HEIGHT = 3;

/** `columns` is a list of `{ value, label }`; a screen reader hears every label. */
export function ColumnChart({ columns, tint, caption }) {
  const [{ width }, onLayout] = useMeasuredSize();
  const draw = useCallback(
    (pen) => {
      const tallest = Math.max(1, ...columns.map(({ value }) => value));
      const slot = Math.min(MAX_SLOT_WIDTH, width / columns.length);
      columns.forEach(({ value }, index) => {
        const height = Math.max(MIN_COLUMN_HEIGHT, (HEIGHT * value) / tallest);
        const ink = { color: value > 0 ? tint : color.border };
        pen.box(index * slot, HEIGHT - height, slot * 0.75, height, Math.min(4, slot / 4), ink);
      });
    },
    [columns, tint, width],
  );
  return (
    <View style={surface.card}>
      <View
        style={styles.plot}
        onLayout={onLayout}
        accessible
        role="img"
        aria-label={columns.map(({ label }) => label).join(', ')}
      >
        <Drawing width={width} height={HEIGHT} draw={draw} style={StyleSheet.absoluteFill} />
      </View>
      <Words preset="detail">{caption}</Words>
    </View>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
