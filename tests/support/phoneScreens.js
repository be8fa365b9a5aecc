import { createPhone } from './phone';
import { DAY, NOON, SECOND } from './runs';

const BOOTED_AT = NOON - 30 * DAY;

const touchEvent = (pageX, agoMs) => ({
  nativeEvent: { pageX, pageY: 700, changedTouches: [{}], timestamp: Date.now() - agoMs - BOOTED_AT },
});

/** The real screens on a made-up phone. A target is a test id, or `=` and a control's text, label or hint. */
export function phoneScreens() {
  let library;
  afterEach(() => library?.cleanupAsync());

  function query(target) {
    const first = (by, value = target.slice(1)) => library.screen[`queryAllBy${by}`](value)[0];
    return target.startsWith('=')
      ? (first('LabelText') ?? first('Text') ?? first('HintText'))
      : first('TestId', target);
  }

  const screenText = () =>
    library.screen
      .queryAllByText(/./)
      .map(({ children }) => children.filter((child) => typeof child === 'string').join(''))
      .map((text) => text.replaceAll('\u00a0', ' ').replaceAll('\u2060', ''))
      .join('\n');

  function find(target) {
    const element = query(target);
    if (!element) throw new Error(`No "${target}" on screen, which reads:\n${screenText()}`);
    return element;
  }

  const frame = () => library.screen.UNSAFE_root.find(({ props }) => props.onTouchStartCapture).props;

  return async function open(options, prepare) {
    const phone = createPhone(options);
    prepare?.(phone);
    library = await phone.launchWithScreen();
    return Object.assign(phone, {
      find,
      screenText,
      screen: () => library.screen,
      shows: (target) => Boolean(query(target)),
      fire: (target, ...event) => phone.step(() => library.fireEvent(find(target), ...event)),
      async press(...targets) {
        for (const target of targets) {
          await phone.wait(SECOND);
          await phone.fire(target, 'press');
        }
      },
      async type(target, text) {
        for (let length = 0; length <= text.length; length += 1)
          await phone.fire(target, 'changeText', text.slice(0, length));
      },
      /**
       * A finger at `x`, in the order that a phone reports it. `press` is a screen reader's action.
       * JavaScript gets to the touch `lateMs` after it happened.
       */
      async touch(target, { afterMs = 0, forMs = 50, x = 100, lateMs = 0 } = {}) {
        await phone.wait(afterMs + lateMs);
        frame().onTouchStartCapture(touchEvent(x, lateMs));
        await phone.wait(forMs);
        await phone.fire(target, 'press', touchEvent(x, lateMs));
        frame().onTouchEnd(touchEvent(x, lateMs));
      },
      /** A finger whose touch the gesture `id` takes over as it lifts. */
      async touchGesture(id, { afterMs = 0, forMs = 50 } = {}) {
        const { fireGestureHandler, getByGestureTestId } = require('react-native-gesture-handler/jest-utils');
        await phone.wait(afterMs);
        const start = touchEvent(100, 0);
        frame().onTouchStartCapture(start);
        await phone.wait(forMs);
        // The worst of both: Android's has no place, and iOS's has the time of the start.
        frame().onTouchCancel({ nativeEvent: { ...start.nativeEvent, pageX: 0, pageY: 0 } });
        await phone.step(() => fireGestureHandler(getByGestureTestId(id)));
      },
      async relaunch(awayMs = 0) {
        phone.kill();
        await library.cleanupAsync();
        await phone.wait(awayMs);
        library = await phone.launchWithScreen();
      },
    });
  };
}
