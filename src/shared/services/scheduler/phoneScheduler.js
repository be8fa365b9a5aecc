import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// iOS vibrates only for a notification that has a sound.
const SILENT_SOUND = 'silent.wav';

function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function toTrigger({ at, weekday, time }) {
  const types = Notifications.SchedulableTriggerInputTypes;
  if (weekday) {
    const [hour, minute] = time.split(':').map(Number);
    // The library's weekday 1 is Sunday.
    return { type: types.WEEKLY, weekday: (weekday % 7) + 1, hour, minute };
  }
  // iOS cuts a date to whole seconds, and Android cuts an interval.
  return Platform.OS === 'ios'
    ? { type: types.TIME_INTERVAL, seconds: (at - Date.now()) / 1000 }
    : { type: types.DATE, date: at };
}

function toContent({ title, body, sound, vibration, urgent, passive }) {
  if (Platform.OS === 'ios') {
    const interruptionLevel = (urgent && 'timeSensitive') || (passive ? 'passive' : 'active');
    return { title, body, interruptionLevel, sound: sound ?? (vibration ? SILENT_SOUND : false) };
  }
  // Without a pattern here, Android silences a soundless notification whatever its channel says.
  return { title, body, sound: sound ?? false, ...(vibration && { vibrate: vibration }) };
}

function toChannel({ channel, sound, vibration, urgent }) {
  const { AndroidAudioUsage, AndroidImportance, AndroidNotificationVisibility } = Notifications;
  return {
    name: channel.name,
    importance: urgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    showBadge: !urgent,
    // A channel takes the system's sound by having no such key.
    ...(sound !== 'default' && { sound: sound ?? null }),
    enableVibrate: Boolean(vibration),
    vibrationPattern: vibration ?? null,
    audioAttributes: { usage: urgent ? AndroidAudioUsage.ALARM : AndroidAudioUsage.NOTIFICATION },
  };
}

// On iOS it is also what shows the title while previews are hidden. Android refuses one with no buttons.
const needsCategory = ({ controls }) => controls && (Platform.OS === 'ios' || controls.buttons.length > 0);

/** The scheduler interface (see memoryScheduler.js) on expo-notifications. */
export function createPhoneScheduler() {
  const channelNames = new Map();
  const categories = new Map();
  const permission = async () => toPermission(await Notifications.getPermissionsAsync());

  async function ensureChannel(content) {
    if (Platform.OS !== 'android') return;
    const { id, name } = content.channel;
    if (channelNames.get(id) === name) return;
    await Notifications.setNotificationChannelAsync(id, toChannel(content));
    channelNames.set(id, name);
  }

  async function registerButtons({ buttons, target, opensApp }) {
    const id = [opensApp ? 'open' : 'locked', ...buttons.map(({ type }) => type)].join('_');
    const actions = buttons.map(({ type, title }) => ({
      identifier: type,
      buttonTitle: title,
      options: { opensAppToForeground: opensApp },
    }));
    if (categories.get(id) !== JSON.stringify(actions))
      await Notifications.setNotificationCategoryAsync(id, actions, { showTitle: true });
    categories.set(id, JSON.stringify(actions));
    return { categoryIdentifier: id, data: { target } };
  }

  return {
    minLeadMs: Platform.OS === 'android' ? 5_000 : 0,
    permission,
    async requestPermission() {
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted ? 'granted' : 'denied';
    },
    async schedule(id, when, content) {
      if ((await permission()) !== 'granted') return 'denied';
      await ensureChannel(content);
      const buttons = needsCategory(content) && (await registerButtons(content.controls));
      if (when?.at <= Date.now()) return 'past';
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { ...toContent(content), ...buttons },
        trigger: when && { ...toTrigger(when), channelId: content.channel.id },
      });
      return 'scheduled';
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async pendingIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    },
    async dismissDelivered(idPrefix) {
      const ids = (await Notifications.getPresentedNotificationsAsync()).map(
        ({ request }) => request.identifier,
      );
      await Promise.all(
        ids.filter((id) => id.startsWith(idPrefix)).map((id) => Notifications.dismissNotificationAsync(id)),
      );
    },
    onButtonPress(listener) {
      function handle({ actionIdentifier, notification }) {
        Notifications.clearLastNotificationResponse();
        if (actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) return;
        listener(actionIdentifier, notification.request.content.data?.target);
      }
      const launchedBy = Notifications.getLastNotificationResponse();
      if (launchedBy) handle(launchedBy);
      Notifications.addNotificationResponseReceivedListener(handle);
    },
    silenceInForeground(isSilenced) {
      Notifications.setNotificationHandler({
        async handleNotification({ request }) {
          const shown = !(await isSilenced(request.identifier));
          return {
            shouldShowBanner: shown,
            shouldShowList: shown,
            shouldPlaySound: shown,
            shouldSetBadge: false,
          };
        },
      });
    },
  };
}
