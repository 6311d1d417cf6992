import { readFileSync } from 'node:fs';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

export function readPlist(path: string): Record<string, unknown> {
  return plist.parse(readFileSync(path, 'utf8'));
}

export function readInfoPlist(): Record<string, unknown> {
  return readPlist('ios/Homestretch/Info.plist');
}

export function readEntitlements(): Record<string, unknown> {
  return readPlist('ios/Homestretch/Homestretch.entitlements');
}

export function readAndroidManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    'android/app/src/main/AndroidManifest.xml',
  );
}

/** Returns the names of the permissions that the manifest requests and does not block. */
export async function listAndroidPermissions(): Promise<string[]> {
  const { manifest } = await readAndroidManifest();
  return (manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
}

export function readGradleProperty(name: string): string | undefined {
  const text = readFileSync('android/gradle.properties', 'utf8');
  const properties = AndroidConfig.Properties.parsePropertiesFile(text);
  return properties.flatMap((item) =>
    item.type === 'property' && item.key === name ? item.value : [],
  )[0];
}
