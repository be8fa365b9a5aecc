import path from 'node:path';

const MAX_BUTTONS = 3;
const TYPE_FG_TIMEOUT = 9;

const fromLibrary = (file) => require(path.resolve('node_modules/react-native-notify-kit/dist', file));

/** react-native-notify-kit as patched: Android's service and its notification. `refuses` stops it starting. */
export function createServiceDouble(app) {
  const channels = new Map();
  let handlers = {};
  let serviceId = null;

  function stop() {
    service.shown.delete(serviceId);
    serviceId = null;
    service.running = false;
  }

  const send = (type, detail) => handlers[app.isVisible() ? 'foreground' : 'background']({ type, detail });

  function startTask() {
    service.unfinishedTasks += 1;
    handlers.task().then(() => (service.unfinishedTasks -= 1));
  }

  const service = {
    running: false,
    refuses: false,
    crashed: false,
    unfinishedTasks: 0,
    posts: 0,
    shown: new Map(),
    channelBlocked: false,
    press: (pressAction) => send(fromLibrary('types/Notification').EventType.ACTION_PRESS, { pressAction }),
    /** With battery use restricted, the system first sends it to the background, and tells nobody. */
    demote() {
      service.shown.delete(serviceId);
      service.running = false;
    },
    destroy() {
      if (serviceId === null) return;
      stop();
      send(TYPE_FG_TIMEOUT, {});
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
            service.running = true;
            if (serviceId === null) startTask();
            serviceId = id;
          }
          service.posts += 1;
          if (service.channelBlocked) return;
          const actions = (android.actions ?? []).slice(0, MAX_BUTTONS);
          service.shown.set(id, {
            title,
            body,
            ...android,
            actions,
            channel: channels.get(android.channelId),
          });
        },
        getDisplayedNotifications: async () => [...service.shown.keys()].map((id) => ({ id })),
        isChannelBlocked: async () => service.channelBlocked,
        cancelNotification: async (id) => void (id !== serviceId && service.shown.delete(id)),
        async stopForegroundService() {
          // It starts a service in order to stop it, which goes foreground first and may not from the background.
          service.crashed ||= serviceId === null && !app.isVisible();
          stop();
        },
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
