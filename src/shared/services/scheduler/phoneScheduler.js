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

function toContent({ title, body, sound, vibration, urgent }) {
  if (Platform.OS === 'ios') {
    const interruptionLevel = urgent ? 'timeSensitive' : 'active';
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

/** The scheduler interface (see memoryScheduler.js) on expo-notifications. */
export function createPhoneScheduler() {
  const channelNames = new Map();
  const permission = async () => toPermission(await Notifications.getPermissionsAsync());

  async function ensureChannel(content) {
    const { id, name } = content.channel;
    if (Platform.OS !== 'android' || channelNames.get(id) === name) return;
    await Notifications.setNotificationChannelAsync(id, toChannel(content));
    channelNames.set(id, name);
  }

  return {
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
      if (when.at <= Date.now()) return 'past';
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: toContent(content),
        trigger: { ...toTrigger(when), channelId: content.channel.id },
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
    silenceInForeground(idPrefix) {
      Notifications.setNotificationHandler({
        async handleNotification({ request }) {
          const shown = !request.identifier.startsWith(idPrefix);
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
