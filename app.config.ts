import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.homestretch';
/** Without it, TVs run Google's default receiver, which only plays video. */
const castReceiverAppId = process.env.CAST_RECEIVER_APP_ID?.trim().toUpperCase() || undefined;
/** What the server stores about a member, as suffixes of Apple's `NSPrivacyCollectedDataType`. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'DeviceID',
  'Health',
  'Fitness',
  'OtherDataTypes',
];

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
    appleTeamId: process.env.APPLE_TEAM_ID,
    usesAppleSignIn: true,
    infoPlist: {
      // Class cues also sound while the screen is locked.
      UIBackgroundModes: ['audio'],
      NSLocalNetworkUsageDescription:
        'Homestretch looks for your TV on your Wi-Fi, so you can follow your workout on it.',
    },
    // Without this, `pod install` writes a manifest which declares that no data is collected.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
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
    ['expo-router', { sitemap: false }],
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
    [
      'expo-build-properties',
      {
        android: {
          minSdkVersion: 26,
          extraProguardRules:
            '-keep class com.reactnative.googlecast.GoogleCastOptionsProvider { *; }',
        },
      },
    ],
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
          'The Homestretch phone app does not read your Health data. The watch app reads your heart rate during a workout.',
      },
    ],
    [
      'react-native-google-cast',
      {
        receiverAppId: castReceiverAppId,
        androidPlayServicesCastFrameworkVersion: '22.2.0',
        // Declares the activity that the library's Android options refer to.
        expandedController: true,
        // The search, and so the local-network prompt, starts when the app's Cast sheet opens.
        iosDisableDiscoveryAutostart: true,
        iosStartDiscoveryAfterFirstTapOnCastButton: false,
        iosSuspendSessionsWhenBackgrounded: false,
      },
    ],
    'react-native-health-connect',
    './plugins/withHealthRationale',
    '@bacons/apple-targets',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    apiBaseUrl: process.env.API_BASE_URL,
    castReceiverAppId,
    googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID,
  },
};

export default config;
