import { GestureHandlerRootView } from 'react-native-gesture-handler';
import * as screens from './lazyScreens';

/** A screen of lazyScreens.js, by name. Its code runs when it first opens, and so does Gesture Handler's. */
export const lazyScreen = (name) =>
  function LazyScreen(props) {
    const Screen = screens[name];
    return (
      <GestureHandlerRootView>
        <Screen {...props} />
      </GestureHandlerRootView>
    );
  };
