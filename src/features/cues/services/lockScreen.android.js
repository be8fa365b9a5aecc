import escapeHtml from 'escape-html';
import notifyKit, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from 'react-native-notify-kit';
import { scheduler } from '@/shared/services/scheduler/scheduler';

const CHANNEL_ID = 'controls-v1';
// Two ids, since a stopping service takes its notification along some time later.
const SERVICE_ID = 'controls';
const IDLE_ID = 'controls-idle';
// The library's TYPE_FG_TIMEOUT, which has no name in JavaScript. With patches/, it comes for any stop by the system.
const SERVICE_STOPPED = 9;

export const LIVE_BY = 'service';

let isServiceWanted = false;
let endTask = null;
let reportService;

async function display({ title, body, endsAt, countsUpFrom, live, channelName, controls }) {
  await notifyKit.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    // A lock screen may hide anything less important. The channel has no sound.
    importance: AndroidImportance.DEFAULT,
    visibility: AndroidVisibility.PUBLIC,
    vibration: false,
    badge: false,
  });
  await notifyKit.displayNotification({
    id: live ? SERVICE_ID : IDLE_ID,
    // The library reads both as HTML.
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: CHANNEL_ID,
      asForegroundService: live,
      category: AndroidCategory.PROGRESS,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: 'notification_icon',
      autoCancel: false,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
      ...(countsUpFrom && { timestamp: countsUpFrom, showChronometer: true, chronometerDirection: 'up' }),
      ...(endsAt && { timestamp: endsAt, showChronometer: true, chronometerDirection: 'down' }),
      // An update overwrites a button's extras, so its target goes in its id.
      actions: controls.buttons.map((button) => ({
        title: button.title,
        pressAction: {
          id: `${button.type} ${controls.target}`,
          ...(controls.opensApp && { launchActivity: 'default' }),
        },
      })),
    },
  });
}

function forgetService(status) {
  isServiceWanted = false;
  endTask?.();
  endTask = null;
  reportService(status);
}

/** Not for one that is gone: the library would start it in order to stop it, which crashes in the background. */
async function stopService(status) {
  forgetService(status);
  await notifyKit.stopForegroundService();
}

async function showWithService(card) {
  isServiceWanted = true;
  try {
    await display(card);
  } catch (error) {
    await (endTask ? stopService : forgetService)('failed');
    throw error;
  }
}

export async function showCard(card) {
  if (card?.live) await showWithService(card);
  else if (isServiceWanted) await stopService('off');
  await (card && !card.live ? display(card) : notifyKit.cancelNotification(IDLE_ID));
}

const mayShowCard = async () =>
  (await scheduler.permission()) === 'granted' && !(await notifyKit.isChannelBlocked(CHANNEL_ID));

/** When the system sends the service to the background, the only sign is that its card is gone. */
export async function isServiceUp() {
  const shown = await notifyKit.getDisplayedNotifications();
  if (shown.some(({ id }) => id === SERVICE_ID) || !(await mayShowCard())) return isServiceWanted;
  if (isServiceWanted) await stopService('failed');
  return false;
}

async function runService() {
  if (!isServiceWanted) return;
  reportService('running');
  await new Promise((resolve) => (endTask = resolve));
}

/** `onService` is told when the service is 'running', is 'off' or has 'failed'. */
export function followCard(onPress, onService) {
  async function handle({ type, detail }) {
    if (type === EventType.ACTION_PRESS) await onPress(...detail.pressAction.id.split(' '));
    if (type === SERVICE_STOPPED) forgetService('failed');
  }
  reportService = onService;
  notifyKit.registerForegroundService(runService);
  notifyKit.onBackgroundEvent(handle);
  notifyKit.onForegroundEvent(handle);
  scheduler.onButtonPress(onPress);
}
