import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

export const recentContacts = pgTable(
  'recent_contacts',
  {
    userId: createUserIdColumn(),
    phoneE164: text('phone_e164').notNull(),
    name: text('name').notNull(),
    lastUsedAt: createInstantColumn('last_used_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.phoneE164] })],
);

export type RecentContactRow = typeof recentContacts.$inferSelect;
