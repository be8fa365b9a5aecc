import { useWindowDimensions } from 'react-native';
import { space } from '../theme';

const NARROW_WIDTH = 360;

/** The side margin of a screen, which narrow phones trade for content. */
export function useGutter() {
  return useWindowDimensions().width < NARROW_WIDTH ? space.md : space.lg;
}
