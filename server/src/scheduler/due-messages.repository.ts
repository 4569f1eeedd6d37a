import { Injectable } from '@nestjs/common';
import { and, eq, lte, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { messages } from '../database/schema/messages.js';
import { users } from '../database/schema/users.js';
import { unnestRows } from '../database/unnest-rows.js';
import {
  type MessageKey,
  selectMessageKeys,
  serializeMessageKey,
} from '../deliveries/message-key.js';
import type {
  DueMessage,
  DueRecipient,
  OccurrencePlan,
  PlannedDelivery,
} from './occurrence-plan.js';

/** Matches the rows of `messages` that start an occurrence at their `next_run_at`. */
export function isStartable(excludedKeys: MessageKey[]): SQL {
  return sql`messages.state <> 'cancelled'
    AND (messages.user_id, messages.id) NOT IN ${selectMessageKeys(excludedKeys)}`;
}

@Injectable()
export class DueMessagesRepository {
  /** Locks each message with its user, and skips those that another transaction has locked. */
  lockDueMessages(
    transaction: Transaction,
    options: { currentTime: Date; excludedKeys: MessageKey[]; limit: number },
  ): Promise<DueMessage[]> {
    return transaction
      .select({
        userId: messages.userId,
        messageId: messages.id,
        occurrenceAt: sql`${messages.nextRunAt}`.mapWith(messages.nextRunAt),
        content: {
          body: messages.body,
          taskTitle: messages.taskTitle,
          deadline: messages.deadline,
        },
        schedule: {
          sendAt: messages.sendAt,
          repeat: messages.repeat,
          repeatUntil: messages.repeatUntil,
          timeZone: users.timeZone,
        },
        sender: {
          displayName: users.displayName,
          phoneE164: users.phoneE164,
          sendDelaySec: users.sendDelaySec,
        },
      })
      .from(users)
      .innerJoin(messages, eq(messages.userId, users.id))
      .where(and(lte(messages.nextRunAt, options.currentTime), isStartable(options.excludedKeys)))
      .orderBy(messages.nextRunAt)
      .limit(options.limit)
      .for('no key update', { skipLocked: true });
  }

  /**
   * Returns the recipients by serialized message key. This is a separate statement because the
   * snapshot of `lockDueMessages` can precede an edit that committed before the lock was granted.
   */
  async findRecipients(
    transaction: Transaction,
    keys: MessageKey[],
  ): Promise<Map<string, DueRecipient[]>> {
    const { rows } = await transaction.execute<MessageKey & { recipients: DueRecipient[] }>(sql`
      SELECT message_key.*, to_json(ARRAY(
        SELECT json_build_object('name', name, 'phoneE164', phone_e164)
        FROM message_recipients
        WHERE user_id = message_key."userId" AND message_id = message_key."messageId"
        ORDER BY position
      )) AS recipients
      FROM ${selectMessageKeys(keys)} AS message_key`);
    return new Map(rows.map((row) => [serializeMessageKey(row), row.recipients]));
  }

  /** Returns the inserted row count, which excludes deliveries that already exist. */
  async insertDeliveries(transaction: Transaction, deliveries: PlannedDelivery[]): Promise<number> {
    const deliveryRows = unnestRows('delivery', deliveries, {
      userId: 'text',
      messageId: 'uuid',
      occurrenceAt: 'timestamptz',
      position: 'int',
      name: 'text',
      phoneE164: 'text',
      text: 'text',
      dueAt: 'timestamptz',
    });
    const { rowCount } = await transaction.execute(sql`
      INSERT INTO deliveries
        (user_id, message_id, occurrence_at, position, recipient_name, phone_e164, text, due_at)
      SELECT * FROM ${deliveryRows}
      ON CONFLICT (user_id, message_id, occurrence_at, phone_e164) DO NOTHING`);
    return rowCount ?? 0;
  }

  async markSending(transaction: Transaction, plans: OccurrencePlan[]): Promise<void> {
    const planRows = unnestRows('plan', plans, {
      userId: 'text',
      messageId: 'uuid',
      occurrenceAt: 'timestamptz',
      nextRunAt: 'timestamptz',
    });
    await transaction.execute(sql`
      UPDATE messages SET
        state = 'sending',
        latest_occurrence_at = plan."occurrenceAt",
        next_run_at = plan."nextRunAt"
      FROM ${planRows}
      WHERE user_id = plan."userId" AND id = plan."messageId"`);
  }
}
