// Reads what `expo prebuild` writes for both platforms. Nothing native is compiled.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parse as parsePlist } from 'plist';
import { LANGUAGES } from '@/shared/copy';
import { en } from '@/shared/copy/en';
import { bundleId, scheme } from '../../appIdentity.json';
import { version } from '../../package.json';

const SOURCES = ['package.json', 'app.config.js', 'appIdentity.json', 'assets', 'plugins', 'widgets'];
const SOUNDS = readdirSync('assets/sounds');
const APP = 'KettlebellTimer';
const WIDGET = `${APP}WidgetExtension`;

let project;

const read = (file) => readFileSync(path.join(project, file), 'utf8');

beforeAll(() => {
  project = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const source of SOURCES) cpSync(source, path.join(project, source), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'));
  const env = { ...process.env, EXPO_OFFLINE: '1', CI: '1', NODE_ENV: 'production' };
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: project, env, stdio: 'pipe' });
});

afterAll(() => rmSync(project, { recursive: true }));

describe('iOS', () => {
  const plistOf = (file) => parsePlist(read(`ios/${file}`));
  const xcodeProject = () => read(`ios/${APP}.xcodeproj/project.pbxproj`);
  const appGroup = { 'com.apple.security.application-groups': [`group.${bundleId}.expowidgets`] };

  test('has the time-sensitive entitlement and the app group, and no push', () => {
    expect(plistOf(`${APP}/${APP}.entitlements`)).toEqual({
      ...appGroup,
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
    expect(plistOf(`${WIDGET}/${WIDGET}.entitlements`)).toEqual(appGroup);
  });

  test('asks for background audio and no microphone, and lists the app’s languages', () => {
    const info = plistOf(`${APP}/Info.plist`);
    expect(info.NSMicrophoneUsageDescription).toBeUndefined();
    expect(info.UIBackgroundModes).toEqual(['audio']);
    expect(info.CFBundleLocalizations.sort()).toEqual(LANGUAGES.toSorted());
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme);
  });

  test('starts React from a scene', () => {
    const { UISceneConfigurations } = plistOf(`${APP}/Info.plist`).UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: expect.stringContaining('SceneDelegate') },
    ]);
    expect(read(`ios/${APP}/AppDelegate.swift`)).not.toContain('startReactNative');
  });

  test.each(SOUNDS)('bundles %s', (sound) => {
    expect(xcodeProject()).toContain(`${sound} in Resources`);
  });

  test('has the widget target, with the app’s name and version and none of its pods', () => {
    expect(xcodeProject()).toContain('WeekWidget.swift in ');
    expect(xcodeProject()).toContain(`PRODUCT_BUNDLE_IDENTIFIER = ${bundleId}.${WIDGET}`);
    expect(xcodeProject()).not.toMatch(/SKIP_INSTALL = NO|DEVELOPMENT_TEAM = undefined/);
    expect(plistOf(`${WIDGET}/Info.plist`)).toMatchObject({
      CFBundleDisplayName: 'Kettlebell Timer',
      CFBundleShortVersionString: version,
      CFBundleVersion: '1',
    });
    expect(read('ios/Podfile')).not.toMatch(/WidgetExtension|resource_bundle_target|CODE_SIGNING_ALLOWED/);
    expect(read(`ios/${WIDGET}/WeekWidget.swift`)).toContain(`${scheme}://home`);
  });
});

describe('Android', () => {
  const MAIN = 'android/app/src/main';
  const manifest = () => read(`${MAIN}/AndroidManifest.xml`);

  const permissionsIn = (xml) =>
    [...xml.matchAll(/<uses-permission\s[^>]*>/g)].map(([tag]) => ({
      name: /android:name="([^"]+)"/.exec(tag)[1].replace('android.permission.', ''),
      removed: tag.includes('tools:node="remove"'),
    }));

  // Gradle merges in the manifest of every native library in the project.
  function releasePermissions() {
    const libraries = readdirSync('node_modules', { withFileTypes: true })
      .flatMap(({ name }) =>
        name.startsWith('@') ? readdirSync(`node_modules/${name}`).map((inner) => `${name}/${inner}`) : name,
      )
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .map((file) => readFileSync(file, 'utf8'));
    const all = [manifest(), read('android/app/src/release/AndroidManifest.xml'), ...libraries].flatMap(
      permissionsIn,
    );
    const removed = all.filter((permission) => permission.removed).map(({ name }) => name);
    return [...new Set(all.map(({ name }) => name).filter((name) => !removed.includes(name)))].sort();
  }

  test('a release asks only for permissions that the Privacy page explains', () => {
    const explanations = {
      FOREGROUND_SERVICE: 'foreground service',
      FOREGROUND_SERVICE_SPECIAL_USE: 'foreground service',
      POST_NOTIFICATIONS: 'Notifications',
      RECEIVE_BOOT_COMPLETED: 'reboot',
      SCHEDULE_EXACT_ALARM: 'exact alarms',
      USE_EXACT_ALARM: 'exact alarms',
      VIBRATE: 'Vibration',
      WAKE_LOCK: 'wake lock',
    };
    expect(releasePermissions()).toEqual(Object.keys(explanations));
    for (const words of Object.values(explanations)) expect(en.privacy.permissions).toContain(words);
  });

  test('has one foreground service, with its type and purpose', () => {
    expect(manifest().match(/foregroundServiceType="\w+"/g)).toEqual(['foregroundServiceType="specialUse"']);
    expect(manifest()).toMatch(/PROPERTY_SPECIAL_USE_FGS_SUBTYPE" android:value="Workout interval timer/);
  });

  test('a debug build keeps the network, for Metro', () => {
    expect(permissionsIn(manifest())).toContainEqual({ name: 'INTERNET', removed: false });
  });

  test('has no backup, room for the history, and the app’s languages', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(read(`${MAIN}/res/xml/data_extraction_rules.xml`).match(/domain="database"/g)).toHaveLength(2);
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
    expect(
      read(`${MAIN}/res/xml/locales_config.xml`)
        .match(/(?<=name=")\w+/g)
        .sort(),
    ).toEqual(LANGUAGES.toSorted());
  });

  test('bundles the sounds', () => {
    expect(readdirSync(path.join(project, MAIN, 'res/raw'))).toEqual(expect.arrayContaining(SOUNDS));
  });

  test('has the widget’s receiver, code and layout', () => {
    const sources = `${MAIN}/java/${bundleId.replaceAll('.', '/')}`;
    expect(manifest()).toMatch(/<receiver android:name=".WeekWidget"[^]*@xml\/week_widget/);
    expect(manifest()).toContain(`android:scheme="${scheme}"`);
    expect(read(`${sources}/WeekWidget.kt`)).toMatch(
      new RegExp(`^package ${bundleId}\\n[^]*${scheme}://home`),
    );
    expect(read(`${sources}/MainApplication.kt`)).toContain('WeekWidget.followData(this)');
    expect(read(`${sources}/Module.kt`)).not.toContain('class');
    expect(read(`${MAIN}/res/layout/week_widget.xml`)).toContain('@+id/ring');
  });
});
