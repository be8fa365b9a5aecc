import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '../theme';

/** Keeps the focused field, and the message under it, above the keyboard. */
export function FormScroll(scrollProps) {
  return <KeyboardAwareScrollView bottomOffset={space.xxl} {...scrollProps} />;
}
