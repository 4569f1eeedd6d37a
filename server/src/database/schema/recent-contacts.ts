import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

export const recentContacts = pgTable(
  'recent_contacts',
  {
    userId: createUserIdColumn(),
    phoneE164: text('phone_e164').notNull(),
    name: text('name').notNull(),
    /** 0 is the most recent. The recipients of one message share their `lastUsedAt`. */
    position: integer('position').notNull(),
    lastUsedAt: createInstantColumn('last_used_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.phoneE164] })],
);

export type RecentContactRow = typeof recentContacts.$inferSelect;
