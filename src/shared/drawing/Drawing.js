import { View } from 'react-native';
import { useFirstScreenShown } from '../services/firstScreen';
import { SkiaCanvas } from './SkiaCanvas';

/**
 * Shows `draw(pen, elapsedMs)`, again when `draw` changes, and every frame for `durationMs`. It is
 * decoration: the caller gives the label.
 */
export function Drawing({ width, height, style, ...drawing }) {
  const box = [{ width, height, pointerEvents: 'none' }, style];
  if (!useFirstScreenShown()) return <View style={box} />;
  return <SkiaCanvas width={width} height={height} style={box} {...drawing} />;
}
