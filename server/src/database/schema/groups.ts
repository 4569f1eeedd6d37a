import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

export const groups = pgTable(
  'groups',
  {
    userId: createUserIdColumn(),
    id: uuid('id').notNull(),
    name: text('name').notNull(),
    createdAt: createInstantColumn('created_at').notNull(),
    updatedAt: createInstantColumn('updated_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);

export type GroupRow = typeof groups.$inferSelect;
