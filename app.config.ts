import type { ExpoConfig } from 'expo/config';

const ID = 'app.yallayam';
const BUILD = Number(process.env.BUILD_NUMBER ?? 1);
const SAND = '#F4EEE3';
const NAVY = '#0A1936';

const TEXTS = {
  he: {
    name: 'יאללה ים',
    location: 'המיקום שלך משמש למיון חופים ועסקים לפי מרחק, ולאימות שדיווח נשלח מהחוף.',
    camera: 'המצלמה משמשת לצילום הים בדיווחים, ולצילום ציוד במודעות.',
    photos: 'התמונות שבחרת מצורפות לדיווחים, למודעות ולפרופיל שלך.',
  },
  en: {
    name: 'Yalla Yam',
    location:
      'Your location sorts beaches and businesses by distance, and shows that a report came from the beach.',
    camera: 'The camera takes photos of the sea for reports, and of gear for listings.',
    photos: 'The photos you choose are added to your reports, listings and profile.',
  },
};

const localised = ({ name, location, camera, photos }: typeof TEXTS.en): object => ({
  ios: {
    CFBundleDisplayName: name,
    NSLocationWhenInUseUsageDescription: location,
    NSCameraUsageDescription: camera,
    NSPhotoLibraryUsageDescription: photos,
  },
  android: { app_name: name },
});

const { name, location, camera, photos } = TEXTS.en;

const config: ExpoConfig = {
  name,
  slug: 'yalla-yam',
  version: '0.1.0',
  scheme: 'yallayam',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { he: localised(TEXTS.he), en: localised(TEXTS.en) },
  ios: {
    bundleIdentifier: ID,
    buildNumber: String(BUILD),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: ID,
    versionCode: BUILD,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/mono-icon.png',
      backgroundColor: NAVY,
    },
    googleServicesFile: process.env.ANDROID_PUSH_CONFIG,
    // Expo's template and modules ask for these. The app needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    ['expo-localization', { supportsRTL: true, supportedLocales: ['he', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: SAND,
        dark: { backgroundColor: NAVY },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: photos, cameraPermission: camera, microphonePermission: false },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: '#1C93C4', defaultChannel: 'default' },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY }],
  ],
};

export default config;
