import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listAndroidPermissions, readAndroidManifest } from './generatedProjects';

void test('Android declares a private connectedDevice foreground service', async () => {
  const { manifest } = await readAndroidManifest();
  const service = manifest.application?.[0]?.service?.find(
    ({ $ }) => $['android:name'] === 'app.notifee.core.ForegroundService',
  );
  assert.equal(service?.$['android:foregroundServiceType'], 'connectedDevice');
  assert.equal(service.$['android:exported'], 'false');
});

void test('Android requests the permissions of that service', async () => {
  const permissions = await listAndroidPermissions();
  assert.ok(permissions.includes('android.permission.FOREGROUND_SERVICE'));
  assert.ok(permissions.includes('android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE'));
});
