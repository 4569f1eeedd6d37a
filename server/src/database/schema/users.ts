import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { DEFAULT_LEAD_DAYS, DEFAULT_SEND_DELAY_SEC } from '../../rules/limits.js';
import { createInstantColumn } from './columns.js';

/** When the user's next delivery can be claimed; null when none is queued. */
export const userClaimAt = sql`(CASE WHEN next_send_at > next_due_at THEN next_send_at ELSE next_due_at END)`;

export const users = pgTable(
  'users',
  {
    /** The `sub` claim of the user's Google ID token. */
    id: text('id').primaryKey(),
    email: text('email').notNull(),
    displayName: text('display_name').notNull(),
    phoneE164: text('phone_e164'),
    timeZone: text('time_zone').notNull().default('UTC'),
    sendDelaySec: integer('send_delay_sec').notNull().default(DEFAULT_SEND_DELAY_SEC),
    defaultLeadDays: integer('default_lead_days').notNull().default(DEFAULT_LEAD_DAYS),
    encryptedRefreshToken: text('encrypted_refresh_token'),
    hasSpreadsheetAccess: boolean('has_spreadsheet_access').notNull().default(false),
    spreadsheetId: text('spreadsheet_id'),
    /** Hash of the sheet's data at the last backup or restore; a mismatch means unrestored edits. */
    sheetHash: text('sheet_hash'),
    lastBackupAt: createInstantColumn('last_backup_at'),
    /** Earliest instant at which the user's next SMS may be sent; null before the first one. */
    nextSendAt: createInstantColumn('next_send_at'),
    /** Earliest `dueAt` of the user's queued deliveries; null when there is none. */
    nextDueAt: createInstantColumn('next_due_at'),
    /** The UTC day that `quotaCount` belongs to. */
    quotaDate: date('quota_date'),
    quotaCount: integer('quota_count').notNull().default(0),
    createdAt: createInstantColumn('created_at').notNull(),
  },
  (table) => [
    index('users_claim_at_idx')
      .on(userClaimAt)
      .where(sql`${userClaimAt} IS NOT NULL`),
    index('users_next_due_at_idx')
      .on(table.nextDueAt)
      .where(sql`next_due_at IS NOT NULL`),
  ],
);

export type UserRow = typeof users.$inferSelect;

/** The owner of a row. Deleting the user deletes the row. */
export function createUserIdColumn() {
  return text('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
