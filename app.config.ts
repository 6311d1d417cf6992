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
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    // Class cues also sound while the screen is locked.
    infoPlist: { UIBackgroundModes: ['audio'] },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0A6CE0',
    },
    // A restored backup would hold upload and health state that belongs to another phone.
    allowBackup: false,
    permissions: [
      'android.permission.health.WRITE_ACTIVE_CALORIES_BURNED',
      'android.permission.health.WRITE_BODY_FAT',
      'android.permission.health.WRITE_DISTANCE',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_HEART_RATE',
      'android.permission.health.WRITE_POWER',
      'android.permission.health.WRITE_WEIGHT',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F4F6F8',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#000000' },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0A6CE0' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['react-native-notify-kit', { android: { foregroundService: { types: ['connectedDevice'] } } }],
    './plugins/withAsyncStorageSize',
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Homestretch uses Bluetooth to connect to your equipment and record your workouts.',
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthUpdateUsageDescription:
          'Homestretch adds your workouts and weigh-ins to Health, so they count toward your activity and trends.',
        NSHealthShareUsageDescription:
          'Homestretch does not read your Health data. It only adds what you record in the app.',
      },
    ],
    'react-native-health-connect',
    './plugins/withHealthRationale',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    apiBaseUrl: process.env.API_BASE_URL,
    googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID,
  },
};

export default config;
