import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMeasuredSize } from '@/shared/hooks/useMeasuredSize';
import { layout, space } from '@/shared/theme';
import { MIN_DIAL_HEIGHT } from '../utils/dialLayout';

/** Takes the space that the controls leave, and calls `children` with its size. */
export function DialSpace({ children }) {
  const window = useWindowDimensions();
  const [box, onLayout] = useMeasuredSize({
    width: window.width - 2 * space.lg,
    height: Math.floor(window.height * 0.36),
  });
  return (
    <View style={styles.space} onLayout={onLayout}>
      <View style={[StyleSheet.absoluteFill, layout.centred]}>{children(box)}</View>
    </View>
  );
}

const styles = StyleSheet.create({ space: { flexGrow: 1, minHeight: MIN_DIAL_HEIGHT } });
