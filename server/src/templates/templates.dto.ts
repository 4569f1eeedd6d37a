import { z } from 'zod';
import { writeStampSchema } from '../common/last-write-wins.js';
import { namePageQuerySchema } from '../common/name-pagination.js';
import { createPageSchema } from '../common/pagination.js';
import { instantSchema, textSchema, uuidSchema } from '../common/schemas.js';
import { searchSchema } from '../common/text-search.js';
import { bodySchema } from '../messages/message-field-schemas.js';
import { MAX_NAME_LENGTH } from '../rules/limits.js';
import type { TemplateRecord } from './templates.repository.js';

export const templateTitleSchema = textSchema.trim().min(1).max(MAX_NAME_LENGTH);

export const templateSchema = z
  .object({ id: uuidSchema, title: z.string(), body: z.string(), updatedAt: instantSchema })
  .meta({ id: 'Template' });

export const templatePageSchema = createPageSchema('TemplatePage', templateSchema);

export const listTemplatesQuerySchema = namePageQuerySchema.extend({ search: searchSchema });

const templateInputSchema = writeStampSchema.extend({
  title: templateTitleSchema,
  body: bodySchema,
});

export const createTemplateRequestSchema = templateInputSchema
  .extend({ id: uuidSchema.optional() })
  .meta({ id: 'CreateTemplateRequest' });

export const updateTemplateRequestSchema = templateInputSchema
  .partial()
  .meta({ id: 'UpdateTemplateRequest' });

export type TemplateDto = z.infer<typeof templateSchema>;
export type ListTemplatesQuery = z.infer<typeof listTemplatesQuerySchema>;
export type CreateTemplateRequest = z.infer<typeof createTemplateRequestSchema>;
export type UpdateTemplateRequest = z.infer<typeof updateTemplateRequestSchema>;

export function mapTemplate({ id, title, body, updatedAt }: TemplateRecord): TemplateDto {
  return { id, title, body, updatedAt: updatedAt.toISOString() };
}
