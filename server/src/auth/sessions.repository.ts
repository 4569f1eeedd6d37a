import { Injectable } from '@nestjs/common';
import { and, eq, gt, lte } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { sessions } from '../database/schema/sessions.js';
import { type UserRow, users } from '../database/schema/users.js';

export interface Session {
  tokenHash: string;
  lastUsedAt: Date;
  user: UserRow;
}

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async insertSession(session: typeof sessions.$inferInsert): Promise<void> {
    await this.database.insert(sessions).values(session);
  }

  async findActiveSession(tokenHash: string, idleCutoff: Date): Promise<Session | undefined> {
    const [session] = await this.database
      .select({ tokenHash: sessions.tokenHash, lastUsedAt: sessions.lastUsedAt, user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.lastUsedAt, idleCutoff)));
    return session;
  }

  async updateLastUsedAt(tokenHash: string, lastUsedAt: Date): Promise<void> {
    await this.database
      .update(sessions)
      .set({ lastUsedAt })
      .where(eq(sessions.tokenHash, tokenHash));
  }

  async deleteSession(tokenHash: string): Promise<void> {
    await this.database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }

  async deleteExpiredSessions(userId: string, idleCutoff: Date): Promise<void> {
    await this.database
      .delete(sessions)
      .where(and(eq(sessions.userId, userId), lte(sessions.lastUsedAt, idleCutoff)));
  }
}
