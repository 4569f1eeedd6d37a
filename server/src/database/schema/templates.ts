import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

export const templates = pgTable(
  'templates',
  {
    userId: createUserIdColumn(),
    id: uuid('id').notNull(),
    title: text('title').notNull(),
    body: text('body').notNull(),
    /** `title` without letter case and accents. */
    sortKey: text('sort_key').notNull(),
    searchText: text('search_text').notNull(),
    updatedAt: createInstantColumn('updated_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('templates_sort_idx').on(table.userId, table.sortKey, table.id),
  ],
);

export type TemplateRow = typeof templates.$inferSelect;
