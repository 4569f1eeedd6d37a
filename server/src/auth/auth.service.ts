import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/errors/api-error.js';
import { Config } from '../config/config.js';
import { mapUser } from '../users/users.dto.js';
import { UsersService } from '../users/users.service.js';
import { isEmailAllowed } from './allowed-emails.js';
import type { GoogleSignInRequest, SessionDto } from './auth.dto.js';
import { GoogleAuthClient } from './google-auth-client.js';
import { SessionsService } from './sessions.service.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly config: Config,
    private readonly googleAuthClient: GoogleAuthClient,
    private readonly sessionsService: SessionsService,
    private readonly usersService: UsersService,
  ) {}

  async signInWithGoogle({ idToken, serverAuthCode }: GoogleSignInRequest): Promise<SessionDto> {
    const account = await this.googleAuthClient.verifySignIn(idToken, serverAuthCode ?? null);
    if (!account.isEmailVerified || !isEmailAllowed(account.email, this.config.allowedEmails)) {
      throw new ApiError('email_not_allowed', 'email is unverified or not in ALLOWED_EMAILS');
    }
    const user = await this.usersService.saveGoogleAccount(account);
    const token = await this.sessionsService.createSession(user.id);
    return { token, user: mapUser(user) };
  }
}
