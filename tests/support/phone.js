// Runs the whole app, without a screen unless asked, on a made-up phone that can be locked and killed.
import { createElement } from 'react';
import { AccessibilityInfo, AppState, BackHandler, Platform, Vibration } from 'react-native';
import { createModules } from './appModules';
import { createNotificationsDouble } from './doubles/notificationsDouble';
import { createOutputDoubles } from './doubles/outputDoubles';
import { createProcessDouble } from './doubles/processDouble';
import { createServiceDouble } from './doubles/serviceDouble';
import { createStorageDouble } from './doubles/storageDouble';
import { sessionsIn, storageOf } from './history';
import { NOON, SECOND, workoutPlan } from './runs';

/** `replacing` has stand-ins for the app's own modules, by the name that they are imported with. */
export function createPhone({
  storage = storageOf(),
  now = NOON,
  permission = 'granted',
  locales = ['en'],
  reducedMotion = true,
  replacing,
} = {}) {
  jest.useRealTimers();
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
  const disk = createStorageDouble(storage);
  const app = createProcessDouble();
  const service = createServiceDouble(app);
  const notifications = Object.assign(createNotificationsDouble(Platform.OS, app), { permission });
  const out = createOutputDoubles(Platform.OS, app, service);
  let appState;
  let appStateListeners;
  let backListeners;
  let around = (step) => step();
  let inTheApp;

  const renderApp = ({ render }) => render(createElement(inTheApp(require('../../app/App')).App));

  function installDoubles(state = 'active') {
    jest.clearAllMocks();
    let notifyKit;
    inTheApp = createModules({
      ...out.modules,
      ...replacing,
      '@react-native-async-storage/async-storage': disk.api,
      'expo-notifications': notifications.api,
      'expo-localization': { getLocales: () => phone.locales.map((languageCode) => ({ languageCode })) },
      get 'react-native-notify-kit'() {
        if (Platform.OS !== 'android') throw new Error('react-native-notify-kit is not linked on iOS');
        return (notifyKit ??= service.createModule());
      },
    });

    backListeners = new Set();
    BackHandler.addEventListener = (_, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    };
    appStateListeners = new Set();
    appState = Object.assign(AppState, {
      currentState: state,
      addEventListener(_, listener) {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
      },
    });
    Object.assign(Vibration, out.vibration);
    AccessibilityInfo.isReduceMotionEnabled = async () => reducedMotion;
    AccessibilityInfo.announceForAccessibility = (words) => out.announced.push(words);

    app.become(state);
  }

  const setAppState = (state) =>
    phone.step(() => {
      appState.currentState = state;
      app.become(state);
      if (app.isVisible()) app.fireOverdueTimers();
      [...appStateListeners].forEach((listener) => listener(state));
    });

  /** `opensApp` buttons ask for an unlock first. Otherwise a dead app is booted with no screen, or on iOS not at all. */
  async function pressButton(opensApp, send) {
    if (app.state === 'dead' && !opensApp && Platform.OS === 'ios') return;
    if (app.state === 'dead') await phone.launch({ state: opensApp ? 'active' : 'background', onBoot: send });
    else await phone.step(send).then(() => opensApp && phone.unlock());
  }

  const cardOfService = (shown) => ({
    ...shown,
    buttons: shown.actions.map(({ title, pressAction }) => ({
      title,
      press: () => pressButton(Boolean(pressAction.launchActivity), () => service.press(pressAction)),
    })),
  });

  const cardOfNotification = (shown) => ({
    ...shown,
    buttons: shown.actions.map(({ buttonTitle, identifier, options }) => ({
      title: buttonTitle,
      press: () => pressButton(options.opensAppToForeground, () => notifications.respond(shown, identifier)),
    })),
  });

  const phone = {
    app,
    service,
    disk,
    notifications,
    out,
    locales,
    /** A module of the running app, by its path under src/. */
    use: (path) => inTheApp(require(`@/${path}`)),
    wait: (ms) => around(() => jest.advanceTimersByTimeAsync(ms)),
    async step(effect) {
      await around(async () => void effect());
      await phone.wait(0);
    },
    async launch({ state, onBoot, onOpen } = {}) {
      installDoubles(state);
      const { finishOpening, openApp } = inTheApp(require('../../app/startApp'));
      const opening = openApp();
      onBoot?.();
      let status;
      opening.then(
        (result) => (status = result),
        (error) => (status = error),
      );
      await phone.wait(0);
      while (!status) await phone.wait(100);
      if (status instanceof Error) throw status;
      onOpen?.();
      if (status === 'ready') finishOpening();
      await phone.wait(0);
      return status;
    },
    /** Launches with the real screens, and returns Testing Library for them. */
    async launchWithScreen() {
      installDoubles();
      const library = require('@testing-library/react-native/pure');
      expect.extend(require('@testing-library/react-native/matchers'));
      around = (step) => library.act(step);
      renderApp(library);
      // After the libraries have installed their own, whose frames would carry the real time.
      global.requestAnimationFrame = (callback) => setTimeout(() => callback(Date.now()), 16);
      global.cancelAnimationFrame = clearTimeout;
      global.fetch = out.fetchFile;
      await phone.wait(0);
      return library;
    },
    /** Swipes the screens from recents, which the process outlives, and opens them again. */
    async reopenFromRecents() {
      const library = require('@testing-library/react-native/pure');
      app.hasActivity = false;
      await phone.lock();
      await library.cleanupAsync();
      await phone.unlock();
      renderApp(library);
      await phone.wait(0);
      await phone.wait(SECOND);
    },
    appStateListeners: () => appStateListeners.size,
    kill() {
      app.become('dead');
      disk.writesLeft = Infinity;
      disk.generation += 1;
    },
    async relaunch(awayMs = 0) {
      phone.kill();
      await phone.wait(awayMs);
      return phone.launch();
    },
    /** Android asks the newest listener first. */
    pressBack: () => phone.step(() => [...backListeners].reverse().some((listener) => listener())),
    lock: () => setAppState('background'),
    /** iOS under Control Centre or a system prompt. */
    cover: () => setAppState('inactive'),
    /** The notifications that are showing, each with its `buttons`. */
    lockScreen: () => [
      ...[...notifications.tray.values()].map(cardOfNotification),
      ...[...service.shown.values()].map(cardOfService),
    ],
    async pressLocked(title, afterMs = SECOND) {
      await phone.wait(afterMs);
      await phone
        .lockScreen()
        .at(-1)
        .buttons.find((button) => button.title === title)
        .press();
    },
    unlock: () => setAppState('active'),
    async moveClock(ms) {
      jest.setSystemTime(Date.now() + ms);
      await phone.wait(SECOND);
    },
    async lockFor(ms) {
      await phone.lock();
      await phone.wait(ms);
      await phone.unlock();
    },

    player: () => phone.use('features/run/services/runStore').useRun.getState(),
    run: () => phone.player().run,
    secondsLeft: () => phone.use('features/engine').secondsLeft(phone.run(), Date.now()),
    control: (name, ...args) =>
      phone.step(() => phone.use('features/run/services/runControl')[name](...args)),
    /** Starts a plan, or a workout by its id. */
    start: (plan) => phone.control('startRun', typeof plan === 'string' ? workoutPlan(plan) : plan),
    async tap(action, afterMs = SECOND) {
      await phone.wait(afterMs);
      const named = typeof action === 'string' ? { type: action } : action;
      await phone.control('dispatch', { ...named, phaseSerial: phone.run()?.phaseSerial });
    },
    changeProfile: (changes) =>
      phone.step(() => phone.use('features/profile/services/profileStore').changeProfile(changes)),
    profile: () => phone.use('features/profile/services/profileStore').useProfile.getState(),
    sessions: () => phone.use('features/sessions/services/sessionStore').useSessions.getState().sessions,
    storedSessions: () => sessionsIn(disk.copy()),
    /** 'useRecords', 'useAchievements' or 'useChallengeProgress'. */
    progress: (store) => phone.use('features/progress/services/progressStores')[store].getState().items,
    problems: () => phone.use('shared/services/problems').useProblems.getState().entries,
    health: () => phone.use('storage/health').useStorageHealth.getState(),
  };
  return phone;
}

export async function launchPhone(options) {
  const phone = createPhone(options);
  await phone.launch();
  return phone;
}
