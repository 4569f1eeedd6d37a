import { z } from 'zod';
import { createPageQuerySchema, createPageSchema } from '../common/pagination.js';
import { dateSchema, instantInputSchema, instantSchema, uuidSchema } from '../common/schemas.js';
import {
  deliveryErrorEnum,
  deliveryStateEnum,
  type DeliveryRow,
} from '../database/schema/deliveries.js';
import {
  computeOccurrenceOutcome,
  type DeliveryCounts,
  OCCURRENCE_OUTCOMES,
} from './message-state.js';

const countSchema = z.int().nonnegative();

const deliverySchema = z
  .object({
    id: uuidSchema,
    messageId: uuidSchema,
    occurrenceAt: instantSchema,
    name: z.string(),
    phoneE164: z.string(),
    text: z.string(),
    state: z.enum(deliveryStateEnum.enumValues).meta({ id: 'DeliveryState' }),
    error: z
      .enum(deliveryErrorEnum.enumValues)
      .meta({ id: 'DeliveryError' })
      .nullable()
      .describe('On a queued delivery, the error of the attempt that will be retried.'),
    providerId: z.string().nullable(),
    sentAt: instantSchema.nullable(),
    attemptCount: countSchema,
    nextAttemptAt: instantSchema
      .nullable()
      .describe('The earliest time of the next attempt. Null unless one is waiting.'),
  })
  .meta({ id: 'Delivery' });

export const occurrenceSummarySchema = z
  .object({
    occurrenceAt: instantSchema,
    outcome: z.enum(OCCURRENCE_OUTCOMES).meta({ id: 'OccurrenceOutcome' }),
    queuedCount: countSchema,
    sentCount: countSchema,
    deliveredCount: countSchema,
    failedCount: countSchema,
    cancelledCount: countSchema,
  })
  .meta({ id: 'OccurrenceSummary' });

const occurrenceSchema = occurrenceSummarySchema
  .extend({ deliveries: z.array(deliverySchema) })
  .meta({ id: 'Occurrence' });

export const occurrencePageSchema = createPageSchema('OccurrencePage', occurrenceSchema);
export const occurrencePageQuerySchema = createPageQuerySchema(instantInputSchema);

const unconfirmedCountSchema = countSchema.describe(
  'The part of deliveryCount whose error is outcome_unknown.',
);

const messageFailureSchema = z
  .object({
    messageId: uuidSchema,
    taskTitle: z.string().nullable(),
    deadline: dateSchema.nullable(),
    body: z.string(),
    occurrenceAt: instantSchema.describe('The latest occurrence with an unacknowledged failure.'),
    deliveryCount: countSchema,
    unconfirmedCount: unconfirmedCountSchema,
    firstRecipient: z.object({ name: z.string(), phoneE164: z.string() }),
  })
  .meta({ id: 'MessageFailure' });

export const failureListSchema = z
  .object({
    deliveryCount: countSchema,
    unconfirmedCount: unconfirmedCountSchema,
    messageCount: countSchema,
    items: z.array(messageFailureSchema),
  })
  .meta({ id: 'FailureList' });

export type DeliveryDto = z.infer<typeof deliverySchema>;
export type OccurrenceSummaryDto = z.infer<typeof occurrenceSummarySchema>;
export type OccurrencePageDto = z.infer<typeof occurrencePageSchema>;
export type OccurrencePageQuery = z.infer<typeof occurrencePageQuerySchema>;
export type FailureListDto = z.infer<typeof failureListSchema>;

export function mapDelivery(row: DeliveryRow): DeliveryDto {
  const isWaiting = row.state === 'queued' && row.leaseExpiresAt === null;
  return {
    id: row.id,
    messageId: row.messageId,
    occurrenceAt: row.occurrenceAt.toISOString(),
    name: row.recipientName,
    phoneE164: row.phoneE164,
    text: row.text,
    state: row.state,
    error: row.error,
    providerId: row.providerId,
    sentAt: row.sentAt?.toISOString() ?? null,
    attemptCount: row.attemptCount,
    nextAttemptAt: isWaiting ? row.dueAt.toISOString() : null,
  };
}

export function mapOccurrenceSummary(
  occurrenceAt: Date,
  counts: DeliveryCounts,
): OccurrenceSummaryDto {
  return {
    occurrenceAt: occurrenceAt.toISOString(),
    outcome: computeOccurrenceOutcome(counts),
    ...counts,
  };
}
