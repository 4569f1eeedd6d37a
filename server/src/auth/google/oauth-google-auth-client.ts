import { Logger } from '@nestjs/common';
import {
  type Credentials,
  gaxios,
  type OAuth2Client,
  type TokenPayload,
} from 'google-auth-library';
import { ApiError } from '../../common/errors/api-error.js';
import type { GoogleAccount, GoogleAuthClient, GoogleGrant } from '../google-auth-client.js';
import { createOAuthClient, type GoogleSettings } from './oauth-client.js';

export const SPREADSHEET_SCOPE = 'https://www.googleapis.com/auth/drive.file';

export class OAuthGoogleAuthClient implements GoogleAuthClient {
  private readonly logger = new Logger(OAuthGoogleAuthClient.name);
  private readonly oauthClient: OAuth2Client;

  constructor(private readonly settings: GoogleSettings) {
    this.oauthClient = createOAuthClient(settings);
  }

  async verifySignIn(idToken: string, serverAuthCode: string | null): Promise<GoogleAccount> {
    const claims = await this.verifyIdToken(idToken);
    if (!claims?.email) {
      throw new ApiError('invalid_google_token', 'idToken has no email claim');
    }
    return {
      subject: claims.sub,
      email: claims.email,
      isEmailVerified: claims.email_verified === true,
      name: claims.name ?? '',
      grant: serverAuthCode ? await this.fetchGrant(serverAuthCode, claims.sub) : null,
    };
  }

  async revokeGrant(refreshToken: string): Promise<void> {
    try {
      await this.oauthClient.revokeToken(refreshToken);
    } catch (error) {
      // The original message can quote the request URL, which contains the token.
      const status = error instanceof gaxios.GaxiosError ? error.status : undefined;
      throw new ApiError('google_unavailable', `Revocation failed with status ${status ?? 'none'}`);
    }
  }

  private async verifyIdToken(idToken: string): Promise<TokenPayload | undefined> {
    try {
      const ticket = await this.oauthClient.verifyIdToken({
        idToken,
        audience: this.settings.clientId,
      });
      return ticket.getPayload();
    } catch (error) {
      if (error instanceof gaxios.GaxiosError) {
        throw new ApiError('google_unavailable', "Fetching Google's signing keys failed", {
          cause: error,
        });
      }
      // No cause is attached, because the library's verification errors quote the token.
      throw new ApiError('invalid_google_token', 'idToken is invalid, expired or for another app');
    }
  }

  private async fetchGrant(serverAuthCode: string, subject: string): Promise<GoogleGrant | null> {
    const tokens = await this.exchangeAuthCode(serverAuthCode);
    if (!tokens) {
      return null;
    }
    const claims = await this.verifyIdToken(tokens.id_token ?? '');
    if (claims?.sub !== subject) {
      throw new ApiError(
        'invalid_google_token',
        'serverAuthCode belongs to another account than idToken',
      );
    }
    return {
      refreshToken: tokens.refresh_token ?? null,
      hasSpreadsheetScope: tokens.scope?.split(' ').includes(SPREADSHEET_SCOPE) ?? false,
    };
  }

  /** A failed exchange does not block sign-in: only backup needs the grant, and it asks again. */
  private async exchangeAuthCode(serverAuthCode: string): Promise<Credentials | null> {
    try {
      const { tokens } = await this.oauthClient.getToken(serverAuthCode);
      return tokens;
    } catch (error) {
      this.logger.warn('Exchanging serverAuthCode failed', error);
      return null;
    }
  }
}
