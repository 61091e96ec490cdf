import type {ExpoConfig} from 'expo/config';
import englishPermissions from './assets/permissions/en.json';

const APP_ID = 'app.kushalam';
const INK = '#111111';

const config: ExpoConfig = {
  name: 'Kushalam',
  slug: 'kushalam',
  scheme: 'kushalam',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'light',
  backgroundColor: '#FFFFFF',
  icon: './assets/brand/icon.png',
  locales: {
    en: './assets/permissions/en.json',
    hi: './assets/permissions/hi.json',
    te: './assets/permissions/te.json',
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: {usesNonExemptEncryption: false},
    infoPlist: {
      ...englishPermissions.ios,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: APP_ID,
    // Cached health records stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: INK,
    },
    // The camera, photos, files and dialler open as system screens, which need no permission.
    permissions: [
      'android.permission.INTERNET',
      // The offline state.
      'android.permission.ACCESS_NETWORK_STATE',
      // Coordinates on the emergency card, on request.
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      // Haptic feedback.
      'android.permission.VIBRATE',
    ],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/brand/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: INK,
      },
    ],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', {faceIDPermission: false}],
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
};

export default config;
