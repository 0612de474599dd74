import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = 'app.semestead';
const BRAND_COLOR = '#0A6352';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (!/^https:\/\/[^/]+\/?$/.test(apiUrl)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https origin such as https://api.example.org, got "${apiUrl}"`,
  );
}

const config: ExpoConfig = {
  name: 'Semestead',
  slug: 'semestead',
  version: '1.0.0',
  scheme: 'semestead',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    // Without this file of the operator's Firebase project, Android gives no push token.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // A backup would copy cached chats and unsent documents off the phone.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays, because the camera needs it before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0B1513' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos for your places, your profile and your chats.',
        photosPermission: 'Choose photos for your places, your profile and your chats.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'See where you are on the map, next to the places on offer.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'default' },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    'expo-localization',
  ],
  experiments: { reactCompiler: true },
};

export default config;
