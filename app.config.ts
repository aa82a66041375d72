import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.covestly.app';
const BRAND_COLOR = '#2563EB';
const DARK_BRAND_COLOR = '#172554';
const FACE_ID_PERMISSION = 'Covestly uses Face ID to unlock the app when App lock is on.';

const config: ExpoConfig = {
  name: 'Covestly',
  slug: 'covestly',
  scheme: 'covestly',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    'expo-localization',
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
    apiUrl: process.env.COVESTLY_API_URL,
    // Without apiUrl, a development build calls this port on the computer that serves its bundle.
    apiPort: Number(process.env.COVESTLY_API_PORT ?? 8080),
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
  },
};

export default config;
