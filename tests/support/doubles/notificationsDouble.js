import { existsSync } from 'node:fs';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

const IOS_MAX_PENDING = 64;
const ANDROID_MIN_ALARM_MS = 5_000;
const ANDROID_FOREGROUND_LAG_MS = 700;

function nextWeekly({ weekday, hour, minute }, after) {
  const candidates = [0, 1, 2, 3, 4, 5, 6, 7].map((days) =>
    set(addDays(after, days), { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 }),
  );
  return candidates.find((date) => date.getDay() + 1 === weekday && date > after).getTime();
}

function checkSound(sound) {
  const isBundled = /^[a-z0-9_]+\.wav$/.test(sound) && existsSync(`assets/sounds/${sound}`);
  if (typeof sound === 'string' && sound !== 'default' && !isBundled) throw new Error(`No sound ${sound}`);
}

/**
 * expo-notifications as each system behaves (docs/cues.md lists the limits). It outlives the app, as the
 * system does. `delayMs()` makes calls land late and out of order, and `broken` makes them throw.
 */
export function createNotificationsDouble(platform, app) {
  const channels = new Map();
  const categories = new Map();
  let handler = null;
  let responseListener = null;
  let lastResponse = null;
  app.watchers.push((state) => state === 'dead' && ([handler, responseListener, lastResponse] = []));

  const system = {
    /** 'refused' is Android's first refusal, after which it may be asked again. */
    permission: 'granted',
    answerToPrompt: 'granted',
    prompts: 0,
    broken: false,
    delayMs: () => 0,

    pending: new Map(),
    mostPending: 0,
    /** Every notification that was shown, with whether it sounded and vibrated. */
    delivered: [],
    tray: new Map(),
  };

  // An interval counts from the call, however late the answer comes.
  function firstFiring(trigger, calledAt) {
    if (trigger.type === 'weekly') return nextWeekly(trigger, calledAt);
    if (platform === 'android') {
      const at =
        trigger.type === 'date' ? Number(trigger.date) : calledAt + Math.trunc(trigger.seconds) * 1000;
      return at <= calledAt ? at : Math.max(at, Date.now() + ANDROID_MIN_ALARM_MS);
    }
    const at =
      trigger.type === 'date' ? Math.floor(trigger.date / 1000) * 1000 : calledAt + trigger.seconds * 1000;
    if (at <= calledAt) throw new Error('The time interval must be greater than 0');
    return Math.round(at);
  }

  function effectsOf({ content, trigger }) {
    if (platform === 'ios') {
      const sound = content.sound ?? 'default';
      return {
        sound: sound === 'silent.wav' ? false : sound,
        vibrates: sound !== false,
        urgent: content.interruptionLevel === 'timeSensitive',
      };
    }
    const channel = channels.get(trigger.channelId);
    if (!channel) throw new Error(`No channel ${trigger.channelId}`);
    const silenced = content.sound === false && !Array.isArray(content.vibrate);
    return {
      sound: !silenced && (channel.sound === undefined ? 'default' : (channel.sound ?? false)),
      vibrates: !silenced && channel.enableVibrate && channel.vibrationPattern,
      urgent: channel.importance === system.api.AndroidImportance.HIGH,
    };
  }

  function cancel(id) {
    clearTimeout(system.pending.get(id)?.timer);
    system.pending.delete(id);
  }

  // An inactive iOS app may not be asked, and Android's library is slow to notice that the app has gone.
  const asksTheApp = () =>
    app.state === 'active' ||
    (platform === 'android' &&
      app.state === 'background' &&
      Date.now() - app.changedAt < ANDROID_FOREGROUND_LAG_MS);

  async function deliver(request, at) {
    const { identifier, content, trigger } = request;
    system.pending.delete(identifier);
    if (trigger?.type === 'weekly') hold(request, nextWeekly(trigger, at));
    if (system.permission !== 'granted') return;
    if (asksTheApp() && !(await handler?.handleNotification({ request }))?.shouldShowBanner) return;
    const category = categories.get(content.categoryIdentifier);
    // By default an iPhone hides previews until it has seen its owner's face.
    const showsTitle = platform === 'android' || Boolean(category?.showTitle);
    const shown = { id: identifier, at, ...content, ...effectsOf(request), showsTitle };
    system.delivered.push(shown);
    system.tray.delete(identifier);
    system.tray.set(identifier, {
      ...shown,
      request,
      actions: category?.actions ?? [],
    });
  }

  function hold(request, at) {
    cancel(request.identifier);
    if (at <= Date.now() && platform === 'android') return;
    // One timeout cannot span more than 24 days.
    const entry = { request, at };
    const arm = () => {
      const waitMs = Math.min(at - Date.now(), 2 ** 30);
      entry.timer = setTimeout(() => (Date.now() >= at ? deliver(request, at) : arm()), waitMs);
    };
    arm();
    system.pending.set(request.identifier, entry);
    system.mostPending = Math.max(system.mostPending, system.pending.size);
    if (platform === 'ios' && system.pending.size > IOS_MAX_PENDING) cancel(request.identifier);
  }

  const late =
    (effect) =>
    async (...args) => {
      const calledAt = Date.now();
      const delayMs = system.delayMs();
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (system.broken) throw new Error('The notification service is down');
      return effect(args, calledAt);
    };

  const permission = () => ({
    granted: system.permission === 'granted',
    canAskAgain: system.permission !== 'denied',
  });

  system.api = {
    SchedulableTriggerInputTypes: { DATE: 'date', TIME_INTERVAL: 'timeInterval', WEEKLY: 'weekly' },
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    AndroidAudioUsage: { ALARM: 4, NOTIFICATION: 5 },
    AndroidNotificationVisibility: { PUBLIC: 1 },
    getPermissionsAsync: late(permission),
    requestPermissionsAsync: late(async () => {
      if (['undetermined', 'refused'].includes(system.permission)) {
        system.prompts += 1;
        system.permission = await system.answerToPrompt;
      }
      return permission();
    }),
    setNotificationChannelAsync: late(([id, channel]) => {
      if (channel.sound === 'default') throw new Error('A channel has no sound file called default');
      checkSound(channel.sound);
      channels.set(id, { ...channel, ...channels.get(id), name: channel.name });
    }),
    scheduleNotificationAsync: late(([request], calledAt) => {
      checkSound(request.content.sound);
      effectsOf(request);
      if (request.trigger) hold(request, firstFiring(request.trigger, calledAt));
      else deliver(request, Date.now());
      return request.identifier;
    }),
    cancelScheduledNotificationAsync: late(([id]) => cancel(id)),
    cancelAllScheduledNotificationsAsync: late(() => [...system.pending.keys()].forEach(cancel)),
    getAllScheduledNotificationsAsync: late(() => [...system.pending.values()].map(({ request }) => request)),
    getPresentedNotificationsAsync: late(() => [...system.tray.values()]),
    dismissNotificationAsync: late(([id]) => void system.tray.delete(id)),
    dismissAllNotificationsAsync: late(() => system.tray.clear()),
    setNotificationCategoryAsync: late(([id, actions, options]) => {
      if (/[:-]/.test(id) || (platform === 'android' && actions.length === 0))
        throw new Error(`Invalid category ${id}`);
      categories.set(id, { actions, ...options });
    }),
    setNotificationHandler: (wanted) => void (handler = wanted),
    addNotificationResponseReceivedListener: (listener) => void (responseListener = listener),
    getLastNotificationResponse: () => lastResponse ?? null,
    clearLastNotificationResponse: () => void (lastResponse = null),
    DEFAULT_ACTION_IDENTIFIER: 'default',
  };

  system.respond = ({ request }, actionIdentifier) => {
    if (platform === 'ios') system.tray.delete(request.identifier);
    lastResponse = { actionIdentifier, notification: { request } };
    responseListener?.(lastResponse);
  };

  system.cues = () => system.delivered.filter(({ id }) => id.startsWith('cue.'));

  system.pendingTimes = (prefix) =>
    [...system.pending]
      .filter(([id]) => id.startsWith(prefix))
      .map(([, { at }]) => at)
      .sort((a, b) => a - b);

  return system;
}
