import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it } from 'vitest';

const MOBILE_DIRECTORY = join(import.meta.dirname, '../../mobile');

/** Runs the config plugins and returns the Info.plist and the Android manifest that a build would get. */
async function introspectConfiguration(environment) {
  const { stdout } = await promisify(execFile)('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...environment },
  });
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  const { manifest } = android.manifest;
  return {
    infoPlist: ios.infoPlist,
    androidPermissions: manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', '')),
    androidMetadata: Object.fromEntries(
      manifest.application[0]['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
    ),
  };
}

let configuration;

beforeAll(async () => {
  configuration = await introspectConfiguration({
    BUILD_NUMBER: '42',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  });
});

describe('iOS', () => {
  it('enables the location background mode', () => {
    expect(configuration.infoPlist.UIBackgroundModes).toContain('location');
  });

  it.each([
    ['NSLocationWhenInUseUsageDescription', 'find walks near you'],
    ['NSLocationAlwaysAndWhenInUseUsageDescription', 'while your phone is locked'],
    ['NSLocationAlwaysUsageDescription', 'Sharing stops when the walk ends'],
    ['NSPhotoLibraryUsageDescription', 'walk albums'],
    ['NSPhotoLibraryAddUsageDescription', 'milestone card'],
    ['NSMotionUsageDescription', 'never asks for it'],
  ])('gives a specific reason in %s', (key, expectedText) => {
    expect(configuration.infoPlist[key]).toContain(expectedText);
  });

  it.each(['Camera', 'Microphone', 'FaceID', 'Reminders'])('does not declare the unused %s access', (name) => {
    expect(configuration.infoPlist).not.toHaveProperty(`NS${name}UsageDescription`);
  });

  it('takes the build number from the environment', () => {
    expect(configuration.infoPlist.CFBundleVersion).toBe('42');
  });

  it('takes the Google Maps key from the environment', () => {
    expect(configuration.infoPlist.GMSApiKey).toBe('ios-key');
  });
});

describe('Android', () => {
  it.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'RECEIVE_BOOT_COMPLETED',
  ])('declares %s', (permission) => {
    expect(configuration.androidPermissions).toContain(permission);
  });

  it.each(['CAMERA', 'RECORD_AUDIO', 'READ_CALENDAR', 'SYSTEM_ALERT_WINDOW'])('does not declare %s', (permission) => {
    expect(configuration.androidPermissions).not.toContain(permission);
  });

  it('takes the Google Maps key from the environment', () => {
    expect(configuration.androidMetadata['com.google.android.geo.API_KEY']).toBe('android-key');
  });
});

it('omits the Google Maps keys when the environment has none', async () => {
  const { infoPlist, androidMetadata } = await introspectConfiguration({
    GOOGLE_MAPS_IOS_API_KEY: undefined,
    GOOGLE_MAPS_ANDROID_API_KEY: undefined,
  });

  expect([infoPlist.GMSApiKey, androidMetadata['com.google.android.geo.API_KEY']]).toEqual([undefined, undefined]);
});
