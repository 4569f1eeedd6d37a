import { z } from 'zod';
import { writeStampSchema } from '../common/last-write-wins.js';
import { createPageSchema } from '../common/pagination.js';
import { instantSchema, textSchema, uuidSchema } from '../common/schemas.js';
import { createPeopleSchema, personInputSchema } from '../people/people.dto.js';
import { MAX_NAME_LENGTH } from '../rules/limits.js';
import type { GroupRecord } from './groups.repository.js';

export const groupNameSchema = textSchema.trim().min(1).max(MAX_NAME_LENGTH);

const memberSchema = z
  .object({ id: uuidSchema, name: z.string(), phoneE164: z.string() })
  .meta({ id: 'Member' });

export const groupSchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    members: z.array(memberSchema),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .meta({ id: 'Group' });

export const groupPageSchema = createPageSchema('GroupPage', groupSchema);

const groupInputSchema = writeStampSchema.extend({
  name: groupNameSchema,
  members: createPeopleSchema(personInputSchema),
});

export const createGroupRequestSchema = groupInputSchema
  .extend({ id: uuidSchema.optional() })
  .meta({ id: 'CreateGroupRequest' });

export const updateGroupRequestSchema = groupInputSchema
  .partial()
  .meta({ id: 'UpdateGroupRequest' });

export type Member = z.infer<typeof memberSchema>;
export type GroupDto = z.infer<typeof groupSchema>;
export type CreateGroupRequest = z.infer<typeof createGroupRequestSchema>;
export type UpdateGroupRequest = z.infer<typeof updateGroupRequestSchema>;

export function mapGroup({ id, name, members, createdAt, updatedAt }: GroupRecord): GroupDto {
  return {
    id,
    name,
    members,
    createdAt: createdAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
  };
}
