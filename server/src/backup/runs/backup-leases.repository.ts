import { Injectable } from '@nestjs/common';
import { and, eq, lte } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { backupLeases } from '../../database/schema/backup-leases.js';

export interface LeaseKey {
  userId: string;
  token: string;
}

@Injectable()
export class BackupLeasesRepository {
  constructor(private readonly database: Database) {}

  /** Returns false if the user has a lease that has not expired at `currentTime`. */
  async acquireLease(key: LeaseKey, currentTime: Date, expiresAt: Date): Promise<boolean> {
    const { rowCount } = await this.database
      .insert(backupLeases)
      .values({ ...key, expiresAt })
      .onConflictDoUpdate({
        target: backupLeases.userId,
        set: { token: key.token, expiresAt },
        setWhere: lte(backupLeases.expiresAt, currentTime),
      });
    return rowCount === 1;
  }

  /** Returns false if another run has taken over the lease. */
  async extendLease(key: LeaseKey, expiresAt: Date): Promise<boolean> {
    const { rowCount } = await this.database
      .update(backupLeases)
      .set({ expiresAt })
      .where(matchLease(key));
    return rowCount === 1;
  }

  async deleteLease(key: LeaseKey): Promise<void> {
    await this.database.delete(backupLeases).where(matchLease(key));
  }
}

function matchLease({ userId, token }: LeaseKey) {
  return and(eq(backupLeases.userId, userId), eq(backupLeases.token, token));
}
