import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import type { TokenPayload } from 'google-auth-library';
import type { GoogleSettings } from '../../src/auth/google/oauth-client.js';
import { SPREADSHEET_SCOPE } from '../../src/auth/google/oauth-google-auth-client.js';
import { sendJson, startHttpStub } from './http-stub.js';

const CLIENT_ID = 'test-client-id';
const CLIENT_SECRET = 'test-client-secret';
const KEY_ID = 'test-key';
const TOKEN_LIFETIME_SEC = 3600;
const keyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });

interface AuthCodeTokens {
  id_token: string;
  refresh_token: string | undefined;
  scope: string;
}

interface GoogleOAuthStub {
  /** Points every endpoint of an OAuth client at this stub. */
  settings: GoogleSettings;
  /** Refreshing one of these answers `invalid_grant`. Any other gives `access-<refreshToken>`. */
  revokedTokens: Set<string>;
  /** Returns a code that can be exchanged once. */
  issueAuthCode: (overrides?: Partial<AuthCodeTokens>) => string;
}

/** google-auth-library checks `iat` and `exp` against the system time. */
export function signIdToken(
  overrides: Partial<TokenPayload> = {},
  privateKey = keyPair.privateKey,
): string {
  const issuedAtSec = Math.floor(Date.now() / 1000);
  const claims: TokenPayload = {
    iss: 'https://accounts.google.com',
    aud: CLIENT_ID,
    sub: 'google-subject',
    email: 'dana@example.com',
    email_verified: true,
    name: 'Dana Reyes',
    iat: issuedAtSec,
    exp: issuedAtSec + TOKEN_LIFETIME_SEC,
    ...overrides,
  };
  const signedText = [{ alg: 'RS256', kid: KEY_ID }, claims]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(signedText), privateKey);
  return `${signedText}.${signature.toString('base64url')}`;
}

/** Overrides all seven endpoints, so that no request can leave the loopback interface. */
export function buildGoogleSettings(stubUrl: string): GoogleSettings {
  return {
    clientId: CLIENT_ID,
    clientSecret: CLIENT_SECRET,
    timeoutMs: 10_000,
    endpoints: {
      oauth2TokenUrl: `${stubUrl}/token`,
      oauth2RevokeUrl: `${stubUrl}/revoke`,
      oauth2FederatedSignonPemCertsUrl: `${stubUrl}/certs`,
      oauth2FederatedSignonJwkCertsUrl: `${stubUrl}/unused`,
      oauth2AuthBaseUrl: `${stubUrl}/unused`,
      oauth2IapPublicKeyUrl: `${stubUrl}/unused`,
      tokenInfoUrl: `${stubUrl}/unused`,
    },
  };
}

export async function startGoogleOAuthStub(): Promise<GoogleOAuthStub> {
  const tokensByAuthCode = new Map<string, AuthCodeTokens>();
  const revokedTokens = new Set<string>();

  function exchangeAuthCode(form: URLSearchParams, response: ServerResponse): void {
    const code = form.get('code') ?? '';
    const tokens = tokensByAuthCode.get(code);
    tokensByAuthCode.delete(code);
    if (form.get('redirect_uri') !== '') {
      sendJson(response, 400, { error: 'invalid_request' });
    } else if (tokens) {
      sendJson(response, 200, {
        ...tokens,
        access_token: randomUUID(),
        expires_in: TOKEN_LIFETIME_SEC,
      });
    } else {
      sendJson(response, 400, { error: 'invalid_grant' });
    }
  }

  function refreshAccessToken(form: URLSearchParams, response: ServerResponse): void {
    const refreshToken = form.get('refresh_token') ?? '';
    if (revokedTokens.has(refreshToken)) {
      sendJson(response, 400, { error: 'invalid_grant' });
    } else {
      sendJson(response, 200, {
        access_token: `access-${refreshToken}`,
        expires_in: TOKEN_LIFETIME_SEC,
      });
    }
  }

  const stub = await startHttpStub(({ url, body }, response) => {
    const form = new URLSearchParams(body);
    if (url.pathname === '/certs') {
      sendJson(response, 200, {
        [KEY_ID]: keyPair.publicKey.export({ type: 'spki', format: 'pem' }),
      });
    } else if (url.pathname === '/revoke') {
      revokedTokens.add(url.searchParams.get('token') ?? '');
      sendJson(response, 200, {});
    } else if (form.get('client_id') !== CLIENT_ID || form.get('client_secret') !== CLIENT_SECRET) {
      sendJson(response, 401, { error: 'invalid_client' });
    } else if (form.get('grant_type') === 'refresh_token') {
      refreshAccessToken(form, response);
    } else {
      exchangeAuthCode(form, response);
    }
  });

  function issueAuthCode(overrides: Partial<AuthCodeTokens> = {}): string {
    const code = randomUUID();
    tokensByAuthCode.set(code, {
      id_token: signIdToken(),
      refresh_token: 'refresh-token',
      scope: `openid ${SPREADSHEET_SCOPE}`,
      ...overrides,
    });
    return code;
  }

  return { settings: buildGoogleSettings(stub.url), revokedTokens, issueAuthCode };
}
