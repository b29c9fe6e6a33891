/** The app's native configuration. A build is private unless it is marked as a development one. */

import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

const APP_ID = 'app.morningroutinetimer';
const DAWN = '#E4DEFF';
// The splash cannot know the app's theme, and only a dark one is safe in a dark room.
const NIGHT = '#0D1024';
const DATABASE_SIZE_KEY = 'AsyncStorage_db_size_in_MB';

// A development build needs the network to reach Metro.
const isDevelopment = process.env.APP_VARIANT === 'development';

const BLOCKED_PERMISSIONS = [
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  ...(isDevelopment ? [] : ['INTERNET']),
];

/** Android's default of 6 MB would fill within three years of long notes. */
const withLargerDatabase: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => !('key' in item) || item.key !== DATABASE_SIZE_KEY),
      { type: 'property', key: DATABASE_SIZE_KEY, value: '64' },
    ];
    return gradle;
  });

/** From Android 15 a TextView draws wider than React Native measures, and drops a last word. */
const withMeasuredTextWidth: ConfigPlugin = (config) =>
  withAndroidStyles(config, (styles) => {
    const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
    const text = { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' };
    for (const item of [
      { parent: text, name: 'android:useBoundsForWidth', value: 'false', targetApi: '35' },
      { parent: getAppThemeGroup(), name: 'android:textViewStyle', value: `@style/${text.name}` },
    ]) {
      styles.modResults = assignStylesValue(styles.modResults, { ...item, add: true });
    }
    return styles;
  });

/** The app is English. Under a right-to-left language its views would mirror, and its SVG not. */
const withoutMirroring: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifest;
  });

const config: ExpoConfig = {
  name: 'Morning Routine Timer',
  slug: 'morning-routine-timer',
  version: '1.0.0',
  orientation: 'portrait',
  icon: './assets/images/icon.png',
  backgroundColor: NIGHT,
  // Otherwise Android lays a pale strip under its buttons, whatever the theme.
  androidNavigationBar: { enforceContrast: false },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/images/mark.png', backgroundColor: DAWN },
  },
  web: { favicon: './assets/images/favicon.png' },
  plugins: [
    ['expo-av', { microphonePermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/mark.png', imageWidth: 240, backgroundColor: NIGHT },
    ],
  ],
};

export default withoutMirroring(withMeasuredTextWidth(withLargerDatabase(config)));
