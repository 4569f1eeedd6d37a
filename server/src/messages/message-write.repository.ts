import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { buildSearchText } from '../common/text-search.js';
import { splitIntoBatches } from '../database/batches.js';
import type { Transaction } from '../database/database.js';
import { messageRecipients } from '../database/schema/message-recipients.js';
import { messageSearchTexts } from '../database/schema/message-search-texts.js';
import { type MessageRow, messages } from '../database/schema/messages.js';
import { unnestRows } from '../database/unnest-rows.js';
import { buildUpsertSet } from '../database/upsert-set.js';
import type { Recipient } from './messages.dto.js';

export interface MessageRecord extends Omit<MessageRow, 'userId' | 'latestOccurrenceAt'> {
  /** Ignored for an existing message, whose value the scheduler maintains. */
  latestOccurrenceAt?: Date | null;
  recipients: Recipient[];
}

const MESSAGE_UPSERT_SET = buildUpsertSet({
  taskTitle: messages.taskTitle,
  deadline: messages.deadline,
  body: messages.body,
  sendAt: messages.sendAt,
  repeat: messages.repeat,
  repeatUntil: messages.repeatUntil,
  nextRunAt: messages.nextRunAt,
  state: messages.state,
  updatedAt: messages.updatedAt,
});

/** Every method requires `transaction` to hold the user's row lock. */
@Injectable()
export class MessageWriteRepository {
  /** Inserts or replaces messages, together with their recipients and search text. */
  async saveMessages(
    transaction: Transaction,
    userId: string,
    records: MessageRecord[],
  ): Promise<void> {
    for (const batch of splitIntoBatches(records)) {
      await transaction
        .insert(messages)
        .values(batch.map((record) => ({ ...record, userId })))
        .onConflictDoUpdate({ target: [messages.userId, messages.id], set: MESSAGE_UPSERT_SET });
      await this.replaceRecipients(transaction, userId, batch);
      await this.replaceSearchTexts(transaction, userId, batch);
    }
  }

  async updateRunTimes(
    transaction: Transaction,
    userId: string,
    changes: Pick<MessageRow, 'id' | 'sendAt' | 'nextRunAt'>[],
  ): Promise<void> {
    const changeRows = unnestRows('change', changes, {
      id: 'uuid',
      sendAt: 'timestamptz',
      nextRunAt: 'timestamptz',
    });
    await transaction.execute(sql`
      UPDATE messages SET send_at = change."sendAt", next_run_at = change."nextRunAt"
      FROM ${changeRows}
      WHERE user_id = ${userId} AND messages.id = change.id`);
  }

  async updateState(
    transaction: Transaction,
    { userId, id }: MessageRow,
    values: Pick<MessageRow, 'state' | 'nextRunAt'> & { updatedAt?: Date },
  ): Promise<void> {
    await transaction
      .update(messages)
      .set(values)
      .where(and(eq(messages.userId, userId), eq(messages.id, id)));
  }

  async deleteMessage(transaction: Transaction, { userId, id }: MessageRow): Promise<void> {
    await transaction.delete(messages).where(and(eq(messages.userId, userId), eq(messages.id, id)));
  }

  private async replaceRecipients(
    transaction: Transaction,
    userId: string,
    records: MessageRecord[],
  ): Promise<void> {
    const messageIds = records.map(({ id }) => id);
    await transaction
      .delete(messageRecipients)
      .where(
        and(eq(messageRecipients.userId, userId), inArray(messageRecipients.messageId, messageIds)),
      );

    const rows = records.flatMap(({ id: messageId, recipients }) =>
      recipients.map((recipient, position) => ({ ...recipient, messageId, position })),
    );
    const recipientRows = unnestRows('recipient', rows, {
      messageId: 'uuid',
      id: 'uuid',
      position: 'integer',
      name: 'text',
      phoneE164: 'text',
      sourceGroupId: 'uuid',
    });
    await transaction.execute(sql`
      INSERT INTO message_recipients
        (user_id, message_id, id, position, name, phone_e164, source_group_id)
      SELECT ${userId}, recipient.* FROM ${recipientRows}`);
  }

  private async replaceSearchTexts(
    transaction: Transaction,
    userId: string,
    records: MessageRecord[],
  ): Promise<void> {
    const rows = records.map(({ id, body, taskTitle, recipients }) => {
      const recipientTexts = recipients.flatMap(({ name, phoneE164 }) => [name, phoneE164]);
      return {
        userId,
        messageId: id,
        searchText: buildSearchText([body, taskTitle ?? '', ...recipientTexts]),
      };
    });
    await transaction
      .insert(messageSearchTexts)
      .values(rows)
      .onConflictDoUpdate({
        target: [messageSearchTexts.userId, messageSearchTexts.messageId],
        set: buildUpsertSet({ searchText: messageSearchTexts.searchText }),
      });
  }
}
