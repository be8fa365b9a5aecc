const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { outputFileSync } = require('fs-extra');

const system = (...names) => names.map((name) => `android.permission.${name}`);

const EXACT_ALARMS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  {
    'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
    'android:maxSdkVersion': '32',
    'tools:node': 'replace',
  },
];

// Libraries bring these along, for storage, overlays, push, install tracking and launcher badges.
const NEVER = [
  ...system(
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'RECORD_AUDIO',
    'READ_APP_BADGE',
    'ACCESS_NOTIFICATION_POLICY',
    // With this, setting the audio mode would turn the speakerphone on.
    'MODIFY_AUDIO_SETTINGS',
  ),
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// A debug build needs the network to reach Metro.
const NOT_IN_RELEASE = system('INTERNET', 'ACCESS_NETWORK_STATE');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${NOT_IN_RELEASE.map((name) => `  <uses-permission android:name="${name}" tools:node="remove"/>`).join('\n')}
</manifest>
`;

// From Android 12, allowBackup no longer covers a transfer to a new phone.
const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');
const EXTRACTION_RULES = `<data-extraction-rules>
${['cloud-backup', 'device-transfer'].map((route) => `  <${route}>\n${EXCLUDE_ALL}\n  </${route}>`).join('\n')}
</data-extraction-rules>
`;

const withManifestEntries = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-permission'].push(...EXACT_ALARMS.map((attributes) => ({ $: attributes })));
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

const withFiles = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      outputFileSync(path.join(sources, 'release/AndroidManifest.xml'), RELEASE_MANIFEST);
      outputFileSync(path.join(sources, 'main/res/xml/data_extraction_rules.xml'), EXTRACTION_RULES);
      return mod;
    },
  ]);

/** Leaves Android with the permissions that the Privacy page explains, and no backup. */
module.exports = (config) =>
  withFiles(withManifestEntries(AndroidConfig.Permissions.withBlockedPermissions(config, NEVER)));
