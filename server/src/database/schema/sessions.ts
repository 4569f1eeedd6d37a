import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: createUserIdColumn(),
    lastUsedAt: createInstantColumn('last_used_at').notNull(),
  },
  (table) => [index('sessions_user_idx').on(table.userId)],
);
