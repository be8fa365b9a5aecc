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
