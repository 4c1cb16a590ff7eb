import type { ExpoConfig } from 'expo/config';

const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_APP_URL',
];
const APPLICATION_ID = 'app.calebasse.mobile';
const MICROPHONE_TEXTS = {
  fr: 'Calebasse utilise le micro pour écrire ce que vous demandez à Tantie ou à la recherche.',
  en: 'Calebasse uses the microphone to write down what you ask Tantie or search for.',
};

export default (): ExpoConfig => {
  const missingSettings = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
  if (missingSettings.length > 0) {
    throw new Error(`Missing settings: ${missingSettings.join(', ')}. See .env.example.`);
  }
  const appHost = new URL(process.env.EXPO_PUBLIC_APP_URL ?? '').hostname;

  return {
    name: 'Calebasse',
    slug: 'calebasse',
    version: '2.0.0',
    scheme: 'calebasse',
    icon: './assets/images/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '2',
      supportsTablet: true,
      associatedDomains: [`applinks:${appHost}`],
      config: { usesNonExemptEncryption: false },
      appStoreUrl: process.env.APP_STORE_URL || 'https://apps.apple.com',
      // Lets a cooking timer ring through a Focus.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 2,
      playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
      // A backup would copy the session and the household's diet off the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        backgroundColor: '#A8401C',
      },
      // For cooking timers, which Android may otherwise delay by several minutes.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.VIBRATE'],
      // Expo's template asks for these. The share sheet and the file picker need none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host: appHost }],
        },
      ],
    },
    locales: {
      fr: { ios: { NSMicrophoneUsageDescription: MICROPHONE_TEXTS.fr } },
      en: { ios: { NSMicrophoneUsageDescription: MICROPHONE_TEXTS.en } },
    },
    web: { output: 'single', favicon: './assets/images/favicon.png' },
    plugins: [
      ['expo-router', { sitemap: false }],
      // Built with Xcode 27, an app with no scene manifest stops at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-icon.png',
          imageWidth: 120,
          backgroundColor: '#FAF4EA',
          dark: { backgroundColor: '#1C1410' },
        },
      ],
      [
        'expo-audio',
        { microphonePermission: MICROPHONE_TEXTS.fr, enableBackgroundPlayback: false },
      ],
      ['expo-notifications', { color: '#A8401C', icon: './assets/images/notification-icon.png' }],
      ['expo-localization', { supportedLocales: ['fr', 'en'] }],
    ],
    experiments: { typedRoutes: true },
  };
};
