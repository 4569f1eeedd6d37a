import { z } from 'zod';
import type { GoogleAccount, GoogleAuthClient } from '../src/auth/google-auth-client.js';
import { ApiError } from '../src/common/errors/api-error.js';

const ID_TOKEN_PREFIX = 'dev:';
const emailSchema = z.email().max(254).toLowerCase();

export function buildDevAccount(email: string): GoogleAccount {
  return {
    subject: `dev-${email}`,
    email,
    isEmailVerified: true,
    name: '',
    grant: { refreshToken: `dev-refresh-token-${email}`, hasSpreadsheetScope: true },
  };
}

/** Signs in `dev:<email>` as that account, with spreadsheet access. */
export class DevGoogleAuthClient implements GoogleAuthClient {
  verifySignIn(idToken: string): Promise<GoogleAccount> {
    const { data: email } = emailSchema.safeParse(idToken.slice(ID_TOKEN_PREFIX.length));
    return idToken.startsWith(ID_TOKEN_PREFIX) && email
      ? Promise.resolve(buildDevAccount(email))
      : Promise.reject(new ApiError('invalid_google_token', 'idToken must be dev:<email>'));
  }

  /** A test login has no grant outside the database. */
  revokeGrant(): Promise<void> {
    return Promise.resolve();
  }
}
