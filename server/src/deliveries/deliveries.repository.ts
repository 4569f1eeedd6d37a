import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/database.js';
import { deliveries } from '../database/schema/deliveries.js';
import { unnestRows } from '../database/unnest-rows.js';
import { belongsToMessage, userNextDueAt } from './delivery-sql.js';
import type { DeliveryAttempt } from './delivery-transitions.js';
import type { MessageKey } from './message-key.js';

/** Every write requires `transaction` to hold the row lock of each affected user. */
@Injectable()
export class DeliveriesRepository {
  async lockUserByReference(transaction: Transaction, reference: string): Promise<void> {
    await transaction.execute(sql`
      SELECT FROM users
      WHERE id = (SELECT user_id FROM deliveries WHERE reference = ${reference})
      FOR NO KEY UPDATE`);
  }

  /** Returns the deliveries whose latest attempt has one of `references`. */
  findAttempts(executor: Executor, references: string[]): Promise<DeliveryAttempt[]> {
    return executor
      .select({
        id: deliveries.id,
        userId: deliveries.userId,
        messageId: deliveries.messageId,
        state: deliveries.state,
        error: deliveries.error,
        providerId: deliveries.providerId,
        sentAt: deliveries.sentAt,
        dueAt: deliveries.dueAt,
        attemptCount: deliveries.attemptCount,
        attemptedAt: deliveries.attemptedAt,
        reference: deliveries.reference,
        receiptStatus: deliveries.receiptStatus,
        leaseExpiresAt: deliveries.leaseExpiresAt,
        isMessageCancelled: sql<boolean>`(
          SELECT messages.state = 'cancelled' FROM messages
          WHERE messages.user_id = deliveries.user_id AND messages.id = deliveries.message_id)`,
      })
      .from(deliveries)
      .where(sql`reference = ANY(${sql.param(references)})`);
  }

  async updateAttempts(transaction: Transaction, attempts: DeliveryAttempt[]): Promise<void> {
    const attemptRows = unnestRows('attempt', attempts, {
      id: 'uuid',
      state: 'delivery_state',
      error: 'delivery_error',
      providerId: 'text',
      sentAt: 'timestamptz',
      dueAt: 'timestamptz',
      attemptCount: 'int',
      receiptStatus: 'receipt_status',
      leaseExpiresAt: 'timestamptz',
    });
    await transaction.execute(sql`
      UPDATE deliveries SET
        state = attempt.state,
        error = attempt.error,
        provider_id = attempt."providerId",
        sent_at = attempt."sentAt",
        due_at = attempt."dueAt",
        attempt_count = attempt."attemptCount",
        receipt_status = attempt."receiptStatus",
        lease_expires_at = attempt."leaseExpiresAt",
        acknowledged_at = CASE WHEN deliveries.error = attempt.error THEN acknowledged_at END
      FROM ${attemptRows}
      WHERE deliveries.id = attempt.id`);
  }

  /** A leased delivery is being sent, so it keeps its state until its result is recorded. */
  async cancelQueuedDeliveries(transaction: Transaction, key: MessageKey): Promise<void> {
    await transaction
      .update(deliveries)
      .set({ state: 'failed', error: 'cancelled' })
      .where(
        and(
          belongsToMessage(key),
          eq(deliveries.state, 'queued'),
          isNull(deliveries.leaseExpiresAt),
        ),
      );
  }

  /** Queues the latest occurrence's failed deliveries from `startAt` on and returns their count. */
  async requeueFailedDeliveries(
    transaction: Transaction,
    key: MessageKey,
    startAt: Date,
  ): Promise<number> {
    const { rowCount } = await transaction.execute(sql`
      WITH failed AS (
        SELECT deliveries.id,
          (row_number() OVER (ORDER BY position) - 1) * users.send_delay_sec AS offset_sec
        FROM deliveries
        JOIN users ON users.id = deliveries.user_id
        JOIN messages ON messages.user_id = users.id AND messages.id = deliveries.message_id
        WHERE ${belongsToMessage(key)}
          AND occurrence_at = messages.latest_occurrence_at
          AND deliveries.state = 'failed'
      )
      UPDATE deliveries SET
        state = 'queued',
        due_at = ${startAt}::timestamptz + make_interval(secs => failed.offset_sec),
        attempt_count = 0,
        error = NULL,
        provider_id = NULL,
        reference = NULL,
        acknowledged_at = NULL
      FROM failed
      WHERE deliveries.id = failed.id`);
    return rowCount ?? 0;
  }

  /** Must follow every change to the queued deliveries of `userIds`. */
  async refreshNextDueAt(transaction: Transaction, userIds: string[]): Promise<void> {
    await transaction.execute(sql`
      UPDATE users SET next_due_at = ${userNextDueAt} WHERE id = ANY(${sql.param(userIds)})`);
  }
}
