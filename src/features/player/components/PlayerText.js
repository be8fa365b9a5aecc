import { ThemedText } from '@/shared/components/ThemedText';
import { usePlayer } from '../hooks/usePlayer';

// The player cannot scroll, and its text is large to begin with.
const MAX_TEXT_SCALE = 1.2;

/** Text in the phase's colours. `size` sets a line that is as tight as digits allow. */
export function PlayerText({ preset = 'strong', size, style, ...textProps }) {
  const { palette } = usePlayer();
  return (
    <ThemedText
      preset={preset}
      tint={preset === 'detail' ? palette.quiet : palette.ink}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[size && { fontSize: size, lineHeight: Math.round(size * 1.2) }, style]}
      {...textProps}
    />
  );
}
