import { z } from 'zod';
import { uuidSchema } from '../common/schemas.js';
import { createPeopleSchema, personInputSchema } from '../people/people.dto.js';

export const groupUsageSchema = z.object({ messageCount: z.int() }).meta({ id: 'GroupUsage' });

export const groupChangeRequestSchema = z
  .object({
    added: createPeopleSchema(personInputSchema),
    removedPhones: createPeopleSchema(z.e164()),
  })
  .meta({ id: 'GroupChangeRequest' });

const skippedMessageSchema = z
  .object({
    messageId: uuidSchema,
    taskTitle: z.string().nullable(),
    body: z.string(),
    reason: z.enum(['no_recipients', 'too_many_recipients']),
  })
  .meta({ id: 'SkippedMessage' });

export const groupChangeResultSchema = z
  .object({ updatedCount: z.int(), skipped: z.array(skippedMessageSchema) })
  .meta({ id: 'GroupChangeResult' });

export type GroupUsageDto = z.infer<typeof groupUsageSchema>;
export type GroupChangeRequest = z.infer<typeof groupChangeRequestSchema>;
export type SkippedMessage = z.infer<typeof skippedMessageSchema>;
export type GroupChangeResultDto = z.infer<typeof groupChangeResultSchema>;
