import { createContext, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardProvider, useKeyboardContext } from 'react-native-keyboard-controller';
import { useFirstScreenShown } from '../services/firstScreen';

/** The value of the library's KeyboardContext, or null until the first screen is painted. */
export const HostedKeyboard = createContext(null);

function Relay({ onChange }) {
  const keyboard = useKeyboardContext();
  useLayoutEffect(() => onChange(keyboard), [keyboard, onChange]);
  return null;
}

/**
 * The provider loads Reanimated, and putting it around the screens later would remount them. Its native view
 * watches the whole window, so it can lie behind them instead.
 */
export function KeyboardHost({ children }) {
  const [keyboard, setKeyboard] = useState(null);
  return (
    <>
      {useFirstScreenShown() && (
        <View style={StyleSheet.absoluteFill}>
          <KeyboardProvider>
            <Relay onChange={setKeyboard} />
          </KeyboardProvider>
        </View>
      )}
      <HostedKeyboard value={keyboard}>{children}</HostedKeyboard>
    </>
  );
}
