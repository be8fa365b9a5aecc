import { create } from 'zustand';

// Not React.lazy: Suspense would hold a screen back for 300 ms after its code has come.
const useScreens = create(() => ({ screens: null }));

// The browser fetches and parses this bundle while the first screen is drawn.
import('./laterScreens').then((screens) => useScreens.setState({ screens }));

export const laterScreen = (name) =>
  function LaterScreen(props) {
    const Screen = useScreens(({ screens }) => screens?.[name]);
    return Screen ? <Screen {...props} /> : null;
  };
