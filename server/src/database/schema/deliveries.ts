import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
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
    attemptCount: integer('attempt_count').notNull().default(0),
    dueAt: createInstantColumn('due_at').notNull(),
    leaseExpiresAt: createInstantColumn('lease_expires_at'),
    acknowledgedAt: createInstantColumn('acknowledged_at'),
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
    index('deliveries_due_idx')
      .on(table.dueAt)
      .where(sql`${table.state} = 'queued'`),
  ],
);

export type DeliveryRow = typeof deliveries.$inferSelect;
export type DeliveryState = DeliveryRow['state'];
export type DeliveryError = NonNullable<DeliveryRow['error']>;
