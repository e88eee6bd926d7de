import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json' with { type: 'json' };
import { UNUSED_ANDROID_PERMISSIONS } from './plugins/unusedAndroidPermissions.ts';
import { THEMES } from './src/constants/theme.ts';

const APP_ID = 'app.lanewise';
const { light, dark } = THEMES;

const config: ExpoConfig = {
  name: 'Lanewise',
  slug: 'lanewise',
  scheme: 'lanewise',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  // iPads rotate regardless, and so do Android tablets from Android 16.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    icon: {
      light: './assets/images/icon.png',
      dark: './assets/images/icon-dark.png',
      tinted: './assets/images/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-foreground.png',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 112,
        backgroundColor: light.colors.background,
        dark: { image: './assets/images/splash.png', backgroundColor: dark.colors.background },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification.png',
        color: light.colors.primary,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission:
          'Lanewise listens only while you record in Voice Mode, to turn your words into tasks.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-share-intent',
      {
        iosShareExtensionDisplayName: 'Lanewise',
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
        },
        androidIntentFilters: ['text/*'],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-navigation-bar', { enforceContrast: false }],
    'expo-localization',
    'expo-iap',
    './plugins/withAndroidBackupRules.ts',
    './plugins/withAndroidAccentColor.ts',
  ],
};

export default config;
