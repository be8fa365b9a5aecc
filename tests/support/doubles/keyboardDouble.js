// The library's own mock has no context. Here each provider has an id, which a form under it shows.
import { createContext, use, useId } from 'react';
import { ScrollView, View } from 'react-native';

export const KeyboardContext = createContext(null);

export const useKeyboardContext = () => use(KeyboardContext);

export function KeyboardProvider({ children }) {
  const id = useId();
  return (
    <View keyboardId={id}>
      <KeyboardContext value={id}>{children}</KeyboardContext>
    </View>
  );
}

export const KeyboardAwareScrollView = (props) => <ScrollView keyboardId={useKeyboardContext()} {...props} />;
