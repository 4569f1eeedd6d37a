import { z } from 'zod';
import { instantSchema, uuidSchema } from '../common/schemas.js';
import {
  backupRunErrorEnum,
  backupRunKindEnum,
  backupRunStatusEnum,
} from '../database/schema/backup-runs.js';
import { MAX_BACKUP_CONTACT_COUNT } from '../rules/limits.js';
import type { BackupRunRecord } from './runs/backup-runs.repository.js';

export const backupRequestSchema = z
  .object({
    overwrite: z.boolean().optional().describe('Replaces a sheet that has unrestored edits.'),
  })
  .meta({ id: 'BackupRequest' })
  .default({});

const deviceContactSchema = z.object({
  id: z.string(),
  name: z.string().nullish(),
  phones: z.array(z.object({ label: z.string().nullish(), number: z.string() })),
});

export const contactsBackupRequestSchema = z
  .object({
    // An empty list, as on a new phone, would erase the previous copy of the address book.
    contacts: z.array(deviceContactSchema).min(1).max(MAX_BACKUP_CONTACT_COUNT),
  })
  .meta({ id: 'ContactsBackupRequest' });

const backupRunSchema = z
  .object({
    id: uuidSchema,
    kind: z.enum(backupRunKindEnum.enumValues),
    at: instantSchema,
    rows: z.int().describe('Rows written by a backup, or added and updated by a restore.'),
    rejected: z.int(),
    status: z.enum(backupRunStatusEnum.enumValues),
    errorCode: z.enum(backupRunErrorEnum.enumValues).nullable(),
  })
  .meta({ id: 'BackupRun' });

export const backupResultSchema = z
  .object({ run: backupRunSchema, spreadsheetId: z.string(), spreadsheetUrl: z.string() })
  .meta({ id: 'BackupResult' });

export const backupRunListSchema = z
  .object({
    items: z.array(backupRunSchema).describe('The most recent runs, newest first.'),
    nextCursor: z.null(),
    spreadsheetUrl: z.string().nullable(),
  })
  .meta({ id: 'BackupRunList' });

export type BackupRequest = z.infer<typeof backupRequestSchema>;
export type DeviceContact = z.infer<typeof deviceContactSchema>;
export type ContactsBackupRequest = z.infer<typeof contactsBackupRequestSchema>;
export type BackupRun = z.infer<typeof backupRunSchema>;
export type BackupResult = z.infer<typeof backupResultSchema>;
export type BackupRunList = z.infer<typeof backupRunListSchema>;

export function mapBackupRun(row: BackupRunRecord): BackupRun {
  const { id, kind, at, rows, rejected, status, errorCode } = row;
  return { id, kind, at: at.toISOString(), rows, rejected, status, errorCode };
}
