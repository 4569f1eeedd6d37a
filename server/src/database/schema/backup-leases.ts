import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

/** A row exists while a backup or restore of the user runs, or until a crashed run's expires. */
export const backupLeases = pgTable('backup_leases', {
  userId: createUserIdColumn().primaryKey(),
  token: uuid('token').notNull(),
  expiresAt: createInstantColumn('expires_at').notNull(),
});
