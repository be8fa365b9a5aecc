import { View } from 'react-native';
import { color, flow } from '../theme';
import { Icon } from './Icon';
import { Words } from './Words';

/** A filled circle: a dot, or around a number or an icon. */
export function Disc({ number, icon, fill, tint = color.onAccent, size = 44 }) {
  return (
    <View
      style={[flow.centred, { width: size, height: size, borderRadius: size / 2, backgroundColor: fill }]}
      aria-hidden
    >
      {icon && <Icon name={icon} size={size / 2} tint={tint} />}
      {number && (
        <Words preset="number" tint={tint} style={{ fontSize: size * 0.44 }} allowFontScaling={false}>
          {number}
        </Words>
      )}
    </View>
  );
}
