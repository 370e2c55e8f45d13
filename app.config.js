const { version } = require('./package.json');

const NAVY = '#0A2A5E';
const englishTexts = require('./assets/locales/en.json').ios;

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Chaikha',
  slug: 'chaikha',
  version,
  scheme: 'chaikha',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${__dirname}/assets/icon.png`,
  locales: { en: `${__dirname}/assets/locales/en.json`, th: `${__dirname}/assets/locales/th.json` },
  ios: {
    bundleIdentifier: 'app.chaikha.resident',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'app.chaikha.resident',
    // The cache holds bills and pickup tokens, which must not be restored to another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${__dirname}/assets/adaptive-icon.png`,
      monochromeImage: `${__dirname}/assets/monochrome-icon.png`,
      backgroundColor: '#FFFFFF',
    },
    // Added by libraries for features that the app does not use.
    blockedPermissions: [
      'DETECT_SCREEN_CAPTURE',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: `${__dirname}/assets/splash-icon.png`, imageWidth: 160, backgroundColor: NAVY }],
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
    ['expo-notifications', { icon: `${__dirname}/assets/notification-icon.png`, color: '#0065F4' }],
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
