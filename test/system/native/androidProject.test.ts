import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { prebuildAndroid } from './prebuild';

const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;

describe('the Android manifest', () => {
  let androidManifest: AndroidConfig.Manifest.AndroidManifest;

  before(async () => {
    androidManifest = await prebuildAndroid();
  });

  function listPermissions({ isRemoved }: { isRemoved: boolean }): string[] {
    return (androidManifest.manifest['uses-permission'] ?? [])
      .filter((permission) => (permission.$['tools:node'] === 'remove') === isRemoved)
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('requests only permissions that need no prompt', () => {
    assert.deepEqual(listPermissions({ isRemoved: false }), ['INTERNET', 'VIBRATE']);
  });

  test('removes the unused permissions that libraries add', () => {
    assert.deepEqual(listPermissions({ isRemoved: true }), [
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test("allows the bridge's cleartext WebSocket", () => {
    const application = getMainApplicationOrThrow(androidManifest);

    assert.equal(application.$['android:usesCleartextTraffic'], 'true');
  });

  test("keeps the app's data out of Google's automatic backup", () => {
    assert.equal(getMainApplicationOrThrow(androidManifest).$['android:allowBackup'], 'false');
  });

  test('declares the USB MIDI features as optional', () => {
    assert.deepEqual(structuredClone(androidManifest.manifest['uses-feature']), [
      { $: { 'android:name': 'android.software.midi', 'android:required': 'false' } },
      { $: { 'android:name': 'android.hardware.usb.host', 'android:required': 'false' } },
    ]);
  });

  for (const configChange of ['keyboard', 'navigation', 'orientation']) {
    test(`keeps the activity when ${configChange} changes`, () => {
      const activity = getMainActivityOrThrow(androidManifest);

      assert.ok(activity.$['android:configChanges']?.split('|').includes(configChange));
    });
  }

  test('allows every orientation', () => {
    const activity = getMainActivityOrThrow(androidManifest);

    assert.equal(activity.$['android:screenOrientation'], 'unspecified');
  });

  test('offers to open JSON files', () => {
    const intentFilters = getMainActivityOrThrow(androidManifest)['intent-filter'] ?? [];
    const fileFilter = intentFilters.find(({ data }) => data?.[0]?.$['android:mimeType']);

    assert.deepEqual(structuredClone(fileFilter?.data), [
      { $: { 'android:scheme': 'content', 'android:mimeType': 'application/json' } },
    ]);
  });
});
