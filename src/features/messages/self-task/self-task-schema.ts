import { z } from 'zod';

import { findMissingPlaceholderFields } from '@rules/sms-text';

import { taskTitleSchema } from '../editor/message-schema';
import { createScheduleSchema } from '../schedule/schedule';

const titleSchema = taskTitleSchema
  .min(1, 'Write your reminder.')
  .refine(
    (title) =>
      findMissingPlaceholderFields({ body: title, taskTitle: title, deadline: null }).length === 0,
    'A quick reminder has no deadline, so remove {deadline}.',
  );

export function createSelfTaskSchema(timeZone: string) {
  return z.object({ taskTitle: titleSchema }).and(createScheduleSchema({ timeZone }));
}
