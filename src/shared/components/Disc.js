import { View } from 'react-native';
import { color, layout } from '../theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

/** A filled circle: a dot, or around a number or an icon. */
export function Disc({ number, icon, fill, tint = color.onAccent, size = 44 }) {
  return (
    <View
      style={[layout.centred, { width: size, height: size, borderRadius: size / 2, backgroundColor: fill }]}
      aria-hidden
    >
      {icon && <Icon name={icon} size={size / 2} tint={tint} />}
      {number && (
        <ThemedText preset="number" tint={tint} style={{ fontSize: size * 0.44 }} allowFontScaling={false}>
          {number}
        </ThemedText>
      )}
    </View>
  );
}
