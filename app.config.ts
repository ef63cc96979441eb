import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.thaw.mobile';

/** Copied from src/theme/palette.ts, because Expo does not transpile this file's imports. */
const PAGE_COLOR = { light: '#f6f7fb', dark: '#141419' };
const BRAND_COLOR = { light: '#14207a', dark: '#9db2ff' };

const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.POST_NOTIFICATIONS',
  // Schedules the reminder again after a restart.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

const BLOCKED_ANDROID_PERMISSIONS = [
  // Expo's template and expo-file-system.
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // React Native's debug library.
  'android.permission.ACCESS_LOCAL_NETWORK',
  // Firebase Messaging, which expo-notifications links and the app never initialises.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // Play Install Referrer, which expo-notifications links through expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, which expo-notifications links for launcher badges.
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
];

/** The union of the libraries' privacy manifests, which Apple can miss in static libraries. */
const REASONS_BY_ACCESSED_API = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Thaw',
  slug: 'thaw',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR.light,
  icon: './assets/images/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_ACCESSED_API).map(([api, reasons]) => ({
        NSPrivacyAccessedAPIType: api,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    permissions: ALLOWED_ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
      backgroundColor: BRAND_COLOR.light,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 180,
        backgroundColor: PAGE_COLOR.light,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: PAGE_COLOR.dark },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification.png',
        color: BRAND_COLOR.light,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission:
          'Thaw listens only while you practise a spoken reply. Your voice is turned into text on this device, and the audio is never saved or sent anywhere.',
        // Never requested, but App Store review requires the text when Speech is linked.
        speechRecognitionPermission:
          'Thaw turns your spoken practice replies into text on this device only.',
      },
    ],
    [
      'expo-build-properties',
      // Minification can strip the enums that expo-haptics converts its arguments to.
      { android: { extraProguardRules: '-keep class expo.modules.haptics.** { *; }' } },
    ],
    './plugins/withAndroidDebugNetwork.ts',
    './plugins/withAndroidBackupExclusion.ts',
    './plugins/withIosBackupExclusion.ts',
    './plugins/withAndroidLeftToRightLayout.ts',
    ['./plugins/withAndroidAccentColor.ts', BRAND_COLOR],
  ],
};

export default config;
