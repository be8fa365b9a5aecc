import path from 'node:path';

const MAX_BUTTONS = 3;

const fromLibrary = (file) => require(path.resolve('node_modules/react-native-notify-kit/dist', file));

/** react-native-notify-kit: Android's foreground service and its notification. `refuses` stops it starting. */
export function createServiceDouble(app) {
  const channels = new Map();
  let handlers = {};
  let serviceId = null;

  function stop() {
    service.shown.delete(serviceId);
    serviceId = null;
    service.running = false;
  }

  const service = {
    running: false,
    refuses: false,
    unfinishedTasks: 0,
    posts: 0,
    shown: new Map(),
    press(pressAction) {
      const handler = app.isVisible() ? handlers.foreground : handlers.background;
      return handler({
        type: fromLibrary('types/Notification').EventType.ACTION_PRESS,
        detail: { pressAction },
      });
    },
    createModule: () => ({
      __esModule: true,
      ...fromLibrary('types/Notification'),
      ...fromLibrary('types/NotificationAndroid'),
      default: {
        registerForegroundService: (task) => void (handlers.task = task),
        onForegroundEvent: (handler) => void (handlers.foreground = handler),
        onBackgroundEvent: (handler) => void (handlers.background = handler),
        createChannel: async (channel) =>
          void channels.set(channel.id, fromLibrary('validators/validateAndroidChannel').default(channel)),
        async displayNotification(notification) {
          const { id, title, body, android } = fromLibrary('validators/validateNotification').default(
            notification,
          );
          if (!channels.has(android.channelId)) throw new Error(`No channel ${android.channelId}`);
          if (android.asForegroundService && !service.running) {
            if (service.refuses || !app.isVisible())
              throw new Error('ForegroundServiceStartNotAllowedException');
            serviceId = id;
            service.running = true;
            service.unfinishedTasks += 1;
            handlers.task().then(() => (service.unfinishedTasks -= 1));
          }
          service.posts += 1;
          const actions = (android.actions ?? []).slice(0, MAX_BUTTONS);
          service.shown.set(id, {
            title,
            body,
            ...android,
            actions,
            channel: channels.get(android.channelId),
          });
        },
        cancelNotification: async (id) => void (id !== serviceId && service.shown.delete(id)),
        stopForegroundService: async () => stop(),
      },
    }),
  };

  app.watchers.push((state) => {
    if (state !== 'dead') return;
    stop();
    handlers = {};
    service.unfinishedTasks = 0;
  });
  return service;
}
