import { z } from 'zod';
import { instantSchema } from '../common/schemas.js';
import type { UserRow } from '../database/schema/users.js';
import { personNameSchema, phoneInputSchema } from '../people/people.dto.js';
import {
  MAX_LEAD_DAYS,
  MAX_SEND_DELAY_SEC,
  MIN_LEAD_DAYS,
  MIN_SEND_DELAY_SEC,
} from '../rules/limits.js';
import { timeZoneSchema } from './time-zone-schema.js';

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    phoneE164: z.string().nullable().meta({ description: 'Null until the profile is set up.' }),
    timeZone: z.string(),
    sendDelaySec: z.number(),
    defaultLeadDays: z.number(),
    spreadsheetId: z.string().nullable(),
    lastBackupAt: instantSchema.nullable(),
    hasSpreadsheetAccess: z.boolean(),
  })
  .meta({ id: 'User' });

export type UserDto = z.infer<typeof userSchema>;

export const updateProfileRequestSchema = z
  .object({
    displayName: personNameSchema.min(1),
    phoneE164: phoneInputSchema,
    timeZone: timeZoneSchema,
    sendDelaySec: z.int().min(MIN_SEND_DELAY_SEC).max(MAX_SEND_DELAY_SEC),
    defaultLeadDays: z.int().min(MIN_LEAD_DAYS).max(MAX_LEAD_DAYS),
  })
  .partial()
  .meta({ id: 'UpdateProfileRequest' });

export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;

export function mapUser(user: UserRow): UserDto {
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    phoneE164: user.phoneE164,
    timeZone: user.timeZone,
    sendDelaySec: user.sendDelaySec,
    defaultLeadDays: user.defaultLeadDays,
    spreadsheetId: user.spreadsheetId,
    lastBackupAt: user.lastBackupAt?.toISOString() ?? null,
    hasSpreadsheetAccess: user.hasSpreadsheetAccess,
  };
}
