import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

/** A development build needs INTERNET to reach Metro. Its own identifier keeps it from being released as the app. */
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const identifier = isDevelopmentBuild ? 'app.fivefold.dev' : 'app.fivefold';

// Expo does not transpile this file's imports, so these repeat constants/theme.ts. A test keeps them equal.
const LIGHT_BACKGROUND = '#F8FAFC';
const DARK_BACKGROUND = '#0F172A';
const PRIMARY = '#4F46E5';

const config: ExpoConfig = {
  name: 'Fivefold',
  slug: 'fivefold',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    // An iPad ignores `orientation` unless the app is full screen, and a rotation would move timed stimuli.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: identifier,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundImage: './assets/images/adaptive-icon-background.png',
      monochromeImage: './assets/images/adaptive-icon.png',
    },
  },
  plugins: [
    // Mods run in reverse order of registration, so this must precede expo-notifications, which adds the entitlement.
    './plugins/withoutPushEntitlement',
    './plugins/withDatabaseBackupExclusion',
    './plugins/withFixedLayout',
    ['./plugins/withMinimalPermissions', { allowsInternet: isDevelopmentBuild }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: PRIMARY }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
