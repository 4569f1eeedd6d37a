import { index, integer, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

export const backupRunKindEnum = pgEnum('backup_run_kind', ['backup', 'restore', 'contacts']);
export const backupRunStatusEnum = pgEnum('backup_run_status', ['ok', 'failed']);

export const backupRuns = pgTable(
  'backup_runs',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    kind: backupRunKindEnum('kind').notNull(),
    at: createInstantColumn('at').notNull(),
    rows: integer('rows').notNull(),
    rejected: integer('rejected').notNull(),
    status: backupRunStatusEnum('status').notNull(),
  },
  (table) => [index('backup_runs_user_idx').on(table.userId, table.at)],
);

export type BackupRunRow = typeof backupRuns.$inferSelect;
