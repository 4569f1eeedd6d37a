import { randomUUID } from 'node:crypto';
import type { GoogleAccount, GoogleAuthClient } from '../../src/auth/google-auth-client.js';
import { ApiError } from '../../src/common/errors/api-error.js';

/** Accepts only the ID tokens that it has issued. */
export class FakeGoogleAuthClient implements GoogleAuthClient {
  readonly revokedTokens: string[] = [];
  private readonly accountByIdToken = new Map<string, GoogleAccount>();

  issueIdToken(overrides: Partial<GoogleAccount> = {}): string {
    const idToken = randomUUID();
    this.accountByIdToken.set(idToken, {
      subject: 'google-subject',
      email: 'dana@example.com',
      isEmailVerified: true,
      name: 'Dana Reyes',
      grant: null,
      ...overrides,
    });
    return idToken;
  }

  verifySignIn(idToken: string): Promise<GoogleAccount> {
    const account = this.accountByIdToken.get(idToken);
    return account
      ? Promise.resolve(account)
      : Promise.reject(new ApiError('invalid_google_token', 'idToken was never issued'));
  }

  revokeGrant(refreshToken: string): Promise<void> {
    this.revokedTokens.push(refreshToken);
    return Promise.resolve();
  }
}
