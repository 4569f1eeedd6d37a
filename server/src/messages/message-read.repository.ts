import { Injectable } from '@nestjs/common';
import {
  and,
  asc,
  desc,
  eq,
  exists,
  getTableColumns,
  isNotNull,
  ne,
  type SQL,
  sql,
} from 'drizzle-orm';
import { ApiError } from '../common/errors/api-error.js';
import { buildSearchCondition } from '../common/text-search.js';
import { Database, type Executor } from '../database/database.js';
import { messageRecipients } from '../database/schema/message-recipients.js';
import { messageSearchTexts } from '../database/schema/message-search-texts.js';
import { defineMessageLists, type MessageRow, messages } from '../database/schema/messages.js';
import type { ListMessagesQuery, Recipient } from './messages.dto.js';

export type MessageSummaryRow = MessageRow & { firstRecipient: Recipient; recipientCount: number };
export type MessageDetailRow = MessageSummaryRow & { recipients: Recipient[] };

const MESSAGE_LISTS = defineMessageLists(messages);

const SEARCH_SAMPLE_SIZE = 200;
/** 5% of the sample, near which both search plans cost the same at 10,000 messages. */
const MIN_COMMON_MATCH_COUNT = 10;

const isRecipientOfMessage = and(
  eq(messageRecipients.userId, messages.userId),
  eq(messageRecipients.messageId, messages.id),
);
const fromRecipients = sql`from ${messageRecipients} where ${isRecipientOfMessage}`;
const recipientJson = sql`json_build_object(
  'id', ${messageRecipients.id},
  'name', ${messageRecipients.name},
  'phoneE164', ${messageRecipients.phoneE164},
  'sourceGroupId', ${messageRecipients.sourceGroupId})`;

const summaryColumns = {
  ...getTableColumns(messages),
  firstRecipient: sql<Recipient>`(select ${recipientJson} ${fromRecipients} and ${messageRecipients.position} = 0)`,
  recipientCount: sql<number>`(select count(*)::int ${fromRecipients})`,
};
const detailColumns = {
  ...summaryColumns,
  recipients: sql<
    Recipient[]
  >`(select json_agg(${recipientJson} order by ${messageRecipients.position}) ${fromRecipients})`,
};

@Injectable()
export class MessageReadRepository {
  constructor(private readonly database: Database) {}

  /** Returns up to `limit + 1` rows, so that the caller can tell whether a page follows. */
  async listMessages(
    userId: string,
    { filter, search, cursor, limit }: ListMessagesQuery,
  ): Promise<(MessageSummaryRow & { sortTime: Date })[]> {
    const { condition, sortTime, isAscending } = MESSAGE_LISTS[filter ?? 'all'];
    const [sortBy, comparison] = isAscending ? [asc, sql`>`] : [desc, sql`<`];
    const isAfterCursor =
      cursor && sql`(${sortTime}, ${messages.id}) ${comparison} (${cursor[0]}, ${cursor[1]})`;
    const searchFilter = await this.buildSearchFilter(userId, search);

    return this.database
      .select({ ...summaryColumns, sortTime: sql`${sortTime}`.mapWith(messages.sendAt) })
      .from(messages)
      .where(and(eq(messages.userId, userId), condition, isAfterCursor, searchFilter))
      .orderBy(sortBy(sortTime), sortBy(messages.id))
      .limit(limit + 1);
  }

  async findMessage(
    executor: Executor,
    userId: string,
    id: string,
  ): Promise<MessageDetailRow | undefined> {
    const [message] = await executor
      .select(detailColumns)
      .from(messages)
      .where(and(eq(messages.userId, userId), eq(messages.id, id)));
    return message;
  }

  async getMessage(executor: Executor, userId: string, id: string): Promise<MessageDetailRow> {
    const message = await this.findMessage(executor, userId, id);
    if (!message) {
      throw new ApiError('not_found', `Message ${id} does not exist`);
    }
    return message;
  }

  listRunningRepeats(executor: Executor, userId: string): Promise<MessageRow[]> {
    return executor
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.userId, userId),
          ne(messages.repeat, 'none'),
          isNotNull(messages.nextRunAt),
        ),
      );
  }

  listScheduledGroupMessages(
    executor: Executor,
    userId: string,
    groupId: string,
  ): Promise<MessageDetailRow[]> {
    return executor
      .select(detailColumns)
      .from(messages)
      .where(this.buildGroupFilter(userId, groupId))
      .orderBy(messages.nextRunAt, messages.id);
  }

  countScheduledGroupMessages(userId: string, groupId: string): Promise<number> {
    return this.database.$count(messages, this.buildGroupFilter(userId, groupId));
  }

  /** Includes a repeat that is sending, because its later occurrences are still scheduled. */
  private buildGroupFilter(userId: string, groupId: string): SQL | undefined {
    return and(
      eq(messages.userId, userId),
      MESSAGE_LISTS.upcoming.condition,
      isNotNull(messages.nextRunAt),
      exists(sql`(select ${fromRecipients} and ${eq(messageRecipients.sourceGroupId, groupId)})`),
    );
  }

  /**
   * A rare search is answered from the trigram index. A common one is tested on each row in list
   * order, which stops at a full page. The planner cannot choose between the two, because it
   * assumes that words occur independently and so takes any phrase to be rare. Both subqueries
   * avoid IN and EXISTS, which it would rewrite as a join.
   */
  private async buildSearchFilter(userId: string, search?: string): Promise<SQL | undefined> {
    const matchesSearch = buildSearchCondition(messageSearchTexts.searchText, search);
    if (!matchesSearch) return undefined;

    const isOwnText = eq(messageSearchTexts.userId, userId);
    if (await this.isCommonSearch(userId, search)) {
      const isTextOfMessage = and(isOwnText, eq(messageSearchTexts.messageId, messages.id));
      return sql`(select ${matchesSearch} from ${messageSearchTexts} where ${isTextOfMessage})`;
    }
    const matchingIds = this.database
      .select({ id: messageSearchTexts.messageId })
      .from(messageSearchTexts)
      .where(and(isOwnText, matchesSearch));
    return sql`${messages.id} = any(array${matchingIds})`;
  }

  /** Message ids are random, so the first ones are a random sample of the user's messages. */
  private async isCommonSearch(userId: string, search?: string): Promise<boolean> {
    const sample = this.database
      .select({ searchText: messageSearchTexts.searchText })
      .from(messageSearchTexts)
      .where(eq(messageSearchTexts.userId, userId))
      .orderBy(messageSearchTexts.messageId)
      .limit(SEARCH_SAMPLE_SIZE)
      .as('sample');
    const matchCount = await this.database.$count(
      sample,
      buildSearchCondition(sample.searchText, search),
    );
    return matchCount >= MIN_COMMON_MATCH_COUNT;
  }
}
