// Runs the plugin of @bittingz/expo-widgets, and mends what it gets wrong on this SDK.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const {
  withDangerousMod,
  withFinalizedMod,
  withMainApplication,
  withPlugins,
} = require('expo/config-plugins');
const plist = require('plist');

const WIDGET_TARGET = 'KettlebellTimerWidgetExtension';

// The plugin fails without this line, which Expo's Podfile no longer has.
const PODFILE_ANCHOR = '# resource_bundle_target.build_configurations.each do |config|';

function editPlist(file, edit) {
  writeFileSync(file, plist.build(edit(plist.parse(readFileSync(file, 'utf8')))));
}

const withoutPush = ({ 'aps-environment': push, ...entitlements }) => entitlements;

function withIosRepairs(config) {
  let podfile;
  const inProject = (mod, ...parts) => path.join(mod.modRequest.platformProjectRoot, ...parts);

  function before(mod) {
    podfile = readFileSync(inProject(mod, 'Podfile'), 'utf8');
    writeFileSync(inProject(mod, 'Podfile'), `${podfile}\n${PODFILE_ANCHOR}\n`);
    return mod;
  }

  function after(mod) {
    // The plugin's additions would link all of React Native into the widget.
    writeFileSync(inProject(mod, 'Podfile'), podfile);
    for (const target of [mod.modRequest.projectName, WIDGET_TARGET]) {
      editPlist(inProject(mod, target, `${target}.entitlements`), withoutPush);
    }
    editPlist(inProject(mod, WIDGET_TARGET, 'Info.plist'), (info) => ({
      ...info,
      CFBundleDisplayName: config.name,
      CFBundleShortVersionString: config.version,
      CFBundleVersion: config.ios.buildNumber ?? '1',
    }));
    return mod;
  }

  return withFinalizedMod(withDangerousMod(config, ['ios', before]), ['ios', after]);
}

// The library announces new data by an implicit broadcast, which Android 8 and later do not deliver.
const withAndroidRefresh = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(
      'super.onCreate()',
      '$&\n    WeekWidget.followData(this)',
    );
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    withIosRepairs,
    withAndroidRefresh,
    [
      '@bittingz/expo-widgets',
      {
        ios: {
          src: 'widgets/ios',
          deploymentTarget: '16.4',
          // These go into the Xcode project as they are, quotes and all.
          devTeamId: config.ios.appleTeamId ?? '""',
          xcode: {
            configOverrides: {
              SKIP_INSTALL: 'YES',
              SWIFT_VERSION: '5.0',
              ALWAYS_EMBED_SWIFT_STANDARD_LIBRARIES: 'NO',
              INFOPLIST_KEY_CFBundleDisplayName: `"${config.name}"`,
            },
          },
        },
        android: {
          src: 'widgets/android',
          widgets: [{ name: 'WeekWidget', resourceName: '@xml/week_widget' }],
          distPlaceholder: 'package_name',
        },
      },
    ],
  ]);
