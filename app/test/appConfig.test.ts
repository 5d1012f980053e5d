import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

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

test.each(['Camera', 'Contacts', 'Microphone', 'PhotoLibrary'])(
  'iOS is told why Kinline needs the %s',
  (resource) => {
    expect(infoPlist[`NS${resource}UsageDescription`]).toMatch(/^Kinline /);
  },
);

test('iOS is asked for no location and no Face ID', () => {
  expect(Object.keys(infoPlist).filter((key) => /Location|FaceID/.test(key))).toEqual([]);
});

test('Android is asked only for the permissions in use', () => {
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'READ_CONTACTS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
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
