import { use } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAwareScrollView, KeyboardContext } from 'react-native-keyboard-controller';
import { space } from '../theme';
import { HostedKeyboard } from './KeyboardHost';

// Two lines of a problem, and one of its consequence.
const MESSAGE_ROOM = 3 * space.lg;

/** Keeps the focused field, and the message under it, above the keyboard. */
export function FormScroll(scrollProps) {
  const keyboard = use(HostedKeyboard);
  if (!keyboard) return <ScrollView {...scrollProps} />;
  return (
    <KeyboardContext value={keyboard}>
      <KeyboardAwareScrollView bottomOffset={MESSAGE_ROOM} {...scrollProps} />
    </KeyboardContext>
  );
}
