const APPLICATION_ID = 'app.practicemanager.notebook';
const FACE_ID_PERMISSION = 'Face ID unlocks your notes.';
const LIGHT_BACKGROUND = '#F4F6F5';
const DARK_BACKGROUND = '#0D1312';

/** `assetDirectory` is relative to the project root, which is `dev/` for the development entry. */
function createAppConfig(assetDirectory) {
  return {
    name: 'Practice Manager',
    slug: 'psychologist-practice-manager',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    updates: { enabled: false },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: false,
      // Lets dates and the native pickers follow the phone's language although the app's text is English.
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: '#0E6B5C',
      },
      blockedPermissions: [
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'READ_MEDIA_IMAGES',
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      ['expo-sqlite', { useSQLCipher: true }],
      // Also writes the Android rules that keep the database out of cloud backup and device transfer.
      ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
      [
        'expo-calendar',
        {
          calendarPermission:
            'Your scheduled sessions are added to the calendar that you choose. Events hold no notes.',
          remindersPermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-light.png`,
          imageWidth: 88,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: `${assetDirectory}/splash-dark.png`, backgroundColor: DARK_BACKGROUND },
        },
      ],
      'expo-localization',
      '@react-native-community/datetimepicker',
    ],
  };
}

module.exports = { default: createAppConfig('./assets'), createAppConfig };
