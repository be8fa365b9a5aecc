const OWN_CODE = /^(?!.*node_modules).*[\\/](src|app)[\\/]/;

/**
 * The app's process. Its `state` is AppState's, or 'dead'. The app's own timeouts stop in the background,
 * as they do on some phones even under a service.
 */
export function createProcessDouble() {
  const { setTimeout: schedule, clearTimeout: cancel } = global;
  // Timer → its callback, once it is overdue.
  const timers = new Map();
  const app = {
    state: 'dead',
    changedAt: 0,
    hasActivity: false,
    /** iOS lets an app run on for a moment after its audio has stopped. */
    runsUntil: 0,
    /** Called after each change of state, by the doubles of what dies or pauses with the process. */
    watchers: [],
    become(state) {
      Object.assign(app, { state, changedAt: Date.now() });
      if (state !== 'background') app.hasActivity = state !== 'dead';
      app.watchers.forEach((watcher) => watcher(state));
      if (state === 'dead') [...timers.keys()].forEach(global.clearTimeout);
    },
    isVisible: () => ['active', 'inactive'].includes(app.state),
    fireOverdueTimers() {
      for (const [timer, overdue] of [...timers]) if (overdue && timers.delete(timer)) overdue();
    },
  };

  function isCalledByApp() {
    const { prepareStackTrace, stackTraceLimit } = Error;
    Object.assign(Error, { prepareStackTrace: (_, frames) => frames[2].getFileName(), stackTraceLimit: 3 });
    const { stack } = new Error();
    Object.assign(Error, { prepareStackTrace, stackTraceLimit });
    return OWN_CODE.test(stack?.replace(process.cwd(), ''));
  }

  global.setTimeout = Object.assign((callback, ms) => {
    if (!isCalledByApp()) return schedule(callback, ms);
    const timer = schedule(() => {
      if (!app.isVisible() && Date.now() > app.runsUntil) return void timers.set(timer, callback);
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
  return app;
}
