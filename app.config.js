const { readdirSync } = require('node:fs');
const { bundleId, scheme } = require('./appIdentity.json');
const { version } = require('./package.json');

const GROUND = '#0B0B0E';
const WORK_RED = '#D0202F';

const image = (name) => `./assets/images/${name}.png`;
const sounds = readdirSync(`${__dirname}/assets/sounds`).map((file) => `./assets/sounds/${file}`);

module.exports = {
  name: 'Kettlebell Timer',
  slug: 'kettlebell-workout-timer',
  version,
  scheme,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  icon: image('icon'),
  ios: {
    bundleIdentifier: bundleId,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    // expo-audio's own option for this would add an Android media service too.
    infoPlist: { UIBackgroundModes: ['audio'] },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: bundleId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: image('adaptive-icon'),
      monochromeImage: image('monochrome-icon'),
      backgroundColor: WORK_RED,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: image('favicon') },
  plugins: [
    // Mods run last listed first, so these two come first to have the last word.
    './plugins/withAndroidPrivacy',
    './plugins/withWidget',
    './plugins/withRoomForHistory',
    // An app built with the iOS 27 SDK does not launch without scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-notifications', { icon: image('notification-icon'), color: WORK_RED, sounds }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: {
            types: ['specialUse'],
            specialUseSubtype: 'Workout interval timer that cues and takes input while the screen is off',
          },
        },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de', 'tr'] }],
    ['expo-splash-screen', { image: image('splash'), imageWidth: 240, backgroundColor: GROUND }],
  ],
};
