const { withEntitlementsPlist } = require('expo/config-plugins');

const { version } = require('./package.json');

/** Both stores require a higher number for every upload. */
const BUILD_NUMBER = 2;
const locales = { en: require('./assets/locales/en.json'), th: require('./assets/locales/th.json') };
const englishTexts = locales.en.ios;

// Libraries declare these for features that the app does not use. DETECT_SCREEN_CAPTURE must stay: without it,
// expo-screen-capture throws at launch on Android 14.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_SETTINGS',
  // Remote push, install attribution and launcher badges, from the dependencies of expo-notifications.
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
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

// Keep in step with the privacy notice in src/i18n/messages/privacy.ts.
const COLLECTED_DATA_TYPES = [
  'CustomerSupport',
  'DeviceID',
  'EmailAddress',
  'EmailsOrTextMessages',
  'Name',
  'OtherFinancialInfo',
  'OtherUserContent',
  'PhotosorVideos',
  'PhysicalAddress',
  'UserID',
];

/** expo-notifications always adds the remote push entitlement, which local notifications do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Chaikha',
  slug: 'chaikha',
  version,
  scheme: 'chaikha',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: 'app.chaikha.resident',
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    // `pod install` adds the required-reason APIs that React Native and each library declare.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: 'app.chaikha.resident',
    versionCode: BUILD_NUMBER,
    // The cache holds bills and pickup tokens, which must not be restored to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFFFFF',
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: '#0A2A5E' }],
    ['expo-localization', { supportedLocales: ['th', 'en'], supportsRTL: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: englishTexts.NSCameraUsageDescription,
        photosPermission: englishTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: englishTexts.NSPhotoLibraryUsageDescription,
        savePhotosPermission: englishTexts.NSPhotoLibraryAddUsageDescription,
        granularPermissions: [],
      },
    ],
    ['expo-local-authentication', { faceIDPermission: englishTexts.NSFaceIDUsageDescription }],
    ['expo-secure-store', { faceIDPermission: englishTexts.NSFaceIDUsageDescription }],
    // Mods run in reverse order, so this one must precede the plugin whose entitlement it removes.
    withoutPushEntitlement,
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0065F4' }],
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
