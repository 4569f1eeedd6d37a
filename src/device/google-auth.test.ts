import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { createGoogleAuth } from './google-auth';

const mockSignIn = jest.fn();

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: () => mockSignIn(),
  },
}));

const CLIENT_IDS = { webClientId: 'web-client', iosClientId: 'ios-client' };

describe('createGoogleAuth', () => {
  it('requests offline access to the files that the app creates', () => {
    createGoogleAuth(CLIENT_IDS);

    expect(GoogleSignin.configure).toHaveBeenCalledWith(
      expect.objectContaining({
        offlineAccess: true,
        scopes: ['https://www.googleapis.com/auth/drive.file'],
      }),
    );
  });

  it('returns the ID token and the server auth code', async () => {
    const credential = { idToken: 'id-token', serverAuthCode: 'auth-code' };
    mockSignIn.mockResolvedValue({ type: 'success', data: { ...credential, scopes: [] } });

    await expect(createGoogleAuth(CLIENT_IDS).signIn()).resolves.toEqual(credential);
  });

  it('returns null when the prompt is cancelled', async () => {
    mockSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    await expect(createGoogleAuth(CLIENT_IDS).signIn()).resolves.toBeNull();
  });

  it('names webClientId when Google returns no ID token', async () => {
    mockSignIn.mockResolvedValue({ type: 'success', data: { idToken: null } });

    await expect(createGoogleAuth(CLIENT_IDS).signIn()).rejects.toThrow('webClientId');
  });
});
