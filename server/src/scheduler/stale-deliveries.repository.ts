import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { getSendWindowStart } from '../deliveries/delivery-transitions.js';
import type { MessageKey } from '../deliveries/message-key.js';

@Injectable()
export class StaleDeliveriesRepository {
  async lockUsersWithStaleDeliveries(
    transaction: Transaction,
    currentTime: Date,
    limit: number,
  ): Promise<string[]> {
    const { rows } = await transaction.execute<{ id: string }>(sql`
      SELECT id FROM users
      WHERE next_due_at < ${getSendWindowStart(currentTime)}
        OR id = ANY(ARRAY(SELECT user_id FROM deliveries WHERE lease_expires_at <= ${currentTime}))
      LIMIT ${limit}
      FOR NO KEY UPDATE SKIP LOCKED`);
    return rows.map((row) => row.id);
  }

  /** Fails the deliveries whose lease or send window has expired and returns their messages. */
  async failStaleDeliveries(
    transaction: Transaction,
    userIds: string[],
    currentTime: Date,
  ): Promise<MessageKey[]> {
    const { rows } = await transaction.execute<MessageKey>(sql`
      WITH lease_expired AS (
        UPDATE deliveries SET state = 'failed', error = 'outcome_unknown', lease_expires_at = NULL
        WHERE user_id = ANY(${sql.param(userIds)}) AND lease_expires_at <= ${currentTime}
        RETURNING user_id, message_id
      ), window_expired AS (
        UPDATE deliveries SET state = 'failed', error = 'send_window_exceeded'
        WHERE user_id = ANY(${sql.param(userIds)})
          AND state = 'queued'
          AND lease_expires_at IS NULL
          AND due_at < ${getSendWindowStart(currentTime)}
        RETURNING user_id, message_id
      )
      SELECT user_id AS "userId", message_id AS "messageId" FROM lease_expired
      UNION SELECT user_id, message_id FROM window_expired`);
    return rows;
  }
}
