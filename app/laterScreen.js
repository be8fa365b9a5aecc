import * as screens from './laterScreens';

/** A screen of laterScreens.js, by name. Its code runs when it first opens. */
export const laterScreen = (name) =>
  function LaterScreen(props) {
    const Screen = screens[name];
    return <Screen {...props} />;
  };
