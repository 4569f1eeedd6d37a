import { randomUUID } from 'node:crypto';
import type {
  GoogleAuthClient,
  GoogleGrant,
  GoogleIdentity,
} from '../../src/auth/google-auth-client.js';
import { ApiError } from '../../src/common/errors/api-error.js';

const DEFAULT_SUBJECT = 'google-subject';

/** Accepts only the credentials that it has issued. */
export class FakeGoogleAuthClient implements GoogleAuthClient {
  isAvailable = true;
  readonly revokedTokens: string[] = [];
  private readonly identityByIdToken = new Map<string, GoogleIdentity>();
  private readonly grantByAuthCode = new Map<string, GoogleGrant>();

  issueIdToken(overrides: Partial<GoogleIdentity> = {}): string {
    const idToken = randomUUID();
    this.identityByIdToken.set(idToken, {
      subject: DEFAULT_SUBJECT,
      email: 'dana@example.com',
      isEmailVerified: true,
      name: 'Dana Reyes',
      ...overrides,
    });
    return idToken;
  }

  issueAuthCode(overrides: Partial<GoogleGrant> = {}): string {
    const serverAuthCode = randomUUID();
    this.grantByAuthCode.set(serverAuthCode, {
      subject: DEFAULT_SUBJECT,
      refreshToken: 'refresh-token',
      hasSpreadsheetScope: true,
      ...overrides,
    });
    return serverAuthCode;
  }

  verifyIdToken(idToken: string): Promise<GoogleIdentity> {
    return this.createResponse(this.identityByIdToken.get(idToken));
  }

  exchangeAuthCode(serverAuthCode: string): Promise<GoogleGrant> {
    return this.createResponse(this.grantByAuthCode.get(serverAuthCode));
  }

  async revokeGrant(refreshToken: string): Promise<void> {
    this.revokedTokens.push(await this.createResponse(refreshToken));
  }

  private createResponse<Result>(result: Result | undefined): Promise<Result> {
    if (!this.isAvailable) {
      return Promise.reject(new ApiError('google_unavailable', 'isAvailable is false'));
    }
    return result === undefined
      ? Promise.reject(new ApiError('invalid_google_token', 'The credential was never issued'))
      : Promise.resolve(result);
  }
}
