import * as screens from './lazyScreens';

/** A screen of lazyScreens.js, by name. Its code runs when it first opens. */
export const lazyScreen = (name) =>
  function LazyScreen(props) {
    const Screen = screens[name];
    return <Screen {...props} />;
  };
