import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildGoogleSettings,
  signIdToken,
  startGoogleOAuthStub,
} from '../../../test/support/google-oauth-stub.js';
import { sendJson, startHttpStub } from '../../../test/support/http-stub.js';
import { captureLogs } from '../../../test/support/log-capture.js';
import { OAuthGoogleAuthClient } from './oauth-google-auth-client.js';

async function createClient() {
  const stub = await startGoogleOAuthStub();
  return { stub, client: new OAuthGoogleAuthClient(stub.settings) };
}

describe('OAuthGoogleAuthClient.verifySignIn', () => {
  it('returns the account of a valid ID token', async () => {
    const { client } = await createClient();

    const account = await client.verifySignIn(signIdToken(), null);

    expect(account).toEqual({
      subject: 'google-subject',
      email: 'dana@example.com',
      isEmailVerified: true,
      name: 'Dana Reyes',
      grant: null,
    });
  });

  it.each([
    ['for another app', signIdToken({ aud: 'another-client-id' })],
    ['from another issuer', signIdToken({ iss: 'https://issuer.example.com' })],
    ['that has expired', signIdToken({ iat: 1_000_000, exp: 1_003_600 })],
    ['without an email', signIdToken({ email: undefined })],
    [
      'signed with another key',
      signIdToken({}, generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey),
    ],
    ['that is a test login', 'dev:demo@example.com'],
  ])('refuses an ID token %s', async (_description, idToken) => {
    const { client } = await createClient();

    await expect(client.verifySignIn(idToken, null)).rejects.toMatchObject({
      code: 'invalid_google_token',
    });
  });

  it.each([
    ['a first exchange', {}, { refreshToken: 'refresh-token', hasSpreadsheetScope: true }],
    [
      'a later exchange',
      { refresh_token: undefined },
      { refreshToken: null, hasSpreadsheetScope: true },
    ],
    [
      'declined Drive access',
      { scope: 'openid email' },
      { refreshToken: 'refresh-token', hasSpreadsheetScope: false },
    ],
  ])('returns the grant of %s', async (_description, tokens, expectedGrant) => {
    const { client, stub } = await createClient();

    const account = await client.verifySignIn(signIdToken(), stub.issueAuthCode(tokens));

    expect(account.grant).toEqual(expectedGrant);
  });

  it("refuses another account's authorization code", async () => {
    const { client, stub } = await createClient();
    const serverAuthCode = stub.issueAuthCode({
      id_token: signIdToken({ sub: 'another-subject' }),
    });

    await expect(client.verifySignIn(signIdToken(), serverAuthCode)).rejects.toMatchObject({
      code: 'invalid_google_token',
    });
  });

  it('signs in without a grant when the authorization code is refused', async () => {
    const { client } = await createClient();

    const account = await client.verifySignIn(signIdToken(), 'expired-code');

    expect(account).toMatchObject({ subject: 'google-subject', grant: null });
  });

  it('logs a refused exchange without the code or the client secret', async () => {
    const { client } = await createClient();
    const logs = captureLogs();

    await client.verifySignIn(signIdToken(), 'expired-code');

    expect(logs.getText()).toContain('invalid_grant');
    expect(logs.getText()).not.toMatch(/expired-code|test-client-secret/);
  });

  it('throws google_unavailable when fetching the signing keys fails', async () => {
    const stub = await startHttpStub((_request, response) => sendJson(response, 503, {}));
    const client = new OAuthGoogleAuthClient(buildGoogleSettings(stub.url));

    await expect(client.verifySignIn(signIdToken(), null)).rejects.toMatchObject({
      code: 'google_unavailable',
    });
  });

  it('throws google_unavailable when Google does not answer within timeoutMs', async () => {
    const stub = await startHttpStub(() => undefined);
    const client = new OAuthGoogleAuthClient({ ...buildGoogleSettings(stub.url), timeoutMs: 50 });

    await expect(client.verifySignIn(signIdToken(), null)).rejects.toMatchObject({
      code: 'google_unavailable',
    });
  });
});

describe('OAuthGoogleAuthClient.revokeGrant', () => {
  it('revokes the refresh token', async () => {
    const { client, stub } = await createClient();

    await client.revokeGrant('refresh-token');

    expect([...stub.revokedTokens]).toEqual(['refresh-token']);
  });

  it('fails without quoting the refresh token', async () => {
    const stub = await startHttpStub((_request, response) => response.destroy());
    const client = new OAuthGoogleAuthClient(buildGoogleSettings(stub.url));

    await expect(client.revokeGrant('refresh-token')).rejects.toThrow(
      /^Revocation failed with status none$/,
    );
  });
});
