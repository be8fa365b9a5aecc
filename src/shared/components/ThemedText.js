import { Text } from 'react-native';
import { useCopy } from '../copy';
import { layout, typography } from '../theme';

const TITLES = ['screenTitle', 'pageTitle'];
// Titles are large already; at full system scale one German word would not fit a line.
const TITLE_MAX_SCALE = 1.2;

/** Text in one of the theme's presets. */
export function ThemedText({ preset = 'body', tint, centred, style, children, ...textProps }) {
  const upper = useCopy((copy) => copy.upper);
  const title = TITLES.includes(preset) && { role: 'heading', maxFontSizeMultiplier: TITLE_MAX_SCALE };
  return (
    <Text
      style={[typography[preset], tint && { color: tint }, centred && layout.centredText, style]}
      {...title}
      {...textProps}
    >
      {preset === 'caps' ? upper(children) : children}
    </Text>
  );
}
