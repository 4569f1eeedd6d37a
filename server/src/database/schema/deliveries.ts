import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns.js';
import { messages } from './messages.js';

export const deliveryStateEnum = pgEnum('delivery_state', [
  'queued',
  'sent',
  'delivered',
  'failed',
]);

export const deliveryErrorEnum = pgEnum('delivery_error', [
  'gateway_unavailable',
  'gateway_rejected',
  'undelivered',
  'outcome_unknown',
  'send_window_exceeded',
  'opted_out',
  'quota_exceeded',
  'cancelled',
]);

export const receiptStatusEnum = pgEnum('receipt_status', [
  'accepted',
  'delivered',
  'undelivered',
  'rejected',
]);

/** A recipient that Cancel left unsent is not a failure. */
export const isUnacknowledgedFailure = sql`state = 'failed' AND error <> 'cancelled' AND acknowledged_at IS NULL`;

/** One SMS to one recipient in one occurrence. The `queued` rows are the send queue. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: text('user_id').notNull(),
    messageId: uuid('message_id').notNull(),
    occurrenceAt: createInstantColumn('occurrence_at').notNull(),
    position: integer('position').notNull(),
    recipientName: text('recipient_name').notNull(),
    phoneE164: text('phone_e164').notNull(),
    text: text('text').notNull(),
    state: deliveryStateEnum('state').notNull().default('queued'),
    error: deliveryErrorEnum('error'),
    providerId: text('provider_id'),
    sentAt: createInstantColumn('sent_at'),
    dueAt: createInstantColumn('due_at').notNull(),
    acknowledgedAt: createInstantColumn('acknowledged_at'),
    attemptCount: integer('attempt_count').notNull().default(0),
    // The remaining columns describe the latest attempt.
    attemptedAt: createInstantColumn('attempted_at'),
    reference: text('reference'),
    receiptStatus: receiptStatusEnum('receipt_status'),
    /** Set from the claim until a result or a receipt is recorded. */
    leaseExpiresAt: createInstantColumn('lease_expires_at'),
  },
  (table) => [
    foreignKey({
      name: 'deliveries_message_fk',
      columns: [table.userId, table.messageId],
      foreignColumns: [messages.userId, messages.id],
    }).onDelete('cascade'),
    unique('deliveries_occurrence_phone_unique').on(
      table.userId,
      table.messageId,
      table.occurrenceAt,
      table.phoneE164,
    ),
    index('deliveries_queued_idx')
      .on(table.userId, table.dueAt, table.messageId)
      .where(sql`state = 'queued'`),
    index('deliveries_lease_idx')
      .on(table.leaseExpiresAt)
      .where(sql`lease_expires_at IS NOT NULL`),
    uniqueIndex('deliveries_reference_idx')
      .on(table.reference)
      .where(sql`reference IS NOT NULL`),
    index('deliveries_failure_idx')
      .on(table.userId, table.messageId, table.occurrenceAt)
      .where(isUnacknowledgedFailure),
  ],
);

export type DeliveryRow = typeof deliveries.$inferSelect;
export type DeliveryState = DeliveryRow['state'];
export type DeliveryError = NonNullable<DeliveryRow['error']>;
export type ReceiptStatus = NonNullable<DeliveryRow['receiptStatus']>;
