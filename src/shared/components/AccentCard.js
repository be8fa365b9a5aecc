import { StyleSheet, View } from 'react-native';
import { color, flow, space, surface, wash } from '../theme';
import { Disc } from './Disc';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Words } from './Words';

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
      style={[surface.card, flow.row, styles.card, { backgroundColor: wash(tint) }]}
      {...tappableProps}
    >
      <Disc number={number} icon={icon} fill={tint} />
      <View style={styles.body}>
        <Words preset="heading">{title}</Words>
        {detail && <Words preset="detail">{detail}</Words>}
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
