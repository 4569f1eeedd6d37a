import { z } from 'zod';

import { bodySchema } from '@/features/messages/body/body-text';
import { MAX_NAME_LENGTH } from '@rules/limits';

export const templateSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'Give it a title.')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
  body: bodySchema,
});
