import { StyleSheet, View } from 'react-native';
import { color, layout, panel, space, target } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

/** A title with an optional `detail` line and `value`. With `onPress` it is a button with a chevron. */
export function ListRow({ leading, title, detail, below, value, trailing, style, ...tappableProps }) {
  const Frame = tappableProps.onPress ? Tappable : View;
  return (
    <Frame style={[panel.plain, layout.row, styles.row, style]} {...tappableProps}>
      {leading}
      <View style={styles.body}>
        <ThemedText preset="strong">{title}</ThemedText>
        {detail ? <ThemedText preset="detail">{detail}</ThemedText> : null}
        {below}
      </View>
      {value !== undefined && (
        <ThemedText preset="number" style={styles.value}>
          {value}
        </ThemedText>
      )}
      {trailing ?? (tappableProps.onPress && <Icon name="chevron-right" size={20} tint={color.muted} />)}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: target.button, gap: 12, paddingHorizontal: space.md, paddingVertical: 10 },
  body: { flex: 1, gap: 2 },
  value: { fontSize: 16 },
});
