import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import portugueseStrings from '../locales/pt.json';
import { dependencies } from '../package.json';

interface IntrospectedConfig extends Omit<ExpoConfig, '_internal'> {
  _internal: {
    modResults: { ios: { infoPlist: InfoPlist }; android: { manifest: AndroidManifest } };
  };
}

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
) as IntrospectedConfig;
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const androidApplication = manifest.application?.[0]?.$;

/** Gradle merges each library's manifest into the app's; introspection does not. */
function readLibraryPermissions(packageName: string): string[] {
  const path = `../node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(path)) return [];
  return readFileSync(path, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [];
}

function listMergedPermissions(): string[] {
  const permissions = new Set(Object.keys(dependencies).flatMap(readLibraryPermissions));
  for (const { $: attributes } of manifest['uses-permission'] ?? []) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}

test('both platforms have the same identifier', () => {
  expect([config.ios?.bundleIdentifier, config.android?.package]).toEqual([
    'app.kinline.caregiver',
    'app.kinline.caregiver',
  ]);
});

test('the icon files exist', () => {
  const paths = [config.icon, config.android?.adaptiveIcon?.foregroundImage];

  expect(paths.filter((path) => !existsSync(path ?? ''))).toEqual([]);
});

test('iOS launches with the splash screen', () => {
  expect(infoPlist.UILaunchStoryboardName).toBe('SplashScreen');
});

test('the URL scheme is registered', () => {
  expect(infoPlist.CFBundleURLTypes?.flatMap((type) => type.CFBundleURLSchemes)).toContain(
    'kinline',
  );
});

test.each(['Camera', 'Contacts', 'LocalNetwork', 'Microphone', 'PhotoLibrary'])(
  'iOS is told why Kinline needs the %s',
  (resource) => {
    expect(infoPlist[`NS${resource}UsageDescription`]).toMatch(/^Kinline /);
  },
);

test('every purpose string has a Portuguese translation', () => {
  const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(Object.keys(portugueseStrings.ios).sort()).toEqual(purposeKeys.sort());
});

test('iOS lets an emergency notification be time-sensitive', () => {
  expect(config.ios?.entitlements).toMatchObject({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
});

test('iOS is asked for no location and no Face ID', () => {
  expect(Object.keys(infoPlist).filter((key) => /Location|FaceID/.test(key))).toEqual([]);
});

test('Android is asked only for the permissions in use', () => {
  expect(listMergedPermissions()).toEqual([
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_CONNECT',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
    // The image picker requires it for the camera on Android 9 and earlier.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('a release build allows no cleartext traffic', () => {
  expect(infoPlist.NSAppTransportSecurity).toMatchObject({ NSAllowsArbitraryLoads: false });
  expect(androidApplication).not.toHaveProperty(['android:usesCleartextTraffic']);
});

test('Android backups, which would hold the cached location, are off', () => {
  expect(androidApplication?.['android:allowBackup']).toBe('false');
});
