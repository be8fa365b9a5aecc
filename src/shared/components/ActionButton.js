import { StyleSheet } from 'react-native';
import { color, corner, layout, space, target } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

/** Filled with `fill` when it is the screen's main action, and outlined without one. */
export function ActionButton({ title, icon, fill, tint, style, ...tappableProps }) {
  const ink = tint ?? (fill ? color.onAccent : color.text);
  return (
    <Tappable
      label={title}
      style={[layout.row, styles.button, fill ? { backgroundColor: fill } : styles.outlined, style]}
      {...tappableProps}
    >
      {icon && <Icon name={icon} size={20} tint={ink} />}
      <ThemedText preset="strong" tint={ink} centred style={styles.title}>
        {title}
      </ThemedText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: target.button,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corner.card,
  },
  outlined: { borderWidth: 1, borderColor: color.border, backgroundColor: color.inset },
  title: { flexShrink: 1 },
});
