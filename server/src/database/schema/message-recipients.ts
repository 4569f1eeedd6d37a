import { foreignKey, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { messages } from './messages.js';

export const messageRecipients = pgTable(
  'message_recipients',
  {
    userId: text('user_id').notNull(),
    messageId: uuid('message_id').notNull(),
    id: uuid('id').notNull(),
    position: integer('position').notNull(),
    name: text('name').notNull(),
    phoneE164: text('phone_e164').notNull(),
    /** Not a foreign key: a recipient outlives the group that it was copied from. */
    sourceGroupId: uuid('source_group_id'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.messageId, table.phoneE164] }),
    foreignKey({
      name: 'message_recipients_message_fk',
      columns: [table.userId, table.messageId],
      foreignColumns: [messages.userId, messages.id],
    }).onDelete('cascade'),
  ],
);
