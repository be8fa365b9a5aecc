import { Platform } from 'react-native';
import { useProfile } from '@/features/profile/services/profileStore';
import { useCopy } from '@/shared/copy';
import { quietly } from '@/shared/services/problems';
import { createNotificationGroup } from '@/shared/services/scheduler/notificationGroup';
import { scheduler } from '@/shared/services/scheduler/scheduler';
import { CHANNEL_VERSION, CUES, soundNameOf } from '../constants/cueTable';
import { cueWording } from '../utils/cueWording';
import { controlsOf } from '../utils/lockScreenCard';
import { comingCues } from '../utils/runCues';
import { vibrationPattern } from '../utils/vibrationPattern';
import { useLiveStatus } from './liveStatus';

const PREFIX = 'cue.';

/** While the heartbeat runs, a notification waits this long for the app to play its cue and cancel it. */
const STAND_BY_MS = 1_000;
// By then even an alarm that Android delayed has fired.
const OWED_FOR_MS = 6_000;

const group = createNotificationGroup(scheduler, PREFIX);

// The cues that notifications are to give.
let owed = [];

const idOf = ({ at, kind, run }) => `${at}.${kind}.${run.phaseSerial}`;

export const notificationIdOf = (cue) => PREFIX + idOf(cue);

function channelOf(t, kind, { sound, haptics }) {
  const style = `${sound ? 'sound' : 'mute'}-${haptics ? 'vibrate' : 'still'}`;
  return {
    id: `cue-v${CHANNEL_VERSION}-${kind}-${style}`,
    name: `${t(`cues.kinds.${kind}`)} (${t(`cues.styles.${style}`)})`,
  };
}

function toNotification(cue, now) {
  const standsBy = cue.at > now && useLiveStatus.getState().beating;
  const { t } = useCopy.getState();
  const profile = useProfile.getState();
  const { pulsesMs } = CUES[cue.kind];
  return {
    id: idOf(cue),
    when: { at: cue.at + (standsBy ? STAND_BY_MS : 0) },
    content: {
      ...cueWording(t, cue),
      urgent: true,
      controls: controlsOf(t, cue.run, true),
      channel: channelOf(t, cue.kind, profile),
      sound: profile.sound ? soundNameOf(cue.kind) : undefined,
      vibration: profile.haptics ? vibrationPattern(pulsesMs, 'android') : undefined,
    },
  };
}

/** Makes the pending notifications the run's coming cues, and keeps any that has just passed unplayed. */
export function syncScheduledCues(run, now) {
  const justPassed = owed.filter(({ at }) => at <= now && now - at < OWED_FOR_MS);
  owed = [...justPassed, ...(run ? comingCues(run, now) : [])];
  return group.sync(owed.map((cue) => toNotification(cue, now)));
}

/** The earliest that the cue's notification can fire, or null if it has none. */
export function notificationTimeOf(cue) {
  const scheduled = group.find(idOf(cue));
  return scheduled ? (scheduled.at ?? cue.at) : null;
}

export function cancelScheduledCue(cue) {
  if (!owed.some((other) => idOf(other) === idOf(cue))) return;
  owed = owed.filter((other) => idOf(other) !== idOf(cue));
  group.cancelNow(idOf(cue));
}

export const dismissDeliveredCues = () => quietly(PREFIX, () => scheduler.dismissDelivered(PREFIX));

/** iOS counts down to a notification, so a clock that was changed meanwhile has left them all wrong. */
export function recheckScheduledCues() {
  if (Platform.OS === 'ios') group.rescheduleOnNextSync();
}
