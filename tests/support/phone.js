// Runs the whole app, without a screen unless asked, on a made-up phone that can be locked and killed.
import { Platform } from 'react-native';
import { createNotificationsDouble } from './doubles/notificationsDouble';
import { createOutputDoubles } from './doubles/outputDoubles';
import { createStorageDouble } from './doubles/storageDouble';
import { sessionsIn, storageOf } from './history';
import { NOON, SECOND, workoutPlan } from './runs';

const OWN_TIMER = /[\\/](src|app)[\\/]/;

/** The app's own timeouts, which stop while it is locked and die when it is killed. */
function trackAppTimers(isAsleep) {
  const { setTimeout: schedule, clearTimeout: cancel } = global;
  const timers = new Map();
  global.setTimeout = Object.assign((callback, ms) => {
    if (!OWN_TIMER.test(new Error().stack.split('\n')[2].replace(/.*node_modules.*/, '')))
      return schedule(callback, ms);
    const timer = schedule(() => {
      if (isAsleep()) return void timers.set(timer, callback);
      timers.delete(timer);
      return callback();
    }, ms);
    timers.set(timer, null);
    return timer;
  }, schedule);
  global.clearTimeout = Object.assign((timer) => {
    timers.delete(timer);
    cancel(timer);
  }, cancel);
  return {
    fireOverdue: () =>
      [...timers]
        .filter(([timer, overdue]) => overdue && timers.delete(timer))
        .forEach(([, overdue]) => overdue()),
    dropAll: () => [...timers.keys()].forEach(global.clearTimeout),
  };
}

export function createPhone({
  storage = storageOf(),
  now = NOON,
  permission = 'granted',
  locales = ['en'],
} = {}) {
  jest.useRealTimers();
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
  const disk = createStorageDouble(storage);
  const notifications = Object.assign(createNotificationsDouble(Platform.OS), { permission });
  const out = createOutputDoubles(Platform.OS);
  const timers = trackAppTimers(() => !notifications.inForeground);
  let appState;
  let appStateListeners;
  let backListeners;
  let around = (step) => step();

  function installDoubles() {
    jest.resetModules();
    const modules = {
      ...out.modules,
      '@react-native-async-storage/async-storage': disk.api,
      'expo-notifications': notifications.api,
      'expo-localization': { getLocales: () => phone.locales.map((languageCode) => ({ languageCode })) },
      'expo-font': { loadAsync: async () => {}, isLoaded: () => true },
      'expo-keep-awake': {
        useKeepAwake: () =>
          require('react').useEffect(() => {
            out.awake += 1;
            return () => void (out.awake -= 1);
          }, []),
      },
    };
    for (const [name, double] of Object.entries(modules)) jest.doMock(name, () => double);

    const { AccessibilityInfo, AppState, BackHandler, Vibration } = require('react-native');
    backListeners = new Set();
    BackHandler.addEventListener = (_, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    };
    appStateListeners = new Set();
    appState = Object.assign(AppState, {
      currentState: 'active',
      addEventListener(_, listener) {
        appStateListeners.add(listener);
        return { remove: () => appStateListeners.delete(listener) };
      },
    });
    Vibration.vibrate = (pattern) => notifications.inForeground && out.vibrations.push(pattern);
    Vibration.cancel = () => {};
    AccessibilityInfo.announceForAccessibility = (words) => out.announced.push(words);
    global.fetch = out.fetchFile;
    notifications.inForeground = true;
  }

  const setAppState = (state) =>
    phone.step(() => {
      appState.currentState = state;
      notifications.inForeground = state === 'active';
      if (state === 'active') timers.fireOverdue();
      [...appStateListeners].forEach((listener) => listener(state));
    });

  const phone = {
    disk,
    notifications,
    out,
    locales,
    /** A module of the running app, by its path under src/. */
    use: (path) => require(`@/${path}`),
    wait: (ms) => around(() => jest.advanceTimersByTimeAsync(ms)),
    async step(effect) {
      await around(async () => void effect());
      await phone.wait(0);
    },
    async launch() {
      installDoubles();
      const { finishOpening, openApp } = require('../../app/startApp');
      const status = await openApp();
      if (status === 'ready') finishOpening();
      await phone.wait(0);
      return status;
    },
    /** Launches with the real screens, and returns Testing Library for them. */
    async launchWithScreen() {
      installDoubles();
      const library = require('@testing-library/react-native/pure');
      // Gesture Handler's test helper asks for the main entry, which adds hooks on import.
      jest.doMock('@testing-library/react-native', () => library);
      expect.extend(require('@testing-library/react-native/matchers'));
      around = (step) => library.act(step);
      library.render(require('react').createElement(require('../../app/App').App));
      await phone.wait(0);
      return library;
    },
    kill() {
      timers.dropAll();
      Object.assign(notifications, { inForeground: false, handler: null });
      disk.writesLeft = Infinity;
    },
    async relaunch(awayMs = 0) {
      phone.kill();
      await phone.wait(awayMs);
      return phone.launch();
    },
    /** Android asks the newest listener first. */
    pressBack: () => phone.step(() => [...backListeners].reverse().some((listener) => listener())),
    lock: () => setAppState('background'),
    unlock: () => setAppState('active'),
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
