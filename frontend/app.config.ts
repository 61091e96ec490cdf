import type {ExpoConfig} from 'expo/config';
import {
  AndroidConfig,
  withEntitlementsPlist,
  withGradleProperties,
} from 'expo/config-plugins';
import englishPermissions from './assets/permissions/en.json';
import fontFiles from './theme/fontFiles.json';

const APP_ID = 'app.kushalam';
const INK = '#111111';

if (process.env.EXPO_PUBLIC_API_URL?.startsWith('https://') === false) {
  throw new Error('EXPO_PUBLIC_API_URL must start with https://');
}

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
      // A call's sound goes on while another app is in front.
      UIBackgroundModes: ['audio'],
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
    // Photos, files and the dialler open as system screens, which need no permission.
    permissions: [
      // The server and calls.
      'android.permission.INTERNET',
      // The offline state.
      'android.permission.ACCESS_NETWORK_STATE',
      // Coordinates on the emergency card, on request.
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      // Haptic feedback.
      'android.permission.VIBRATE',
      // Video consultations, and photographing a record.
      'android.permission.CAMERA',
      // Speaking in a consultation.
      'android.permission.RECORD_AUDIO',
      // A call's sound on the speaker.
      'android.permission.MODIFY_AUDIO_SETTINGS',
      // The processor stays awake during a call.
      'android.permission.WAKE_LOCK',
      // Dose reminders.
      'android.permission.POST_NOTIFICATIONS',
      // Reminders are scheduled again after a reboot.
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // A reminder rings at the dose's minute.
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.BLUETOOTH',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // From the dependencies of expo-notifications: push, install tracking and launcher badges.
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      'android.permission.READ_APP_BADGE',
      'com.anddoes.launcher.permission.UPDATE_COUNT',
      'com.htc.launcher.permission.READ_SETTINGS',
      'com.htc.launcher.permission.UPDATE_SHORTCUT',
      'com.huawei.android.launcher.permission.CHANGE_BADGE',
      'com.huawei.android.launcher.permission.READ_SETTINGS',
      'com.huawei.android.launcher.permission.WRITE_SETTINGS',
      'com.majeur.launcher.permission.UPDATE_BADGE',
      'com.oppo.launcher.permission.READ_SETTINGS',
      'com.oppo.launcher.permission.WRITE_SETTINGS',
      'com.sec.android.provider.badge.permission.READ',
      'com.sec.android.provider.badge.permission.WRITE',
      'com.sonyericsson.home.permission.BROADCAST_BADGE',
      'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
      'com.vivo.notification.permission.BADGE_ICON',
      'me.everything.badger.permission.BADGE_COUNT_READ',
      'me.everything.badger.permission.BADGE_COUNT_WRITE',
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
    // Embedded fonts need no loading, so the first frame does not wait for them.
    [
      'expo-font',
      {
        ios: {fonts: Object.values(fontFiles).map(({path}) => path)},
        android: {
          fonts: Object.entries(fontFiles).map(([fontFamily, definition]) => ({
            fontFamily,
            fontDefinitions: [definition],
          })),
        },
      },
    ],
    // The app's languages run left to right, also on a phone that is set to Urdu or Arabic.
    ['expo-localization', {supportsRTL: false}],
    // Android draws only an icon's outline in the status bar, so the opaque app icon would be blank.
    [
      'expo-notifications',
      {icon: './assets/brand/notification-icon.png', color: INK},
    ],
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    '@config-plugins/react-native-webrtc',
  ],
};

// At Android's default of 6 MB, the offline cache would leave no room for a dose log or a session.
const configWithStorageLimit = withGradleProperties(config, properties => {
  properties.modResults =
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      properties.modResults,
      'AsyncStorage_db_size_in_MB',
      '200',
    );
  return properties;
});

// expo-notifications adds the push entitlement, which local reminders do not need.
export default withEntitlementsPlist(configWithStorageLimit, entitlements => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
