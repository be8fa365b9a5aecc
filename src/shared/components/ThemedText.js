import { Text } from 'react-native';
import { useCopy } from '../copy';
import { layout, typography } from '../theme';
import { unbroken } from './unbroken';

const TITLES = ['screenTitle', 'pageTitle'];
// Titles are large already; at full system scale one German word would not fit a line.
const TITLE_MAX_SCALE = 1.2;

/** Text in one of the theme's presets. No line ends between a number and its unit. */
export function ThemedText({ preset = 'body', tint, centred, style, children, ...textProps }) {
  const { upper, amountPattern } = useCopy();
  const content = preset === 'caps' ? upper(children) : children;
  const title = TITLES.includes(preset) && { role: 'heading', maxFontSizeMultiplier: TITLE_MAX_SCALE };
  return (
    <Text
      style={[typography[preset], tint && { color: tint }, centred && layout.centredText, style]}
      {...title}
      {...textProps}
    >
      {typeof content === 'string' ? unbroken(content, amountPattern) : content}
    </Text>
  );
}
