import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { IOSConfig } from 'expo/config-plugins';

import { readInfoPlist, readPlist } from './generatedProjects';

const LIBRARY_NAME = 'react-native-watch-connectivity';

function readBuildSetting(targetName: string, name: string): string {
  const project = IOSConfig.XcodeUtils.getPbxproj('.');
  const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
    targetName,
    buildConfiguration: 'Release',
  })!;
  return IOSConfig.XcodeUtils.unquote(String(buildSettings[name]));
}

function readWatchSetting(name: string): string {
  return readBuildSetting('HomestretchWatch', name);
}

function listAutolinkedLibraries(platform: 'ios' | 'android'): string[] {
  const args = [
    'expo-modules-autolinking',
    'react-native-config',
    '--json',
    '--platform',
    platform,
  ];
  return Object.keys(JSON.parse(execFileSync('npx', args, { encoding: 'utf8' })).dependencies);
}

void test('the watch target is a watchOS companion of the iOS app', () => {
  const applicationId = readBuildSetting('Homestretch', 'PRODUCT_BUNDLE_IDENTIFIER');
  assert.equal(readWatchSetting('SDKROOT'), 'watchos');
  assert.equal(readWatchSetting('PRODUCT_BUNDLE_IDENTIFIER'), `${applicationId}.watchkitapp`);
  assert.equal(readWatchSetting('INFOPLIST_KEY_WKCompanionAppBundleIdentifier'), applicationId);
});

void test('the iOS app embeds the watch app', () => {
  const project = readFileSync('ios/Homestretch.xcodeproj/project.pbxproj', 'utf8');
  assert.match(project, /HomestretchWatch\.app in Embed Watch Content/);
});

void test('the watch app may run a HealthKit workout session in the background', () => {
  const entitlements = readPlist(`ios/${readWatchSetting('CODE_SIGN_ENTITLEMENTS')}`);
  const infoPlist = readPlist(`ios/${readWatchSetting('INFOPLIST_FILE')}`);
  assert.equal(entitlements['com.apple.developer.healthkit'], true);
  assert.deepEqual(infoPlist.WKBackgroundModes, ['workout-processing']);
  assert.match(String(infoPlist.NSHealthShareUsageDescription), /heart rate/);
  assert.match(String(infoPlist.NSHealthUpdateUsageDescription), /heart rate/);
});

void test('the iOS app’s Health purpose string says that the watch app reads heart rate', () => {
  assert.match(String(readInfoPlist().NSHealthShareUsageDescription), /watch app .*heart rate/);
});

void test('the watch app has an icon', () => {
  const iconName = readWatchSetting('ASSETCATALOG_COMPILER_APPICON_NAME');
  assert.ok(existsSync(`targets/watch/Assets.xcassets/${iconName}.appiconset/Contents.json`));
});

void test('the watch library is autolinked on iOS', () => {
  assert.ok(listAutolinkedLibraries('ios').includes(LIBRARY_NAME));
});

void test('the watch library is not autolinked on Android, where it does not compile', () => {
  const libraries = listAutolinkedLibraries('android');
  assert.ok(libraries.includes('react-native-ble-plx'));
  assert.ok(!libraries.includes(LIBRARY_NAME));
});
