import { z } from 'zod';
import { instantSchema, textSchema } from '../common/schemas.js';
import type { UserRow } from '../database/schema/users.js';
import {
  MAX_LEAD_DAYS,
  MAX_NAME_LENGTH,
  MAX_SEND_DELAY_SEC,
  MIN_LEAD_DAYS,
  MIN_SEND_DELAY_SEC,
} from '../rules/limits.js';
import { isTimeZoneName } from './time-zone-name.js';

const MAX_PHONE_INPUT_LENGTH = 100;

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
    displayName: textSchema.trim().min(1).max(MAX_NAME_LENGTH),
    phoneE164: textSchema.max(MAX_PHONE_INPUT_LENGTH),
    timeZone: textSchema.refine(isTimeZoneName, 'must be an IANA time zone name'),
    sendDelaySec: z.int().min(MIN_SEND_DELAY_SEC).max(MAX_SEND_DELAY_SEC),
    defaultLeadDays: z.int().min(MIN_LEAD_DAYS).max(MAX_LEAD_DAYS),
  })
  .partial()
  .meta({ id: 'UpdateProfileRequest' });

export type UpdateProfileRequest = z.infer<typeof updateProfileRequestSchema>;

export function convertToUserDto(user: UserRow): UserDto {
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
