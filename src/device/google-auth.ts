import { GoogleSignin } from '@react-native-google-signin/google-signin';

import type { GoogleAuth } from '@/lib/services';

/** Grants access only to the files that this app creates. */
const DRIVE_FILE_SCOPE = 'https://www.googleapis.com/auth/drive.file';

export function createGoogleAuth(clientIds: {
  webClientId: string;
  iosClientId: string;
}): GoogleAuth {
  GoogleSignin.configure({
    ...clientIds,
    scopes: [DRIVE_FILE_SCOPE],
    offlineAccess: true,
    forceCodeForRefreshToken: true,
  });

  return {
    async signIn() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // With a cached Google account, signIn skips the chooser and may return no serverAuthCode.
      await GoogleSignin.signOut();

      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      const { idToken, serverAuthCode } = response.data;
      if (idToken === null) {
        throw new Error('Google returned no idToken; webClientId must be a web OAuth client id');
      }
      return { idToken, serverAuthCode };
    },
  };
}
