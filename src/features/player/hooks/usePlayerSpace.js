import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/shared/theme';

const COMPACT_BELOW = 700;
const CRAMPED_BELOW = 480;
const SHORT_BELOW = 500;
const WIDE_FROM = 600;
const NOTICE_HEIGHT = 130;

/** `wide` puts the dial beside the controls. `compact` shrinks text and buttons, and `cramped` drops detail. */
export function usePlayerSpace(hasNotice) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  return {
    wide: height < SHORT_BELOW && width >= WIDE_FROM,
    compact: safeHeight < COMPACT_BELOW,
    cramped: safeHeight - (hasNotice ? NOTICE_HEIGHT : 0) < CRAMPED_BELOW,
  };
}

/** The width of the player's column. */
export const useColumnWidth = (wide) => useWindowDimensions().width / (wide ? 2 : 1) - 2 * space.lg;
