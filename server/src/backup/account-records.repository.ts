import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { Database, type Transaction } from '../database/database.js';
import { deliveries } from '../database/schema/deliveries.js';
import { groupMembers } from '../database/schema/group-members.js';
import { groups } from '../database/schema/groups.js';
import { messageRecipients } from '../database/schema/message-recipients.js';
import { messages } from '../database/schema/messages.js';
import { templates } from '../database/schema/templates.js';
import type { AccountRecords } from './account-records.js';

interface RecordFilter {
  userId: string;
  /** Undefined selects all of the user's records. */
  ids?: string[];
}

@Injectable()
export class AccountRecordsRepository {
  constructor(private readonly database: Database) {}

  /** Reads one consistent snapshot of the account, in the sheet's row order. */
  findAllRecords(userId: string): Promise<AccountRecords> {
    return this.database.transaction(
      async (transaction) => ({
        messages: await this.findMessages(transaction, { userId }),
        groups: await this.findGroups(transaction, { userId }),
        templates: await this.findTemplates(transaction, { userId }),
      }),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
  }

  /** Reads the stored versions of those of `records` that exist. */
  async findCurrentRecords(
    transaction: Transaction,
    userId: string,
    records: AccountRecords,
  ): Promise<AccountRecords> {
    const buildFilter = (kind: keyof AccountRecords) => ({
      userId,
      ids: records[kind].map(({ id }) => id),
    });
    return {
      messages: await this.findMessages(transaction, buildFilter('messages')),
      groups: await this.findGroups(transaction, buildFilter('groups')),
      templates: await this.findTemplates(transaction, buildFilter('templates')),
    };
  }

  /** Returns, by message id, the occurrences that ran before the message's `sendAt` was moved. */
  async findFormerOccurrences(userId: string): Promise<Map<string, Date[]>> {
    const rows = await this.database
      .selectDistinct({ key: deliveries.messageId, value: deliveries.occurrenceAt })
      .from(messages)
      .innerJoin(
        deliveries,
        and(eq(deliveries.userId, messages.userId), eq(deliveries.messageId, messages.id)),
      )
      .where(and(eq(messages.userId, userId), lt(deliveries.occurrenceAt, messages.sendAt)));
    return groupByKey(rows);
  }

  /** Upcoming messages come first, soonest first, and then the others, newest first. */
  private async findMessages(
    transaction: Transaction,
    filter: RecordFilter,
  ): Promise<AccountRecords['messages']> {
    const { id, taskTitle, deadline, body, sendAt, repeat, repeatUntil } = messages;
    const { nextRunAt, state, createdAt, updatedAt } = messages;
    const messageRows = await transaction
      .select({
        id,
        taskTitle,
        deadline,
        body,
        sendAt,
        repeat,
        repeatUntil,
        nextRunAt,
        state,
        createdAt,
        updatedAt,
      })
      .from(messages)
      .where(matchFilter(messages.userId, id, filter))
      .orderBy(nextRunAt, desc(sendAt), id);

    const { messageId, name, phoneE164, sourceGroupId } = messageRecipients;
    const recipientRows = await transaction
      .select({
        key: messageId,
        value: { id: messageRecipients.id, name, phoneE164, sourceGroupId },
      })
      .from(messageRecipients)
      .where(matchFilter(messageRecipients.userId, messageId, filter))
      .orderBy(messageRecipients.position);

    const recipientsById = groupByKey(recipientRows);
    return messageRows.map((row) => ({ ...row, recipients: recipientsById.get(row.id) ?? [] }));
  }

  private async findGroups(
    transaction: Transaction,
    filter: RecordFilter,
  ): Promise<AccountRecords['groups']> {
    const { id, createdAt, updatedAt } = groups;
    const groupRows = await transaction
      .select({ id, name: groups.name, createdAt, updatedAt })
      .from(groups)
      .where(matchFilter(groups.userId, id, filter))
      .orderBy(groups.sortKey, id);

    const { groupId, name, phoneE164 } = groupMembers;
    const memberRows = await transaction
      .select({ key: groupId, value: { id: groupMembers.id, name, phoneE164 } })
      .from(groupMembers)
      .where(matchFilter(groupMembers.userId, groupId, filter))
      .orderBy(groupMembers.position);

    const membersById = groupByKey(memberRows);
    return groupRows.map((row) => ({ ...row, members: membersById.get(row.id) ?? [] }));
  }

  private findTemplates(
    transaction: Transaction,
    filter: RecordFilter,
  ): Promise<AccountRecords['templates']> {
    const { id, title, body, updatedAt } = templates;
    return transaction
      .select({ id, title, body, updatedAt })
      .from(templates)
      .where(matchFilter(templates.userId, id, filter))
      .orderBy(templates.sortKey, id);
  }
}

/** `ids` is bound as one array, because a statement takes at most 65,535 parameters. */
function matchFilter(userIdColumn: PgColumn, idColumn: PgColumn, { userId, ids }: RecordFilter) {
  return and(eq(userIdColumn, userId), ids && sql`${idColumn} = any(${sql.param(ids)}::uuid[])`);
}

function groupByKey<Value>(rows: { key: string; value: Value }[]): Map<string, Value[]> {
  const valuesByKey = new Map<string, Value[]>();
  for (const { key, value } of rows) {
    const values = valuesByKey.get(key);
    if (values) values.push(value);
    else valuesByKey.set(key, [value]);
  }
  return valuesByKey;
}
