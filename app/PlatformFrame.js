import { View } from 'react-native';
import { KeyboardHost } from '@/shared/components/KeyboardHost';
import { screenPresses } from '@/shared/services/presses';
import { layout } from '@/shared/theme';

// The system stamps a touch with its uptime in milliseconds. Gesture Handler's events carry no time.
const touchOf = ({ nativeEvent: { pageX, pageY, timestamp } }) => ({ x: pageX, y: pageY, at: timestamp });

let bootedAt;

function begin(event) {
  bootedAt = Date.now() - event.nativeEvent.timestamp;
  screenPresses.begin(touchOf(event));
}

// A gesture that takes a touch cancels it. That event has no place on Android, and on iOS may repeat an old time.
const cancel = ({ nativeEvent }) =>
  screenPresses.release({ at: Math.max(nativeEvent.timestamp, Date.now() - bootedAt) });

export function PlatformFrame({ children }) {
  return (
    <View
      style={layout.fill}
      onTouchStartCapture={begin}
      onTouchEnd={(event) => screenPresses.release(touchOf(event))}
      onTouchCancel={cancel}
    >
      <KeyboardHost>{children}</KeyboardHost>
    </View>
  );
}
