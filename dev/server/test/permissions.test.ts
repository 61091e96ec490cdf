import {execFile} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {promisify} from 'node:util';
import {expect, test} from 'vitest';

const FRONTEND_URL = new URL('../../../frontend/', import.meta.url);

const {stdout} = await promisify(execFile)(
  process.execPath,
  [
    createRequire(FRONTEND_URL).resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ],
  {
    cwd: FRONTEND_URL,
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
  },
);
const {android, ios} = JSON.parse(stdout)._internal.modResults;
const usageKeys = Object.keys(ios.infoPlist)
  .filter(key => key.endsWith('UsageDescription'))
  .sort();

test('an Android user is asked only for the permissions that the app uses', () => {
  const declarations: {$: Record<string, string>}[] =
    android.manifest.manifest['uses-permission'];
  const names = declarations
    .filter(({$: attributes}) => attributes['tools:node'] !== 'remove')
    .map(({$: attributes}) =>
      attributes['android:name']?.replace('android.permission.', ''),
    );

  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("an Android user's offline cache may exceed the default of 6 MB", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test('the layout is not mirrored on a phone in a right-to-left language', () => {
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});

test('an Android reminder has its own icon in the status bar', () => {
  expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
    $: {
      'android:name': 'expo.modules.notifications.default_notification_icon',
      'android:resource': '@drawable/notification_icon',
    },
  });
});

test('an iPhone user is asked only for the permissions that the app uses', () => {
  expect(usageKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  expect(ios.entitlements).toEqual({});
});

test.each(['en', 'hi', 'te'])(
  'an iPhone user reads the reason for each permission in %s',
  async language => {
    const reasons = JSON.parse(
      await readFile(
        new URL(`assets/permissions/${language}.json`, FRONTEND_URL),
        'utf8',
      ),
    );

    expect(Object.keys(reasons.ios).sort()).toEqual(usageKeys);
  },
);

test('an iPhone knows each embedded font by the name that the app uses', async () => {
  const requireModule = createRequire(FRONTEND_URL);
  const fontFiles: Record<string, {path: string}> = requireModule(
    './theme/fontFiles.json',
  );

  expect(ios.infoPlist.UIAppFonts).toHaveLength(Object.keys(fontFiles).length);
  for (const [family, {path}] of Object.entries(fontFiles)) {
    const font = await readFile(requireModule.resolve(path));
    // A font's name table is big-endian UTF-16.
    const encodedName = Buffer.from(family, 'utf16le').swap16();
    expect(font.includes(encodedName), family).toBe(true);
  }
});
