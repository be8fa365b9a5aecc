import { Platform } from 'react-native';
import { useProfile } from '@/features/profile/services/profileStore';
import { useCopy } from '@/shared/copy';
import { quietly } from '@/shared/services/problems';
import { createNotificationGroup } from '@/shared/services/scheduler/notificationGroup';
import { scheduler } from '@/shared/services/scheduler/scheduler';
import { CHANNEL_VERSION, CUES, soundNameOf } from '../constants/cueTable';
import { cueIdOf, isCueWithin } from '../utils/cueIds';
import { cueWording } from '../utils/cueWording';
import { controlsOf } from '../utils/lockScreenCard';
import { vibrationPattern } from '../utils/vibrationPattern';

const PREFIX = 'cue.';

function channelOf(t, kind, { sound, haptics }) {
  const style = `${sound ? 'sound' : 'mute'}-${haptics ? 'vibrate' : 'still'}`;
  return {
    id: `cue-v${CHANNEL_VERSION}-${kind}-${style}`,
    name: `${t(`cues.kinds.${kind}`)} (${t(`cues.styles.${style}`)})`,
  };
}

function contentOf({ cue }) {
  const { t } = useCopy.getState();
  const profile = useProfile.getState();
  return {
    ...cueWording(t, cue),
    urgent: true,
    controls: controlsOf(t, cue.run, true),
    channel: channelOf(t, cue.kind, profile),
    sound: profile.sound ? soundNameOf(cue.kind) : undefined,
    vibration: profile.haptics ? vibrationPattern(CUES[cue.kind].pulsesMs, 'android') : undefined,
  };
}

// Worded when their turn comes, so that 49 notifications do not hold up the cue that is playing.
const group = createNotificationGroup(scheduler, PREFIX, contentOf);

/** Makes the pending notifications those `wanted`, and leaves alone any whose cue is within `spared`. */
export const scheduleCues = ({ wanted, spared }) =>
  group.sync(
    wanted.map(({ cue, at }) => ({ id: cueIdOf(cue), when: { at }, cue })),
    (cueId) => isCueWithin(cueId, spared),
  );

/** The earliest that the cue's notification can fire, or null if it has none. */
export function notificationTimeOf(cue) {
  const scheduled = group.find(cueIdOf(cue));
  return scheduled ? (scheduled.at ?? cue.at) : null;
}

export const cancelScheduledCue = group.cancelNow;

export const dismissDeliveredCues = () => scheduler.dismissDelivered(PREFIX);

/** While the app is open, a cue's notification is shown only if `shows(cueId)` resolves to true. */
export const askBeforeShowingCues = (shows) =>
  quietly(PREFIX, () =>
    scheduler.silenceInForeground(
      async (id) => id.startsWith(PREFIX) && !(await shows(id.slice(PREFIX.length))),
    ),
  );

/** iOS counts down to a notification, so a clock that was changed meanwhile has left them all wrong. */
export function recheckScheduledCues() {
  if (Platform.OS === 'ios') group.rescheduleOnNextSync();
}
