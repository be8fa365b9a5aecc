import { setAudioModeAsync } from 'expo-audio';

let isSet = false;

/** Lets beeps and speech, which share the app's audio session, play over the trainee's music. */
export async function mixWithMusic() {
  if (isSet) return;
  // Every field is given: left out, Android pauses the music and iOS obeys the silent switch.
  await setAudioModeAsync({
    interruptionMode: 'mixWithOthers',
    playsInSilentMode: true,
    // Otherwise a beep that locking cuts off is finished on unlocking.
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
    allowsBackgroundRecording: false,
  });
  isSet = true;
}
