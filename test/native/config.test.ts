import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';
import { describe, expect, test } from 'vitest';

import { APP_ICON_IDS, DEFAULT_APP_ICON_ID } from '@/lib/app-icons';

interface NativeConfig {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: object };
}

function runJsonCommand(scriptPath: string, commandArguments: string[]) {
  const output = execFileSync(process.execPath, [scriptPath, ...commandArguments, '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
}

/** Runs the config plugins of the project in `projectDirectory` without writing a file. */
function introspectConfig(projectDirectory: string): NativeConfig {
  const config = runJsonCommand('node_modules/expo/bin/cli', [
    'config',
    projectDirectory,
    '--type',
    'introspect',
  ]);
  return config._internal.modResults;
}

/** The manifests of the linked Expo modules and React Native libraries, which Gradle merges into the app's. */
function listLibraryManifestPaths(): string[] {
  function runAutolinking(command: string) {
    return runJsonCommand('node_modules/expo/bin/autolinking', [command, '--platform', 'android']);
  }
  const expoModules = Object.values<{ path: string }>(runAutolinking('search'));
  const libraries = Object.values<{ root: string }>(runAutolinking('react-native-config').dependencies);
  return [...expoModules.map((module) => module.path), ...libraries.map((library) => library.root)]
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
}

const { android, ios } = introspectConfig('.');

describe('Android', () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
  const aliases = application['activity-alias'] ?? [];
  const blockedPermissions = (android.manifest.manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] === 'remove')
    .map((permission) => permission.$['android:name']);

  test('the app and its libraries declare only the permissions in use', async () => {
    const libraryManifests = await Promise.all(
      listLibraryManifestPaths().map(AndroidConfig.Manifest.readAndroidManifestAsync),
    );
    const permissions = [android.manifest, ...libraryManifests]
      .flatMap(AndroidConfig.Permissions.getPermissions)
      .filter((permission) => !blockedPermissions.includes(permission));

    expect([...new Set(permissions)].sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CALENDAR',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_CALENDAR',
      'com.android.vending.BILLING',
    ]);
  });

  test.each([
    'android.permission.ACCESS_BACKGROUND_LOCATION',
    'android.permission.RECORD_AUDIO',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.gms.permission.AD_ID',
  ])('no Maven dependency can add %s', (permission) => {
    expect(blockedPermissions).toContain(permission);
  });

  test('expo-camera is built from source, because its prebuilt library includes ML Kit', () => {
    const { expo } = JSON.parse(readFileSync('package.json', 'utf8'));

    expect(expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });

  test('every icon has a launcher alias', () => {
    const expectedNames = APP_ICON_IDS.map(
      (id) => `.Launcher_${id === DEFAULT_APP_ICON_ID ? 'default' : id}`,
    );

    expect(aliases.map((alias) => alias.$?.['android:name']).sort()).toEqual(expectedNames.sort());
  });

  test('only the default icon is enabled after an install', () => {
    const enabledAliases = aliases.filter((alias) => alias.$?.['android:enabled'] === 'true');

    expect(enabledAliases.map((alias) => alias.$?.['android:name'])).toEqual(['.Launcher_default']);
  });

  test('MainActivity is no launcher entry, so that no switch needs to disable it', () => {
    const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest);

    expect(JSON.stringify(mainActivity['intent-filter'])).not.toContain('android.intent.category.LAUNCHER');
  });

  test('MainActivity receives links', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(android.manifest)).toContain('showtally');
  });
});

describe('iOS', () => {
  // expo-dev-client removes its local network description from a release build.
  const usageDescriptions = Object.entries(ios.infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  test('only the permissions in use are described', () => {
    expect(usageDescriptions.map(([key]) => key).sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // Never requested, but the App Store rejects a build of expo-location without it.
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(usageDescriptions)('%s is a sentence of our own', (_key, description) => {
    expect(description).toMatch(/^Showtally .+\.$/);
  });

  test('there is no entitlement, such as push', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('the only background mode is that of the backup task', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
  });
});

test('the dev project has the URL schemes of the root, so its QR code opens a build of the root', () => {
  expect(introspectConfig('dev').ios.infoPlist.CFBundleURLTypes).toEqual(ios.infoPlist.CFBundleURLTypes);
});
