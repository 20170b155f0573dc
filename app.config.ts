import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

const APP_ID = process.env.APP_ID || 'com.dropslip.app';
const ANDROID_MAPS_API_KEY = process.env.ANDROID_MAPS_API_KEY || undefined;
const BRAND_COLOR = '#007A70';
const LANGUAGES = ['en', 'fr', 'ar'];

const config: ExpoConfig = {
  name: 'Dropslip',
  slug: 'dropslip',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { fr: './assets/locales/fr.json', ar: './assets/locales/ar.json' },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup restored on another phone would send this phone's outbox a second time.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    // expo-task-manager schedules persisted jobs to deliver locations, and crashes without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Expo's template and libraries declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: 'Dropslip uses the camera to scan package codes and to photograph proof of delivery.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Dropslip records where you arrive, and shares your position with your company while a task is in progress.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
  ],
  extra: { hasAndroidMapsKey: ANDROID_MAPS_API_KEY !== undefined },
};

// expo-task-manager also declares background fetch, which the app does not use.
export default withInfoPlist(config, (plistConfig) => {
  plistConfig.modResults.UIBackgroundModes = ['location'];
  return plistConfig;
});
