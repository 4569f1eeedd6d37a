import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { unnestRows } from '../database/unnest-rows.js';
import { userNextDueAt } from '../deliveries/delivery-sql.js';
import type { ClaimedDelivery } from './send-queue.repository.js';

interface UserRelease extends Pick<ClaimedDelivery, 'userId' | 'reservedUntil'> {
  finishedAt: Date;
  /** False when `SmsSender.send` was not called, so the user's delay does not start. */
  isAttempted: boolean;
  /** False when the SMS was certainly not sent, so it does not count against the quota. */
  isPossiblySent: boolean;
}

@Injectable()
export class SendResultsRepository {
  /** Returns the ids that another transaction has locked. A deleted user is not among them. */
  async tryLockUsers(transaction: Transaction, userIds: string[]): Promise<Set<string>> {
    const { rows } = await transaction.execute<{ id: string }>(sql`
      WITH locked AS (
        SELECT id FROM users WHERE id = ANY(${sql.param(userIds)}) FOR NO KEY UPDATE SKIP LOCKED
      )
      SELECT id FROM users
      WHERE id = ANY(ARRAY(SELECT unnest(${sql.param(userIds)}::text[]) EXCEPT TABLE locked))`);
    return new Set(rows.map((row) => row.id));
  }

  /**
   * Starts each user's delay at `finishedAt` and returns the count of released users. Comparing
   * `reservedUntil` makes a repeated release, or one that follows a later claim, a no-op.
   */
  async releaseUsers(transaction: Transaction, releases: UserRelease[]): Promise<number> {
    const releaseRows = unnestRows('release', releases, {
      userId: 'text',
      reservedUntil: 'timestamptz',
      finishedAt: 'timestamptz',
      isAttempted: 'boolean',
      isPossiblySent: 'boolean',
    });
    const { rowCount } = await transaction.execute(sql`
      UPDATE users SET
        next_send_at = release."finishedAt"
          + make_interval(secs => CASE WHEN release."isAttempted" THEN send_delay_sec ELSE 0 END),
        next_due_at = ${userNextDueAt},
        quota_count = quota_count - CASE WHEN release."isPossiblySent" THEN 0 ELSE 1 END
      FROM ${releaseRows}
      WHERE id = release."userId" AND next_send_at = release."reservedUntil"`);
    return rowCount ?? 0;
  }
}
