import { Injectable, Logger } from '@nestjs/common';
import { GoogleAuthClient, type GoogleGrant } from '../auth/google-auth-client.js';
import { decryptToken, encryptToken } from '../auth/token-encryption.js';
import { ApiError } from '../common/errors/api-error.js';
import { Config } from '../config/config.js';
import type { UserRow } from '../database/schema/users.js';
import { UsersRepository } from './users.repository.js';

/** Stores each user's Google refresh token, encrypted with TOKEN_ENCRYPTION_KEY. */
@Injectable()
export class GoogleGrantsService {
  private readonly logger = new Logger(GoogleGrantsService.name);

  constructor(
    private readonly config: Config,
    private readonly googleAuthClient: GoogleAuthClient,
    private readonly usersRepository: UsersRepository,
  ) {}

  /** A grant without a refresh token keeps the stored one. */
  saveGrant(user: UserRow, grant: GoogleGrant): Promise<UserRow> {
    const encryptedRefreshToken = grant.refreshToken
      ? encryptToken(grant.refreshToken, this.config.tokenEncryptionKey)
      : undefined;
    const hasRefreshToken = Boolean(encryptedRefreshToken ?? user.encryptedRefreshToken);
    return this.usersRepository.updateUser(user.id, {
      encryptedRefreshToken,
      hasSpreadsheetAccess: hasRefreshToken && grant.hasSpreadsheetScope,
    });
  }

  /** Throws `reauth_required` unless the user has a refresh token with spreadsheet access. */
  async getRefreshToken(userId: string): Promise<string> {
    const user = await this.usersRepository.getUser(userId);
    const refreshToken = user.hasSpreadsheetAccess ? this.decryptRefreshToken(user) : null;
    if (refreshToken === null) {
      throw new ApiError('reauth_required', 'The account has no grant for spreadsheet access');
    }
    return refreshToken;
  }

  /** Discards a refresh token that Google reported as expired or revoked. */
  async clearRefreshToken(userId: string): Promise<void> {
    await this.usersRepository.updateUser(userId, {
      encryptedRefreshToken: null,
      hasSpreadsheetAccess: false,
    });
  }

  /** Logs a failure instead of throwing, so that a Google outage cannot fail an account deletion. */
  async revokeGrant(user: UserRow): Promise<void> {
    const refreshToken = this.decryptRefreshToken(user);
    if (refreshToken === null) {
      return;
    }
    try {
      await this.googleAuthClient.revokeGrant(refreshToken);
    } catch (error) {
      this.logger.warn('Revoking the Google grant failed', error, { userId: user.id });
    }
  }

  private decryptRefreshToken({ id, encryptedRefreshToken }: UserRow): string | null {
    if (encryptedRefreshToken === null) {
      return null;
    }
    try {
      return decryptToken(encryptedRefreshToken, this.config.tokenEncryptionKey);
    } catch (error) {
      this.logger.warn('TOKEN_ENCRYPTION_KEY does not decrypt the refresh token', error, {
        userId: id,
      });
      return null;
    }
  }
}
