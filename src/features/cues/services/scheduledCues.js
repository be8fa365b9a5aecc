import { useProfile } from '@/features/profile/services/profileStore';
import { useCopy } from '@/shared/copy';
import { quietly } from '@/shared/services/problems';
import { createNotificationGroup } from '@/shared/services/scheduler/notificationGroup';
import { scheduler } from '@/shared/services/scheduler/scheduler';
import { CHANNEL_VERSION, CUES } from '../constants/cueTable';
import { cueWording } from '../utils/cueWording';
import { comingCues } from '../utils/runCues';
import { vibrationPattern } from '../utils/vibrationPattern';

const PREFIX = 'cue.';

const group = createNotificationGroup(scheduler, PREFIX);

function channelOf(t, kind, { sound, haptics }) {
  const style = `${sound ? 'sound' : 'mute'}-${haptics ? 'vibrate' : 'still'}`;
  return {
    id: `cue-v${CHANNEL_VERSION}-${kind}-${style}`,
    name: `${t(`cues.kinds.${kind}`)} (${t(`cues.styles.${style}`)})`,
  };
}

function toNotification(cue) {
  const { t } = useCopy.getState();
  const profile = useProfile.getState();
  const { sound, pulsesMs } = CUES[cue.kind];
  return {
    id: String(cue.at),
    when: { at: cue.at },
    content: {
      ...cueWording(t, cue),
      urgent: true,
      channel: channelOf(t, cue.kind, profile),
      sound: profile.sound ? `${sound}.wav` : undefined,
      vibration: profile.haptics ? vibrationPattern(pulsesMs, 'android') : undefined,
    },
  };
}

/** Makes the pending notifications the run's coming cues. With no run there are none. */
export const syncLockedCues = (run, now) => group.sync(run ? comingCues(run, now).map(toNotification) : []);

/** In the foreground the app plays its own cues, and those that were delivered have done their job. */
export function takeOverFromLockedCues() {
  group.distrust();
  quietly(PREFIX, () => scheduler.silenceInForeground(PREFIX));
  quietly(PREFIX, () => scheduler.dismissDelivered(PREFIX));
}
