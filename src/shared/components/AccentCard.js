import { StyleSheet, View } from 'react-native';
import { color, layout, panel, space, wash } from '../theme';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { ThemedText } from './ThemedText';

/** A list card in a workout's accent, with a `number` or `icon` in its disc. */
export function AccentCard({
  tint,
  number,
  icon,
  title,
  detail,
  trailingIcon = 'chevron-right',
  children,
  ...tappableProps
}) {
  return (
    <Tappable
      style={[panel.padded, layout.row, styles.card, { backgroundColor: wash(tint) }]}
      {...tappableProps}
    >
      <Disc number={number} icon={icon} fill={tint} />
      <View style={styles.body}>
        <ThemedText preset="heading">{title}</ThemedText>
        {detail && <ThemedText preset="detail">{detail}</ThemedText>}
        {children}
      </View>
      <Icon name={trailingIcon} size={20} tint={color.muted} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 84, gap: 12 },
  body: { flex: 1, gap: space.xs },
});
