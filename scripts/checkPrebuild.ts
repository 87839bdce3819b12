// Generates both native projects in a scratch folder, and checks what the config plugins wrote.
// It needs no SDK, and it compiles nothing.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import identity from '../app/Constants/identity.json';

const ROOT = path.resolve(__dirname, '..');
const SOURCES = [
  'app',
  'app.config.ts',
  'assets',
  'index.ts',
  'modules',
  'package.json',
  'plugins',
];
const MAIN = 'android/app/src/main';
const IOS = 'ios/RadialDailyPlanner';
const WIDGET_LIBRARY = 'node_modules/react-native-android-widget/android/src/main';
const MODULE = 'modules/widget-support/android/src/main';

const NEEDED_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'WorkManager, which runs the daily task only when online',
  INTERNET: 'signing in',
  POST_NOTIFICATIONS: 'reminders',
  RECEIVE_BOOT_COMPLETED: 'setting reminders again after a restart',
  SCHEDULE_EXACT_ALARM: 'punctual reminders on Android 12',
  USE_EXACT_ALARM: 'punctual reminders from Android 13',
  VIBRATE: 'alarms and haptics',
  WAKE_LOCK: 'WorkManager, which runs the daily task and the widget',
};

const scratch = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
const read = (...file: string[]): string => readFileSync(path.resolve(scratch, ...file), 'utf8');
const manifest = (): string => read(MAIN, 'AndroidManifest.xml');
const all = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1] ?? match[0]);

function run(tool: string, ...args: string[]): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(path.join(ROOT, 'node_modules/.bin', tool), args, {
    cwd: scratch,
    env,
    encoding: 'utf8',
  });
}

/** The source folder of each Android library that the build links. */
function linkedLibraries(): string[] {
  const ask = (command: string) =>
    JSON.parse(run('expo-modules-autolinking', command, '--platform', 'android', '--json'));
  const expoModules = ask('resolve').modules.flatMap(({ projects }) => projects);
  const others = Object.values<{ platforms: { android: object } }>(
    ask('react-native-config').dependencies,
  );
  return [...expoModules, ...others.map(({ platforms }) => platforms.android)].map(
    ({ sourceDir }) => sourceDir,
  );
}

let libraries: string[];

before(() => {
  for (const source of SOURCES) {
    cpSync(path.join(ROOT, source), path.join(scratch, source), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(scratch, 'node_modules'));
  run('expo', 'prebuild', '--no-install');
  libraries = linkedLibraries();
});
after(() => rmSync(scratch, { recursive: true }));

test('Android asks for the permissions that the app uses, and no others', () => {
  const libraryManifests = libraries
    .flatMap((folder) =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map((name) =>
        path.join(folder, 'src/main', name),
      ),
    )
    .filter((file) => existsSync(file));
  const xml = [manifest(), ...libraryManifests.map((file) => read(file))].join('\n');
  const blocked = all(manifest(), /<uses-permission android:name="([^"]+)" tools:node="remove"/g);
  const asked = new Set(all(xml, /<uses-permission[^>]*?android:name="([^"]+)"/g));

  assert.deepEqual(
    [...asked].filter((name) => !blocked.includes(name)).sort(),
    Object.keys(NEEDED_PERMISSIONS).map((name) => `android.permission.${name}`),
  );
  assert.match(manifest(), /SCHEDULE_EXACT_ALARM" android:maxSdkVersion="32"/);
});

test("Android keeps the data off Google's cloud backup, and draws edge to edge", () => {
  assert.match(manifest(), /android:allowBackup="false"/);
  assert.match(read(MAIN, 'res/values/styles.xml'), /name="AppTheme" parent="Theme.EdgeToEdge"/);
});

test('the alarm sound and the notification icon are bundled', () => {
  assert.match(read(MAIN, 'res/raw', identity.alarmSound), /^OggS/);
  assert.ok(existsSync(path.join(scratch, MAIN, 'res/drawable-xxxhdpi/notification_icon.png')));
  assert.match(manifest(), /notifications\.default_notification_icon/);
});

test('the widget is registered, refreshes every 30 minutes and has a link to open', () => {
  const { widgetName, scheme } = identity;
  const provider = read(MAIN, `res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`);
  assert.ok(manifest().includes(`<receiver android:name=".widget.${widgetName}"`));
  assert.ok(manifest().includes(`<data android:scheme="${scheme}"/>`));
  assert.match(provider, /updatePeriodMillis="1800000"/);
});

test("both widget layouts keep the library's views and add a ticking time and date", () => {
  const ids = (xml: string): string[] => all(xml, /android:id="([^"]+)"/g);
  for (const file of ['res/layout/rn_widget.xml', 'res/layout-night/rn_widget.xml']) {
    const layout = read(MAIN, file);
    assert.deepEqual(ids(layout), ids(read(WIDGET_LIBRARY, file)));
    assert.equal(all(layout, /<TextClock/g).length, 2);
  }
});

test('the native module is linked, and agrees with the widget library', () => {
  const library = (name: string) =>
    read(WIDGET_LIBRARY, `java/com/reactnativeandroidwidget/${name}.java`);
  const receiver = read(
    MODULE,
    'java/app/radialdailyplanner/widgetsupport/WidgetUpdateReceiver.kt',
  );
  const authority = (xml: string): string[] => all(xml, /android:authorities="([^"]+)"/g);

  for (const name of ['widget-support', 'react-native-android-widget']) {
    assert.ok(
      libraries.some((folder) => folder.endsWith(`/${name}/android`)),
      name,
    );
  }
  assert.ok(receiver.includes(`requestWidgetUpdate(context, "${identity.widgetName}")`));
  assert.match(
    library('RNWidgetJsCommunication'),
    /public static void requestWidgetUpdate\(Context \w+, String/,
  );
  assert.match(library('RNWidgetImageProvider'), /public class RNWidgetImageProvider/);
  assert.match(manifest(), /RNWidgetImageProvider" tools:node="remove"/);
  assert.deepEqual(
    authority(read(MODULE, 'AndroidManifest.xml')),
    authority(read(WIDGET_LIBRARY, 'AndroidManifestNew.xml')),
  );
});

test('iOS starts through a scene, as Xcode 27 requires', () => {
  const info = read(IOS, 'Info.plist').replace(/>\s+</g, '><');
  assert.match(
    info,
    /<key>UIApplicationSceneManifest<\/key>.*<key>UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate</,
  );
  assert.doesNotMatch(read(IOS, 'AppDelegate.swift'), /startReactNative/);
});

test('iOS may run the daily task, and asks for neither push nor anything else', () => {
  const info = read(IOS, 'Info.plist').replace(/>\s+</g, '><');
  assert.ok(
    info.includes('<key>UIBackgroundModes</key><array><string>processing</string></array>'),
  );
  assert.ok(info.includes('<string>com.expo.modules.backgroundtask.processing</string>'));
  assert.doesNotMatch(read(IOS, 'RadialDailyPlanner.entitlements'), /<key>/);
  // The development client's, which its build phase strips from a release.
  assert.deepEqual(all(info, /NS\w+UsageDescription/g), ['NSLocalNetworkUsageDescription']);
  assert.match(read('ios/Podfile'), /setup_permissions\(\[\s*'Notifications',\s*\]\)/);
});

test('the icon font is built in, since nothing loads it', () => {
  assert.ok(existsSync(path.join(scratch, MAIN, 'assets/fonts/Ionicons.ttf')));
  assert.match(read(IOS, 'Info.plist'), /UIAppFonts<\/key>\s*<array>\s*<string>Ionicons.ttf</);
});
