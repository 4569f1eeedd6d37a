import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { desc, eq } from 'drizzle-orm';
import { Database, type Executor } from '../../database/database.js';
import { type BackupRunRow, backupRuns } from '../../database/schema/backup-runs.js';

export type BackupRunRecord = Omit<BackupRunRow, 'sequenceNumber'>;

@Injectable()
export class BackupRunsRepository {
  constructor(private readonly database: Database) {}

  async insertRun(
    values: Omit<BackupRunRecord, 'id'>,
    executor: Executor = this.database,
  ): Promise<BackupRunRecord> {
    const run = { id: randomUUID(), ...values };
    await executor.insert(backupRuns).values(run);
    return run;
  }

  findRecentRuns(userId: string, limit: number): Promise<BackupRunRecord[]> {
    return this.database
      .select()
      .from(backupRuns)
      .where(eq(backupRuns.userId, userId))
      .orderBy(desc(backupRuns.sequenceNumber))
      .limit(limit);
  }
}
