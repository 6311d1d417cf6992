import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import {
  listAndroidPermissions,
  readAndroidManifest,
  readEntitlements,
  readGradleProperty,
  readInfoPlist,
} from './generatedProjects';

const RATIONALE_ACTIONS = [
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
];

void test('iOS has the HealthKit entitlement without background delivery', () => {
  const entitlements = readEntitlements();
  assert.equal(entitlements['com.apple.developer.healthkit'], true);
  assert.equal(entitlements['com.apple.developer.healthkit.background-delivery'], undefined);
});

void test('iOS explains its use of Health in the app’s own words', () => {
  const infoPlist = readInfoPlist();
  assert.match(String(infoPlist.NSHealthUpdateUsageDescription), /workouts and weigh-ins/);
  assert.match(String(infoPlist.NSHealthShareUsageDescription), /does not read/);
});

void test('Android requests exactly the Health Connect write permissions', async () => {
  const prefix = 'android.permission.health.';
  const permissions = (await listAndroidPermissions()).filter((name) => name.startsWith(prefix));
  assert.deepEqual(permissions.map((name) => name.slice(prefix.length)).sort(), [
    'WRITE_ACTIVE_CALORIES_BURNED',
    'WRITE_BODY_FAT',
    'WRITE_DISTANCE',
    'WRITE_EXERCISE',
    'WRITE_HEART_RATE',
    'WRITE_POWER',
    'WRITE_WEIGHT',
  ]);
});

void test('Android meets the minimum SDK of Health Connect', () => {
  assert.ok(Number(readGradleProperty('android.minSdkVersion')) >= 26);
});

void test('Android declares both rationale intents', async () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAndroidManifest());
  const actions = [...(application.activity ?? []), ...(application['activity-alias'] ?? [])]
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .flatMap((filter) => filter.action ?? [])
    .map((action) => action.$['android:name']);
  for (const action of RATIONALE_ACTIONS) assert.ok(actions.includes(action), action);
});

void test('the generated MainActivity redirects both to the privacy screen, cold and warm', () => {
  const activity = readFileSync(
    'android/app/src/main/java/app/homestretch/MainActivity.kt',
    'utf8',
  );
  for (const text of [...RATIONALE_ACTIONS, 'homestretch://privacy']) {
    assert.ok(activity.includes(`"${text}"`), text);
  }
  assert.match(
    activity,
    /fun onCreate\([^}]*redirectHealthRationale\(intent\)[^}]*super\.onCreate/,
  );
  assert.match(activity, /redirectHealthRationale\(intent\)\s*super\.onNewIntent/);
  assert.equal(activity.match(/fun onNewIntent/g)?.length, 1);
});
