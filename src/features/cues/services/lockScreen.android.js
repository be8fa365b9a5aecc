import escapeHtml from 'escape-html';
import notifyKit, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
} from 'react-native-notify-kit';
import { scheduler } from '@/shared/services/scheduler/scheduler';
import { useLiveStatus } from './liveStatus';

const CHANNEL_ID = 'controls-v1';
// Two ids, since a stopping service takes its notification along some time later.
const SERVICE_ID = 'controls';
const IDLE_ID = 'controls-idle';

let isServiceWanted = false;
let endTask = () => {};

const isServiceRunning = () => useLiveStatus.getState().service === 'running';

export const mayStayLive = () => useLiveStatus.getState().service !== 'failed';

/** The card is the service's notification, and a service can start only while the app is in view. */
export const SHOWS_CARD_WHILE_OPEN = true;

export const canSoundInBackground = isServiceRunning;

export const canVibrateInBackground = isServiceRunning;

async function display({ title, body, endsAt, live, channelName, controls }) {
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

async function stopService() {
  isServiceWanted = false;
  endTask();
  useLiveStatus.setState({ service: 'off' });
  await notifyKit.stopForegroundService();
}

async function showWithService(card) {
  isServiceWanted = true;
  try {
    await display(card);
  } catch (error) {
    isServiceWanted = isServiceRunning();
    if (!isServiceWanted) useLiveStatus.setState({ service: 'failed' });
    throw error;
  }
}

export async function showCard(card) {
  if (card?.live) await showWithService(card);
  else if (isServiceWanted) await stopService();
  await (card && !card.live ? display(card) : notifyKit.cancelNotification(IDLE_ID));
}

async function runService() {
  if (!isServiceWanted) return;
  useLiveStatus.setState({ service: 'running' });
  await new Promise((resolve) => (endTask = resolve));
}

export function onCardButton(listener) {
  async function handle({ type, detail }) {
    if (type === EventType.ACTION_PRESS) await listener(...detail.pressAction.id.split(' '));
  }
  notifyKit.registerForegroundService(runService);
  notifyKit.onBackgroundEvent(handle);
  notifyKit.onForegroundEvent(handle);
  scheduler.onButtonPress(listener);
}
