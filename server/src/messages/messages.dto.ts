import { z } from 'zod';
import { writeStampSchema } from '../common/last-write-wins.js';
import { createPageQuerySchema, createPageSchema } from '../common/pagination.js';
import { dateSchema, instantInputSchema, instantSchema, uuidSchema } from '../common/schemas.js';
import { searchSchema } from '../common/text-search.js';
import { messageStateEnum } from '../database/schema/messages.js';
import { occurrenceSummarySchema } from '../deliveries/deliveries.dto.js';
import { createPeopleSchema, personInputSchema } from '../people/people.dto.js';
import { bodySchema, taskTitleSchema } from './message-field-schemas.js';
import { REPEATS } from './schedule.js';

const repeatSchema = z.enum(REPEATS).meta({ id: 'Repeat' });

const recipientSchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    phoneE164: z.string(),
    sourceGroupId: uuidSchema.nullable(),
  })
  .meta({ id: 'Recipient' });

const messageSummarySchema = z
  .object({
    id: uuidSchema,
    taskTitle: z.string().nullable(),
    deadline: dateSchema.nullable(),
    body: z.string(),
    sendAt: instantSchema,
    repeat: repeatSchema,
    repeatUntil: dateSchema.nullable(),
    nextRunAt: instantSchema.nullable(),
    state: z.enum(messageStateEnum.enumValues).meta({ id: 'MessageState' }),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    firstRecipient: recipientSchema,
    recipientCount: z.int(),
    latestOccurrence: occurrenceSummarySchema.nullable(),
  })
  .meta({ id: 'MessageSummary' });

export const messageSchema = messageSummarySchema
  .extend({
    recipients: z.array(recipientSchema),
    nextOccurrences: z
      .array(instantSchema)
      .meta({ description: 'Up to three, starting with nextRunAt.' }),
  })
  .meta({ id: 'Message' });

export const messagePageSchema = createPageSchema('MessagePage', messageSummarySchema);

export const listMessagesQuerySchema = createPageQuerySchema(
  z.tuple([instantInputSchema, uuidSchema]),
).extend({
  filter: z.enum(['upcoming', 'sent', 'cancelled_or_failed']).optional(),
  search: searchSchema,
});

const recipientInputSchema = personInputSchema
  .extend({ sourceGroupId: uuidSchema.nullable().default(null) })
  .meta({ id: 'RecipientInput' });

const messageInputSchema = writeStampSchema.extend({
  body: bodySchema,
  sendAt: instantInputSchema,
  recipients: createPeopleSchema(recipientInputSchema).min(1),
  taskTitle: taskTitleSchema.optional(),
  deadline: dateSchema.nullish(),
  repeat: repeatSchema.optional(),
  repeatUntil: dateSchema.nullish(),
});

export const createMessageRequestSchema = messageInputSchema
  .extend({ id: uuidSchema.optional() })
  .meta({ id: 'CreateMessageRequest' });

export const updateMessageRequestSchema = messageInputSchema
  .partial()
  .meta({ id: 'UpdateMessageRequest' });

export const cancelMessageRequestSchema = writeStampSchema
  .meta({ id: 'CancelMessageRequest' })
  .default({});

export const skipOccurrenceRequestSchema = z
  .object({ occurrenceAt: instantInputSchema })
  .meta({ id: 'SkipOccurrenceRequest' });

export type Recipient = z.infer<typeof recipientSchema>;
export type MessageSummaryDto = z.infer<typeof messageSummarySchema>;
export type MessageDto = z.infer<typeof messageSchema>;
export type ListMessagesQuery = z.infer<typeof listMessagesQuerySchema>;
export type CreateMessageRequest = z.infer<typeof createMessageRequestSchema>;
export type UpdateMessageRequest = z.infer<typeof updateMessageRequestSchema>;
export type SkipOccurrenceRequest = z.infer<typeof skipOccurrenceRequestSchema>;
