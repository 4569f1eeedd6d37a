import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { userClaimAt } from '../database/schema/users.js';
import { getSendWindowStart, SEND_WINDOW_MS } from '../deliveries/delivery-transitions.js';
import type { MessageKey } from '../deliveries/message-key.js';
import { isStartable } from './due-messages.repository.js';
import { SchedulerDatabase } from './scheduler-database.js';

export type ClaimedDelivery = {
  userId: string;
  phoneE164: string;
  text: string;
  reference: string;
  isOptedOut: boolean;
  /** The user's text count for the UTC day, this delivery included. */
  quotaCount: number;
  /** The `users.next_send_at` that the claim set, which identifies the claim on release. */
  reservedUntil: string;
};

type DueTimes = Record<'startAt' | 'claimAt' | 'staleAt', number>;

@Injectable()
export class SendQueueRepository {
  constructor(private readonly database: SchedulerDatabase) {}

  /** Returns, in epoch milliseconds, when each scheduler step next has work; Infinity if never. */
  async findDueTimes(excludedKeys: MessageKey[]): Promise<DueTimes> {
    const { rows } = await this.database.execute<Record<keyof DueTimes, string | null>>(sql`
      SELECT
        (SELECT min(next_run_at) FROM messages WHERE ${isStartable(excludedKeys)}) AS "startAt",
        (SELECT min(${userClaimAt}) FROM users) AS "claimAt",
        least(
          (SELECT min(lease_expires_at) FROM deliveries),
          (SELECT min(next_due_at) FROM users) + ${SEND_WINDOW_MS + 1} * interval '1 millisecond'
        ) AS "staleAt"`);
    const parseTime = (value?: string | null) => (value ? Date.parse(value) : Infinity);
    return {
      startAt: parseTime(rows[0]?.startAt),
      claimAt: parseTime(rows[0]?.claimAt),
      staleAt: parseTime(rows[0]?.staleAt),
    };
  }

  /**
   * Leases the earliest due delivery of up to `limit` users and moves each user's `next_send_at`
   * past the lease. The scan is over users, so its cost is independent of their queue lengths.
   */
  async claimDueDeliveries(options: {
    currentTime: Date;
    leaseExpiresAt: Date;
    limit: number;
  }): Promise<ClaimedDelivery[]> {
    const { currentTime, leaseExpiresAt, limit } = options;
    const quotaDate = currentTime.toISOString().slice(0, 10);

    // `claimed` requires each candidate to be unchanged, because another transaction can commit
    // between this statement's snapshot and its lock on the user.
    const { rows } = await this.database.execute<ClaimedDelivery>(sql`
      WITH candidate AS (
        SELECT delivery.*
        FROM users
        CROSS JOIN LATERAL (
          SELECT id, state, due_at FROM deliveries
          WHERE user_id = users.id
            AND state = 'queued'
            AND lease_expires_at IS NULL
            AND due_at BETWEEN ${getSendWindowStart(currentTime)} AND ${currentTime}
          ORDER BY due_at
          LIMIT 1
        ) AS delivery
        WHERE ${userClaimAt} <= ${currentTime}
        ORDER BY ${userClaimAt}
        LIMIT ${limit}
        FOR NO KEY UPDATE OF users SKIP LOCKED
      ), claimed AS (
        UPDATE deliveries SET
          lease_expires_at = ${leaseExpiresAt},
          reference = gen_random_uuid(),
          attempt_count = attempt_count + 1,
          attempted_at = ${currentTime},
          error = NULL,
          provider_id = NULL,
          receipt_status = NULL
        FROM candidate
        WHERE deliveries.id = candidate.id
          AND deliveries.state = candidate.state
          AND deliveries.due_at = candidate.due_at
          AND lease_expires_at IS NULL
        RETURNING user_id, phone_e164, text, reference, lease_expires_at
      )
      UPDATE users SET
        next_send_at = claimed.lease_expires_at + make_interval(secs => send_delay_sec),
        quota_count = CASE WHEN quota_date = ${quotaDate} THEN quota_count + 1 ELSE 1 END,
        quota_date = ${quotaDate}
      FROM claimed
      WHERE users.id = claimed.user_id
      RETURNING users.id AS "userId",
        claimed.phone_e164 AS "phoneE164",
        claimed.text,
        claimed.reference,
        EXISTS (SELECT FROM opt_outs WHERE phone_e164 = claimed.phone_e164) AS "isOptedOut",
        quota_count AS "quotaCount",
        next_send_at AS "reservedUntil"`);
    return rows;
  }
}
