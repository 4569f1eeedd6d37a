export interface GoogleIdentity {
  /** The `sub` claim: the account's permanent id. */
  subject: string;
  email: string;
  isEmailVerified: boolean;
  name: string;
}

export interface GoogleGrant {
  subject: string;
  /** Google returns a refresh token only on the first exchange of a grant. */
  refreshToken: string | null;
  hasSpreadsheetScope: boolean;
}

/**
 * Each method throws an `ApiError`: `invalid_google_token` when Google refuses the credential, and
 * `google_unavailable` when it cannot be reached.
 */
export abstract class GoogleAuthClient {
  abstract verifyIdToken(idToken: string): Promise<GoogleIdentity>;
  abstract exchangeAuthCode(serverAuthCode: string): Promise<GoogleGrant>;
  abstract revokeGrant(refreshToken: string): Promise<void>;
}
