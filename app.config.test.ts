import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import project from './package.json';

/** The native settings that a build would get, after every config plugin has run. */
function introspect(settings = {}) {
  const output = execFileSync(process.execPath, ['scripts/expo.mjs', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_NO_DOTENV: '1', APP_ID: '', ANDROID_MAPS_KEY: '', ICLOUD: '', ...settings },
  });
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  const [application] = android.manifest.manifest.application;
  const metadata = Object.fromEntries(application['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]));
  return { config, ios, manifest: android.manifest.manifest, application: application.$, metadata };
}

/** Gradle merges each library's own manifest into the app's. */
const libraryPermissions = Object.keys(project.dependencies)
  .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter((path) => existsSync(path))
  .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
  .map(([, name]) => name);

describe('a default build', () => {
  const { config, ios, manifest, application, metadata } = introspect();

  it('asks iOS only for what it uses, each with its own reason', () => {
    const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('receipt'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('receipt'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('map'),
      NSMicrophoneUsageDescription: expect.stringContaining('talk button'),
      NSSpeechRecognitionUsageDescription: expect.stringContaining('on this device'),
      // The development client removes this one from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('asks Android only for what it uses', () => {
    const declared = manifest['uses-permission'].map(({ $ }) => $);
    const permissions = new Set([...libraryPermissions, ...declared.map((entry) => entry['android:name'])]);
    for (const entry of declared) if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'RECORD_AUDIO',
      'VIBRATE',
      // The camera needs it before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('is entitled to its own iCloud folder and nothing else', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.icloud-container-identifiers': ['iCloud.app.voiceledger'],
      'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.voiceledger'],
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-environment': 'Production',
    });
  });

  it('is not backed up to Google Drive', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  it('has no update service, no Google map and no unencrypted traffic', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(metadata['expo.modules.updates.ENABLED']).toBe('false');
    expect(metadata['com.google.android.geo.API_KEY']).toBeUndefined();
    expect(config.extra).toEqual({ hasAndroidMapsKey: false });
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect(application['android:usesCleartextTraffic']).toBeUndefined();
  });

  it('uses scenes, without which the newest Xcode builds an app that crashes at launch', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toBeDefined();
  });
});

describe("a builder's settings", () => {
  const { config, ios, manifest, metadata } = introspect({
    APP_ID: 'org.example.trips',
    ANDROID_MAPS_KEY: 'test-key',
    ICLOUD: 'off',
  });

  it('name the app on both platforms', () => {
    expect([config.ios.bundleIdentifier, manifest.$.package]).toEqual(['org.example.trips', 'org.example.trips']);
  });

  it('leave out iCloud, which a free Apple account cannot sign', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist.ICloudFolderContainer).toBeUndefined();
  });

  it('give Android its Google map', () => {
    expect(metadata['com.google.android.geo.API_KEY']).toBe('test-key');
    expect(config.extra).toEqual({ hasAndroidMapsKey: true });
  });
});
