import { hash, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { Config } from '../config/config.js';
import { isEmailAllowed } from './allowed-emails.js';
import { type Session, SessionsRepository } from './sessions.repository.js';

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60 * 1000;
/** `lastUsedAt` is updated at most this often, so that a read does not cost a write. */
const LAST_USED_RESOLUTION_MS = 60 * 60 * 1000;

@Injectable()
export class SessionsService {
  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly sessionsRepository: SessionsRepository,
  ) {}

  /** Returns the new session's token. Only its hash is stored. */
  async createSession(userId: string): Promise<string> {
    const currentTime = this.clock.getCurrentTime();
    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    await this.sessionsRepository.deleteExpiredSessions(userId, computeIdleCutoff(currentTime));
    await this.sessionsRepository.insertSession({
      tokenHash: hashToken(token),
      userId,
      lastUsedAt: currentTime,
    });
    return token;
  }

  /**
   * Returns the token's session and restarts its idle timeout. Removing an address from
   * ALLOWED_EMAILS invalidates its sessions, which would otherwise never expire while in use.
   */
  async resumeSession(token: string): Promise<Session | undefined> {
    const currentTime = this.clock.getCurrentTime();
    const session = await this.sessionsRepository.findActiveSession(
      hashToken(token),
      computeIdleCutoff(currentTime),
    );
    if (!session || !isEmailAllowed(session.user.email, this.config.allowedEmails)) {
      return undefined;
    }
    if (currentTime.getTime() - session.lastUsedAt.getTime() >= LAST_USED_RESOLUTION_MS) {
      await this.sessionsRepository.updateLastUsedAt(session.tokenHash, currentTime);
    }
    return session;
  }

  revokeSession(session: Session): Promise<void> {
    return this.sessionsRepository.deleteSession(session.tokenHash);
  }
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

function computeIdleCutoff(currentTime: Date): Date {
  return new Date(currentTime.getTime() - IDLE_TIMEOUT_MS);
}
