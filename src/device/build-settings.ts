import Constants from 'expo-constants';

export type BuildSettings = {
  apiUrl: string;
  googleClientIds: { webClientId: string; iosClientId: string };
};

/** app.config.ts validates these settings and embeds them in the build. */
export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra as BuildSettings;
}
