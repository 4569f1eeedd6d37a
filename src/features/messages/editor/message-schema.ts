import { z } from 'zod';

import { FIELD_ERROR_MESSAGES } from '@/lib/api/error-messages';
import { formatPersonCount } from '@/lib/text';
import { MAX_RECIPIENT_COUNT, MAX_TASK_TITLE_LENGTH } from '@rules/limits';
import { findMissingPlaceholderFields } from '@rules/sms-text';

import { bodySchema } from '../body/body-text';
import { createScheduleSchema, type ScheduleSchemaOptions } from '../schedule/schedule';
import type { DraftRecipient } from './recipients/recipient-list';

const MISSING_FIELD_MESSAGES = {
  taskTitle: FIELD_ERROR_MESSAGES.placeholder_field_missing,
  deadline: FIELD_ERROR_MESSAGES['deadline.placeholder_field_missing'],
};

export const taskTitleSchema = z
  .string()
  .trim()
  .max(MAX_TASK_TITLE_LENGTH, FIELD_ERROR_MESSAGES['taskTitle.too_long']);

const recipientsSchema = z
  .array(z.custom<DraftRecipient>())
  .min(1, FIELD_ERROR_MESSAGES['recipients.required'])
  .superRefine(({ length: recipientCount }, context) => {
    if (recipientCount > MAX_RECIPIENT_COUNT) {
      const excess = formatPersonCount(recipientCount - MAX_RECIPIENT_COUNT);
      context.addIssue(
        `One message can go to ${MAX_RECIPIENT_COUNT} people, and this one has ${recipientCount}. Remove ${excess}, or split it into separate messages.`,
      );
    }
  });

const textSchema = z
  .object({
    body: bodySchema,
    taskTitle: taskTitleSchema.nullable(),
    deadline: z.string().nullable(),
  })
  .superRefine((text, context) => {
    for (const field of findMissingPlaceholderFields(text)) {
      context.addIssue({ code: 'custom', path: [field], message: MISSING_FIELD_MESSAGES[field] });
    }
  });

export function createMessageSchema(options: ScheduleSchemaOptions) {
  return z
    .object({ recipients: recipientsSchema })
    .and(textSchema)
    .and(createScheduleSchema(options));
}
