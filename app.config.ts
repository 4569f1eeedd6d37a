import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidColorsNight, withAndroidStyles } from 'expo/config-plugins';
import { z } from 'zod';

import { version } from './package.json';
import type { BuildSettings } from './src/device/build-settings';

const APPLICATION_ID = 'app.sendcue';
const PRIMARY_COLOR = '#5B3DE8';
const DARK_ACCENT_COLOR = '#A995FF';

const googleClientIdSchema = z.string().endsWith('.apps.googleusercontent.com');

// Validated here so that a missing setting fails the build instead of the installed app.
const { data: environment, error } = z
  .object({
    EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/ }),
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: googleClientIdSchema,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: googleClientIdSchema,
  })
  .safeParse(process.env);
if (error) {
  throw new Error(`Invalid environment variables (see docs/phones.md):\n${z.prettifyError(error)}`);
}

// The iOS URL scheme is the OAuth client id with its dot-separated parts reversed.
const iosUrlScheme = environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.');

const buildSettings: BuildSettings = {
  apiUrl: environment.EXPO_PUBLIC_API_URL,
  googleClientIds: {
    webClientId: environment.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  },
};

const config: ExpoConfig = {
  name: 'Sendcue',
  slug: 'sendcue',
  scheme: 'sendcue',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // The storage key stays in the Keystore, so restored app data could not be decrypted.
    allowBackup: false,
    // Expo's template and plugins add these permissions, which the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  extra: { ...buildSettings },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The app is in English, so it must not be mirrored on a phone set to a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Sendcue reads your contacts so that you can pick who gets a reminder, and to back them up when you ask.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#F5F5F9',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0B0B0F' },
      },
    ],
    ['@react-native-google-signin/google-signin', { iosUrlScheme }],
  ],
};

/** Android's date and time dialogs and its text selection use `colorAccent`, teal by default. */
function withAndroidAccentColor(baseConfig: ExpoConfig): ExpoConfig {
  const { Colors, Styles } = AndroidConfig;

  const styledConfig = withAndroidStyles(baseConfig, (stylesConfig) => ({
    ...stylesConfig,
    modResults: Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    }),
  }));
  return withAndroidColorsNight(styledConfig, (colorsConfig) => ({
    ...colorsConfig,
    modResults: Colors.assignColorValue(colorsConfig.modResults, {
      name: 'colorPrimary',
      value: DARK_ACCENT_COLOR,
    }),
  }));
}

export default withAndroidAccentColor(config);
