import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { readAndroidManifest, readInfoPlist } from './generatedProjects';

const receiverAppId = process.env.CAST_RECEIVER_APP_ID;
const OPTIONS_PROVIDER_CLASS = 'com.reactnative.googlecast.GoogleCastOptionsProvider';

function readAppDelegate(): string {
  return readFileSync('ios/Homestretch/AppDelegate.swift', 'utf8');
}

void test('iOS may browse the local network for the receiver, and says why', () => {
  const { NSBonjourServices, NSLocalNetworkUsageDescription } = readInfoPlist();
  assert.ok(Array.isArray(NSBonjourServices));
  assert.ok(NSBonjourServices.includes('_googlecast._tcp'));
  assert.ok(NSBonjourServices.includes(`_${receiverAppId}._googlecast._tcp`));
  assert.match(String(NSLocalNetworkUsageDescription), /^Homestretch .*\bTV\b/);
});

void test('iOS launches the configured receiver', () => {
  assert.ok(readAppDelegate().includes(`let receiverAppID = "${receiverAppId}"`));
});

void test('iOS searches when the app asks, not at launch or after a tap on the SDK’s button', () => {
  assert.match(readAppDelegate(), /disableDiscoveryAutostart = true/);
  assert.match(readAppDelegate(), /startDiscoveryAfterFirstTapOnCastButton = false/);
});

void test('iOS keeps the Cast session while the phone is locked', () => {
  assert.match(readAppDelegate(), /suspendSessionsWhenBackgrounded = false/);
});

void test('Android launches the configured receiver', async () => {
  const manifest = await readAndroidManifest();
  const getMetaData = (name: string): string | null =>
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, name);
  assert.equal(getMetaData('com.reactnative.googlecast.RECEIVER_APPLICATION_ID'), receiverAppId);
  assert.equal(
    getMetaData('com.google.android.gms.cast.framework.OPTIONS_PROVIDER_CLASS_NAME'),
    OPTIONS_PROVIDER_CLASS,
  );
});

void test('Android pins the Cast framework', () => {
  const buildScript = readFileSync('android/build.gradle', 'utf8');
  assert.match(buildScript, /castFrameworkVersion = "\d+\.\d+\.\d+"/);
});

void test('Android keeps the options provider, which only the manifest names', () => {
  const rules = readFileSync('android/app/proguard-rules.pro', 'utf8');
  assert.ok(rules.includes(`-keep class ${OPTIONS_PROVIDER_CLASS}`));
});
