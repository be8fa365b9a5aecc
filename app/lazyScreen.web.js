import { create } from 'zustand';
import { needingRestart } from './StoppedPages';

// Not React.lazy: Suspense would hold a screen back for 300 ms after its code has come.
const useScreens = create(() => ({ screens: null, failure: null }));

// The browser fetches and parses this bundle while the first screen is drawn.
import('./lazyScreens').then(
  (screens) => useScreens.setState({ screens }),
  (error) => useScreens.setState({ failure: needingRestart(error) }),
);

export const lazyScreen = (name) =>
  function LazyScreen(props) {
    const { screens, failure } = useScreens();
    if (failure) throw failure;
    const Screen = screens?.[name];
    return Screen ? <Screen {...props} /> : null;
  };
