import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = 'app.semestead';
const BRAND_COLOR = '#0A6352';

/** The explanations in iOS's permission dialogs, for each language of `src/locales`. */
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Take photos for your places, your profile and your chats.',
    NSPhotoLibraryUsageDescription: 'Choose photos for your places, your profile and your chats.',
    NSLocationWhenInUseUsageDescription:
      'See where you are on the map, next to the places on offer.',
  },
  de: {
    NSCameraUsageDescription: 'Nimm Fotos für deine Inserate, dein Profil und deine Chats auf.',
    NSPhotoLibraryUsageDescription: 'Wähle Fotos für deine Inserate, dein Profil und deine Chats.',
    NSLocationWhenInUseUsageDescription:
      'Sieh auf der Karte, wo du bist und welche Unterkünfte in der Nähe liegen.',
  },
  fr: {
    NSCameraUsageDescription: 'Prends des photos pour tes annonces, ton profil et tes discussions.',
    NSPhotoLibraryUsageDescription:
      'Choisis des photos pour tes annonces, ton profil et tes discussions.',
    NSLocationWhenInUseUsageDescription:
      'Vois ta position sur la carte, à côté des logements proposés.',
  },
  es: {
    NSCameraUsageDescription: 'Haz fotos para tus anuncios, tu perfil y tus chats.',
    NSPhotoLibraryUsageDescription: 'Elige fotos para tus anuncios, tu perfil y tus chats.',
    NSLocationWhenInUseUsageDescription:
      'Mira dónde estás en el mapa, junto a los alojamientos disponibles.',
  },
  tr: {
    NSCameraUsageDescription: 'İlanların, profilin ve sohbetlerin için fotoğraf çek.',
    NSPhotoLibraryUsageDescription: 'İlanların, profilin ve sohbetlerin için fotoğraf seç.',
    NSLocationWhenInUseUsageDescription: 'Haritada kiralık evlerle birlikte kendi konumunu gör.',
  },
};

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
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([language, ios]) => [language, { ios }]),
  ),
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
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
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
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
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
  ],
  experiments: { reactCompiler: true },
};

export default config;
