import assert from 'node:assert/strict';
import { test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { listAndroidPermissions, readAndroidManifest, readInfoPlist } from './generatedProjects';

void test('iOS can play class cues with the screen locked', () => {
  assert.match(String(readInfoPlist().UIBackgroundModes), /\baudio\b/);
});

void test('Android requests no media playback service', async () => {
  const permissions = await listAndroidPermissions();
  assert.ok(!permissions.includes('android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK'));
});

void test('iOS starts in portrait', () => {
  const { EXDefaultScreenOrientationMask } = readInfoPlist();
  assert.equal(EXDefaultScreenOrientationMask, 'UIInterfaceOrientationMaskPortrait');
});

void test('Android starts in portrait and keeps its activity on rotation', async () => {
  const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(await readAndroidManifest());
  assert.equal($['android:screenOrientation'], 'portrait');
  assert.match(String($['android:configChanges']), /orientation\|screenSize/);
});
