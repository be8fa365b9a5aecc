import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { screenPresses } from '@/shared/services/presses';
import { layout } from '@/shared/theme';

const pointOf = ({ nativeEvent }) => ({ x: nativeEvent.pageX, y: nativeEvent.pageY });

export function PlatformFrame({ children }) {
  return (
    <GestureHandlerRootView>
      <View
        style={layout.fill}
        onTouchStartCapture={(event) => screenPresses.begin(pointOf(event))}
        onTouchEnd={(event) => screenPresses.release(pointOf(event))}
      >
        <KeyboardProvider>{children}</KeyboardProvider>
      </View>
    </GestureHandlerRootView>
  );
}
