// What the cues rely on in the libraries' native code, so that an upgrade cannot drop it unnoticed.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const kotlinOf = (library, file) =>
  readFileSync(
    `node_modules/expo-${library}/android/src/main/java/expo/modules/${library}/${file}.kt`,
    'utf8',
  );

const autolinking = (command, platform) =>
  JSON.parse(execFileSync('npx', ['expo-modules-autolinking', command, '--platform', platform, '--json']));

test('speech outlives the Activity, and is compiled from the patched source', () => {
  expect(kotlinOf('speech', 'SpeechModule').match(/\w+(?= {\s+textToSpeech.shutdown)/g)).toEqual([
    'OnDestroy',
  ]);
  expect(autolinking('resolve', 'android').configuration.buildFromSource).toContain('expo-speech');
});

test('a playlist has no MediaSession to take the earbuds’ buttons, as a player has', () => {
  const hasSession = (file) => /MediaSession/i.test(kotlinOf('audio', file));
  expect(['AudioPlayer', 'AudioPlaylist', 'BaseAudioPlayer', 'Playable'].filter(hasSession)).toEqual([
    'AudioPlayer',
  ]);
});

test('the service’s library is linked on Android only, since on iOS it takes the notification delegate', () => {
  const isLinked = (platform) =>
    'react-native-notify-kit' in autolinking('react-native-config', platform).dependencies;
  expect(['android', 'ios'].map(isLinked)).toEqual([true, false]);
});

describe('the patched foreground service', () => {
  const java = readFileSync(
    'node_modules/react-native-notify-kit/android/src/main/java/app/notifee/core/ForegroundService.java',
    'utf8',
  );
  const [onUpdate] = /if \(mCurrentNotificationId.equals\(notificationModel[^]*?FG_ALREADY_EXIST/.exec(java);

  test('forgets its notification when the system destroys it, and tells the app by event 9', () => {
    expect(java).toMatch(/void onDestroy\(\) {[^}]*handleTimeout\(/);
    expect(java).toMatch(/void handleTimeout\([^]*mCurrentNotificationId = null[^]*TYPE_FG_TIMEOUT/);
    const events = 'android/src/main/java/app/notifee/core/event/NotificationEvent.java';
    expect(readFileSync(`node_modules/react-native-notify-kit/${events}`, 'utf8')).toContain(
      'TYPE_FG_TIMEOUT = 9;',
    );
  });

  test('goes foreground at every update, since the system may have sent it to the background', () => {
    expect(onUpdate).toMatch(/} else {\s+Trace.beginSection\("notifee:startForeground"\)/);
  });

  test('puts the latest card back after a swipe', () => {
    expect(onUpdate).toContain('mCurrentNotification = notification;');
  });
});
