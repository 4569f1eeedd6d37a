import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

export const groups = pgTable(
  'groups',
  {
    userId: createUserIdColumn(),
    id: uuid('id').notNull(),
    name: text('name').notNull(),
    /** `name` without letter case and accents. */
    sortKey: text('sort_key').notNull(),
    createdAt: createInstantColumn('created_at').notNull(),
    updatedAt: createInstantColumn('updated_at').notNull(),
  },
  // No index on `sortKey`: a foreign key check could choose it and scan all of the user's groups.
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export type GroupRow = typeof groups.$inferSelect;
