import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.routeoptimizer';

// A phone tells the app whether a link opens only for the schemes declared here.
const IOS_NAVIGATION = [
  'maps',
  'comgooglemaps',
  'waze',
  'com.sygic.aura',
  'osmandmaps',
];
const ANDROID_NAVIGATION = [
  'geo',
  'google.navigation',
  'waze',
  'com.sygic.aura',
  'https',
];

const CAMERA_REASON =
  'The camera reads barcodes, and takes delivery photos, which stay on this phone, and photos of address lists, which your server reads.';

export default {
  name: 'Route Optimizer',
  slug: 'route-optimizer',
  scheme: 'routeoptimizer',
  version: '0.3.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      LSApplicationQueriesSchemes: IOS_NAVIGATION,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        'Addresses, drive times and maps come from your own server, which may be on this network.',
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/android-foreground.png',
      monochromeImage: './assets/android-foreground.png',
      backgroundImage: './assets/android-background.png',
    },
    // Expo's template and libraries ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  web: { output: 'single', favicon: './assets/badge.png' },
  experiments: { reactCompiler: true },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/badge.png',
        imageWidth: 128,
        dark: { image: './assets/badge.png', backgroundColor: '#1A1A1C' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        photosPermission:
          'The photo that you choose is sent to your server, which reads the addresses in it and keeps nothing.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position is shown on the map of a drive, saved with each proof of delivery, and sent to your server when you plan a route from where you are.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Contacts are listed so that you can add them as stops. Only the addresses that you choose are sent to your server.',
      },
    ],
    [
      'expo-build-properties',
      {
        // Built with the iOS 27 SDK, an app without scenes stops at launch.
        ios: { enableSceneSupport: true },
        android: {
          // Android cannot allow this for ranges of addresses, so shared/api/plainHttp.ts keeps it to local ones.
          usesCleartextTraffic: true,
          manifestQueries: {
            intent: ANDROID_NAVIGATION.map((scheme) => ({
              action: 'VIEW',
              data: { scheme },
            })),
          },
        },
      },
    ],
    './plugins/withOwnReleaseKey',
    './plugins/withoutCloudBackup',
    './plugins/withStorageOnOldAndroidOnly',
  ],
} satisfies ExpoConfig;
