import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

import { version } from './package.json';
import type { BuildSettings } from './src/device/build-settings';

const APPLICATION_ID = 'app.sendcue';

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

const config: ExpoConfig = {
  name: 'Sendcue',
  slug: 'sendcue',
  scheme: 'sendcue',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#5B3DE8',
    },
    // The storage key stays in the Keystore, so restored app data could not be decrypted.
    allowBackup: false,
    // The expo-contacts plugin adds this permission, and the app only reads contacts.
    blockedPermissions: ['android.permission.WRITE_CONTACTS'],
  },
  extra: {
    apiUrl: environment.EXPO_PUBLIC_API_URL,
    googleClientIds: {
      webClientId: environment.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
  } satisfies BuildSettings,
  plugins: [
    'expo-router',
    'expo-localization',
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

export default config;
