import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  listAndroidPermissions,
  readGradleProperty,
  readInfoPlist,
  readPlist,
} from './generatedProjects';

void test('Android storage is not capped at 6 MB', () => {
  assert.equal(readGradleProperty('AsyncStorage_db_size_in_MB'), '512');
});

void test('Android requests no storage, overlay or microphone permission', async () => {
  const permissions = await listAndroidPermissions();
  assert.deepEqual(
    permissions.filter((name) => /EXTERNAL_STORAGE|ALERT_WINDOW|RECORD_AUDIO/.test(name)),
    [],
  );
});

void test('iOS declares no Face ID or microphone use', () => {
  assert.deepEqual(
    Object.keys(readInfoPlist()).filter((key) => /FaceID|Microphone/.test(key)),
    [],
  );
});

void test('the iOS privacy manifest declares health and fitness data', () => {
  const manifest = readPlist('ios/Homestretch/PrivacyInfo.xcprivacy');
  const entries = manifest.NSPrivacyCollectedDataTypes as { NSPrivacyCollectedDataType: string }[];
  const dataTypes = entries.map((entry) => entry.NSPrivacyCollectedDataType);
  assert.ok(dataTypes.includes('NSPrivacyCollectedDataTypeHealth'));
  assert.ok(dataTypes.includes('NSPrivacyCollectedDataTypeFitness'));
});
