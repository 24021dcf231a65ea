import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { root } from '../../scripts/run';

let config, plist, entitlements, manifest;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [join(root, 'node_modules/expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(root, 'app'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_SENTRY_DSN: 'http://key@127.0.0.1/1',
      },
      stdio: ['ignore', 'pipe', 'ignore'],
    },
  );
  config = JSON.parse(output.toString());
  ({ infoPlist: plist, entitlements } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
});

test('both platforms have an identifier, icon, splash screen and the invite scheme', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'uk.hvaccertificates.app',
    'uk.hvaccertificates.app',
  ]);
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;
  for (const picture of [config.icon, foregroundImage, monochromeImage])
    expect(existsSync(join(root, 'app', picture))).toBe(true);
  const [activity] = manifest.application[0].activity;
  expect(plist.UILaunchStoryboardName).toBe('SplashScreen');
  expect(activity.$['android:theme']).toContain('SplashScreen');
  expect(plist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('hvaccert');
  expect(activity['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']))).toContain(
    'hvaccert',
  );
});

test('iOS asks for what the app uses, each in our own words, and for nothing else', () => {
  const texts = Object.entries(plist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(texts.map(([key]) => key.slice(2, -'UsageDescription'.length)).sort()).toEqual([
    'BluetoothAlways',
    'Calendars',
    'CalendarsFullAccess',
    'Camera',
    'FaceID',
    // The development client's. A build step of its own removes it from release builds.
    'LocalNetwork',
    'Microphone',
    'PhotoLibrary',
  ]);
  for (const [, text] of texts) expect(text).not.toContain('$(PRODUCT_NAME)');
  expect(plist.UIBackgroundModes).toBeUndefined();
  expect(plist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(entitlements).toEqual({});
});

test('Android asks for what the app uses and keeps its data out of system backups', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_CALENDAR',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  // Up to Android 9 the image picker will not open the camera without it.
  expect(asked.find(({ $ }) => $['android:name'].endsWith('_STORAGE')).$['android:maxSdkVersion']).toBe('28');
  // Up to Android 11 a Bluetooth scan needs location.
  expect(manifest['uses-permission-sdk-23'].map(({ $ }) => $['android:maxSdkVersion'])).toEqual(['30', '30']);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(manifest.application[0].service).toBeUndefined();
});

test("no library's pod needs a later iOS than the project is made for", () => {
  const { dependencies } = JSON.parse(readFileSync(join(root, 'app/package.json'), 'utf8'));
  const needs = (name) =>
    ['', 'ios']
      .map((folder) => join(root, 'node_modules', name, folder))
      .filter((folder) => existsSync(folder))
      .flatMap((folder) => readdirSync(folder).map((file) => join(folder, file)))
      .filter((file) => file.endsWith('.podspec'))
      .flatMap((file) => /:ios(?: =>|,) ['"]([\d.]+)/.exec(readFileSync(file, 'utf8'))?.[1] ?? [])
      .map(parseFloat);
  expect(needs('@react-native-ml-kit/text-recognition')).toHaveLength(1);
  // A generated project takes Expo's own minimum.
  expect(Math.max(...Object.keys(dependencies).flatMap(needs))).toBe(needs('expo')[0]);
});

test('a DSN brings in the Sentry plugin', () => {
  expect(config._internal.pluginHistory).toHaveProperty(['@sentry/react-native']);
});
