import { textSchema } from '../common/schemas.js';
import { MAX_BODY_LENGTH, MAX_TASK_TITLE_LENGTH } from '../rules/limits.js';

/** The body of a message or a template. */
export const bodySchema = textSchema.trim().min(1).max(MAX_BODY_LENGTH);

export const taskTitleSchema = textSchema
  .trim()
  .max(MAX_TASK_TITLE_LENGTH)
  .nullable()
  .transform((taskTitle) => (taskTitle === '' ? null : taskTitle));
