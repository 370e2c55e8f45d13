const { version } = require('./package.json');

const NAVY = '#0A2A5E';
const locales = { en: require('./assets/locales/en.json'), th: require('./assets/locales/th.json') };
const englishTexts = locales.en.ios;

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
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.chaikha.resident',
    // The cache holds bills and pickup tokens, which must not be restored to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFFFFF',
    },
    // Added by libraries for features that the app does not use. DETECT_SCREEN_CAPTURE must stay: without it,
    // expo-screen-capture throws at launch on Android 14.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY }],
    ['expo-localization', { supportedLocales: ['th', 'en'] }],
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
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0065F4' }],
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
