import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing } from '../drawing/Drawing';
import { drawRing } from '../drawing/ring';
import { color, layout } from '../theme';

/** A Skia ring around `children`, which stay ordinary text. */
export function Ring({ size, thickness, fraction, tint, track = color.border, children, ...viewProps }) {
  const draw = useCallback(
    (pen) => drawRing(pen, { size, thickness, fraction, tint, track }),
    [size, thickness, fraction, tint, track],
  );

  return (
    <View style={[layout.centred, { width: size, height: size }]} {...viewProps}>
      <Drawing width={size} height={size} draw={draw} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}
