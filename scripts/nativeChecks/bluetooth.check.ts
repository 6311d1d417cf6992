import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listAndroidPermissions, readAndroidManifest, readInfoPlist } from './generatedProjects';

void test('iOS explains its use of Bluetooth', () => {
  assert.match(String(readInfoPlist().NSBluetoothAlwaysUsageDescription), /equipment/);
});

void test('iOS keeps Bluetooth links open in the background', () => {
  assert.match(String(readInfoPlist().UIBackgroundModes), /bluetooth-central/);
});

void test('Android may connect to Bluetooth devices', async () => {
  assert.ok((await listAndroidPermissions()).includes('android.permission.BLUETOOTH_CONNECT'));
});

void test('Android scans without deriving a location', async () => {
  const { manifest } = await readAndroidManifest();
  const attributes: Record<string, string> | undefined = manifest['uses-permission']?.find(
    (permission) => permission.$['android:name'] === 'android.permission.BLUETOOTH_SCAN',
  )?.$;
  assert.equal(attributes?.['android:usesPermissionFlags'], 'neverForLocation');
});
