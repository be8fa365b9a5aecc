import { Platform } from 'react-native';

// Digits first, with punctuation beside them and letters one key away. Android has no such type.
const DIGITS_FIRST = { keyboardType: 'numbers-and-punctuation' };

/** A text input's props for each kind of value. `addsColon` asks the field for a colon key of its own. */
export const KEYPADS = {
  whole: { inputMode: 'numeric' },
  // None of the number pads that React Native offers on Android has a colon.
  clock: Platform.select({ android: { inputMode: 'numeric', addsColon: true }, default: DIGITS_FIRST }),
  // This is the type for which Android's keyboards put a row of digits above the letters.
  withUnit: Platform.select({
    android: { keyboardType: 'visible-password', autoComplete: 'off' },
    default: DIGITS_FIRST,
  }),
};
