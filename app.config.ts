import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.covestly.app';
/** Both stores refuse an upload whose build number is not above the last one's. */
const BUILD_NUMBER = 1;
const BRAND_COLOR = '#2563EB';
const DARK_BRAND_COLOR = '#172554';
const FACE_ID_PERMISSION = 'Covestly uses Face ID to unlock the app when App lock is on.';

const apiUrl = process.env.COVESTLY_API_URL;

const config: ExpoConfig = {
  name: 'Covestly',
  slug: 'covestly',
  scheme: 'covestly',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Only a development build uses HTTP. Android permits it in the debug variant alone.
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !apiUrl?.startsWith('https://'),
      },
      // The share sheet's Save Image action requires it.
      NSPhotoLibraryAddUsageDescription:
        'Covestly adds an image to your photos when you choose Save Image.',
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries declare these for features that the app does not use. Two that look unused must
    // stay: expo-screen-capture crashes at launch on Android 14 without DETECT_SCREEN_CAPTURE, and
    // the camera needs WRITE_EXTERNAL_STORAGE up to Android 9.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    './plugins/withAndroidDataProtection',
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    // The text is English, so a right-to-left device language must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Covestly uses the camera for your profile photo, chat photos, valuations and documents.',
        photosPermission:
          'Covestly uses the photos you choose for your profile, chats, valuations and documents.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BRAND_COLOR },
      },
    ],
  ],
  extra: {
    apiUrl,
    // Without apiUrl, a development build calls this port on the computer that serves its bundle.
    apiPort: Number(process.env.COVESTLY_API_PORT ?? 8080),
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
  },
};

export default config;
