export interface GoogleGrant {
  /** Google returns a refresh token only on the first exchange of a grant. */
  refreshToken: string | null;
  hasSpreadsheetScope: boolean;
}

export interface GoogleAccount {
  /** The `sub` claim: the account's permanent id. */
  subject: string;
  email: string;
  isEmailVerified: boolean;
  name: string;
  /** Null when the sign-in had no usable authorization code. */
  grant: GoogleGrant | null;
}

export abstract class GoogleAuthClient {
  /** Throws an `ApiError` with the code `invalid_google_token` or `google_unavailable`. */
  abstract verifySignIn(idToken: string, serverAuthCode: string | null): Promise<GoogleAccount>;
  abstract revokeGrant(refreshToken: string): Promise<void>;
}
