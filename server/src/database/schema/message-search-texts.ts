import { foreignKey, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { messages } from './messages.js';

/** Separate from `messages`, so that the scheduler's updates do not write to the trigram index. */
export const messageSearchTexts = pgTable(
  'message_search_texts',
  {
    userId: text('user_id').notNull(),
    messageId: uuid('message_id').notNull(),
    searchText: text('search_text').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.messageId] }),
    foreignKey({
      name: 'message_search_texts_message_fk',
      columns: [table.userId, table.messageId],
      foreignColumns: [messages.userId, messages.id],
    }).onDelete('cascade'),
    index('message_search_texts_trigram_idx')
      .using('gin', table.userId, table.searchText.op('gin_trgm_ops'))
      // Every search reads the whole pending list, which may reach 4,096 kB by default.
      .with({ gin_pending_list_limit: 128 }),
  ],
);
