import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

const appFolder = fileURLToPath(new URL('../..', import.meta.url));
const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

// The config after every plugin has run, with the native files that a build would get.
const { stdout } = await promisify(execFile)(process.execPath, [expoCli, 'config', '--type', 'introspect', '--json'], {
  cwd: appFolder,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const config = JSON.parse(stdout);
const { android, ios } = config._internal.modResults;

test('the app has its own name, icons and splash', () => {
  const [, splash] = config.plugins.find((plugin: unknown[]) => plugin[0] === 'expo-splash-screen');

  expect(ios.infoPlist.CFBundleDisplayName).toBe('Dock Scheduling');
  for (const picture of [config.icon, config.android.adaptiveIcon.foregroundImage, splash.image]) {
    expect(existsSync(join(appFolder, picture)), picture).toBe(true);
  }
});

test('Android asks only for the camera, notifications, vibration and the network', () => {
  const entries: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const names = (removed: boolean) =>
    entries
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']!.split('.').at(-1))
      .sort();

  expect(names(false)).toEqual(['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE']);
  // Libraries declare these in manifests of their own, which a build merges in unless they are removed.
  expect(names(true)).toEqual(
    expect.arrayContaining(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
  );
});

test('Android backs up neither tokens nor the queue', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS explains the camera, the photo picker and the local network in our words, and mentions nothing else', () => {
  const usage = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(usage)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('ticket barcodes'),
    NSLocalNetworkUsageDescription: expect.stringContaining('company’s server'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('to a delivery'),
  });
});

test('no hosted service is configured', () => {
  expect(config.updates?.url).toBeUndefined();
  expect(config.extra?.eas).toBeUndefined();
  expect(config.android.googleServicesFile).toBeUndefined();
});
