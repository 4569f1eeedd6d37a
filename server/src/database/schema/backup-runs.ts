import { bigint, index, integer, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

export const backupRunKindEnum = pgEnum('backup_run_kind', ['backup', 'restore', 'contacts']);
export const backupRunStatusEnum = pgEnum('backup_run_status', ['ok', 'failed']);
export const backupRunErrorEnum = pgEnum('backup_run_error', [
  'reauth_required',
  'google_unavailable',
  'backup_not_found',
  'too_many_rows',
  'internal_error',
]);

export const backupRuns = pgTable(
  'backup_runs',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    /** Orders the runs, since two can have the same `at`. */
    sequenceNumber: bigint('sequence_number', { mode: 'number' }).generatedAlwaysAsIdentity(),
    kind: backupRunKindEnum('kind').notNull(),
    at: createInstantColumn('at').notNull(),
    rows: integer('rows').notNull(),
    rejected: integer('rejected').notNull(),
    status: backupRunStatusEnum('status').notNull(),
    errorCode: backupRunErrorEnum('error_code'),
  },
  (table) => [index('backup_runs_user_idx').on(table.userId, table.sequenceNumber)],
);

export type BackupRunRow = typeof backupRuns.$inferSelect;
