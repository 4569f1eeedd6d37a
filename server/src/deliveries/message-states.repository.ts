import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { messages, type MessageState } from '../database/schema/messages.js';
import { unnestRows } from '../database/unnest-rows.js';
import { deliveryCounts } from './delivery-sql.js';
import { type MessageKey, selectMessageKeys } from './message-key.js';
import type { DeliveryCounts } from './message-state.js';

interface MessageProgress extends MessageKey {
  state: MessageState;
  nextRunAt: Date | null;
  hasQueuedDelivery: boolean;
  latestCounts: DeliveryCounts;
}

@Injectable()
export class MessageStatesRepository {
  findProgress(transaction: Transaction, keys: MessageKey[]): Promise<MessageProgress[]> {
    return transaction
      .select({
        userId: messages.userId,
        messageId: messages.id,
        state: messages.state,
        nextRunAt: messages.nextRunAt,
        hasQueuedDelivery: sql<boolean>`EXISTS (
          SELECT FROM deliveries
          WHERE user_id = messages.user_id AND message_id = messages.id AND state = 'queued')`,
        latestCounts: sql<DeliveryCounts>`(
          SELECT ${deliveryCounts} FROM deliveries
          WHERE user_id = messages.user_id
            AND message_id = messages.id
            AND occurrence_at = messages.latest_occurrence_at)`,
      })
      .from(messages)
      .where(sql`(user_id, id) IN ${selectMessageKeys(keys)}`);
  }

  async updateStates(
    transaction: Transaction,
    changes: (MessageKey & { state: MessageState })[],
  ): Promise<void> {
    const changeRows = unnestRows('change', changes, {
      userId: 'text',
      messageId: 'uuid',
      state: 'message_state',
    });
    await transaction.execute(sql`
      UPDATE messages SET state = change.state
      FROM ${changeRows}
      WHERE user_id = change."userId" AND id = change."messageId"`);
  }
}
