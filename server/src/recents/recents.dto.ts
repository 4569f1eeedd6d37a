import { z } from 'zod';
import { createPageSchema } from '../common/pagination.js';
import { instantSchema } from '../common/schemas.js';

const recentContactSchema = z
  .object({ name: z.string(), phoneE164: z.string(), lastUsedAt: instantSchema })
  .meta({ id: 'RecentContact' });

export const recentContactListSchema = createPageSchema('RecentContactList', recentContactSchema);

export type RecentContactListDto = z.infer<typeof recentContactListSchema>;
