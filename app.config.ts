import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.homestretch';

const config: ExpoConfig = {
  name: 'Homestretch',
  slug: 'homestretch',
  scheme: 'homestretch',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would hold upload and health state that belongs to another phone.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    './plugins/withAsyncStorageSize',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiBaseUrl: process.env.API_BASE_URL },
};

export default config;
