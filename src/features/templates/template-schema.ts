import { z } from 'zod';

import { bodySchema } from '@/features/messages/body/body-text';
import { createNameSchema } from '@/lib/names';

export const templateSchema = z.object({
  title: createNameSchema('Give it a title.'),
  body: bodySchema,
});
