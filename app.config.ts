import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.tane.study';
const PRIMARY_COLOR = '#5F45D8';
const BACKGROUND_COLORS = { playful: '#E9EAFB', neon: '#090A1A' };

const config: ExpoConfig = {
  name: 'Tane',
  slug: 'tane',
  scheme: 'tane',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: PRIMARY_COLOR,
  backgroundColor: BACKGROUND_COLORS.playful,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The server restores an account, and a cloud backup would copy a student's data to a third party.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      backgroundImage: './assets/images/adaptive-background.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
    },
    // Expo's template and libraries declare these for features that Tane does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['tr', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 180,
        backgroundColor: BACKGROUND_COLORS.playful,
        dark: { image: './assets/images/splash.png', backgroundColor: BACKGROUND_COLORS.neon },
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification.png', color: PRIMARY_COLOR, defaultChannel: 'coaching' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    './plugins/with-exact-alarms.ts',
    './plugins/with-storage-size.ts',
    './plugins/with-widgets.ts',
  ],
};

export default config;
