import { z } from 'zod';
import { instantSchema, uuidSchema } from '../common/schemas.js';
import { REPEATS } from '../messages/schedule.js';
import { backupResultSchema } from './backup.dto.js';
import { REJECTION_CODES } from './parsing/rejection.js';
import { DATA_TAB_NAMES, TAB_COLUMNS } from './sheet/sheet-format.js';

const tabSchema = z.enum(DATA_TAB_NAMES).meta({ id: 'SheetTab' });
const columnSchema = z
  .enum(DATA_TAB_NAMES.flatMap((tabName) => TAB_COLUMNS[tabName]))
  .meta({ id: 'SheetColumn' });

const rejectionSchema = z
  .object({
    tab: tabSchema,
    rowNumber: z.int().describe('As displayed in the sheet. The header row if a tab is rejected.'),
    code: z.enum(REJECTION_CODES).meta({ id: 'RejectionCode' }),
    column: columnSchema.nullable(),
    value: z.string().describe('The text of the cell, truncated. Empty for a blank cell.'),
    readings: z
      .array(z.string())
      .describe('Every valid reading of an ambiguous date (YYYY-MM-DD) or number (E.164).'),
    limit: z.int().nullable().describe('The maximum for too_long and too_many_people.'),
    otherRowNumber: z.int().nullable().describe('The row that has the same id or number.'),
  })
  .meta({ id: 'RestoreRejection' });

const fieldChangeSchema = z
  .object({
    column: columnSchema,
    oldValue: z.string().nullable(),
    newValue: z.string().nullable(),
  })
  .meta({
    id: 'FieldChange',
    description: 'Values have the same format as in the rest of the API.',
  });

const warningSchema = z
  .enum(['cancelled_send_at_passed', 'cancelled_by_state', 'utc_offset_differs'])
  .meta({ id: 'RestoreWarning' });

const changeSchema = z
  .object({
    action: z.enum(['add', 'update']),
    kind: z.enum(['message', 'recipient', 'group', 'member', 'template']),
    tab: tabSchema,
    rowNumber: z.int(),
    recordId: uuidSchema.nullable().describe('Null for a record to add.'),
    label: z.string(),
    parent: z
      .object({ recordId: uuidSchema.nullable(), rowNumber: z.int().nullable(), label: z.string() })
      .nullable()
      .describe('The message of a recipient, or the group of a member.'),
    fields: z.array(fieldChangeSchema),
    schedule: z
      .object({ nextRunAt: instantSchema, repeat: z.enum(REPEATS), recipientCount: z.int() })
      .nullable()
      .describe('Set for a message that will be scheduled after the restore.'),
    warning: warningSchema.nullable(),
  })
  .meta({ id: 'RestoreChange' });

const countFields = { addCount: z.int(), updateCount: z.int(), unchangedCount: z.int() };

export const restorePreviewSchema = z
  .object({
    ...countFields,
    changes: z.array(changeSchema),
    rejections: z.array(rejectionSchema),
    missingParts: z
      .array(z.object({ tab: tabSchema, column: columnSchema.nullable() }))
      .describe('Tabs (null column) and optional columns that the sheet lacks.'),
    planHash: z.string(),
    spreadsheetUrl: z.string(),
  })
  .meta({ id: 'RestorePreview' });

export const confirmRestoreRequestSchema = z
  .object({ planHash: z.string().min(1) })
  .meta({ id: 'ConfirmRestoreRequest' });

export const restoreResultSchema = backupResultSchema
  .extend(countFields)
  .meta({ id: 'RestoreResult' });

export type RestoreRejection = z.infer<typeof rejectionSchema>;
export type FieldChange = z.infer<typeof fieldChangeSchema>;
export type RestoreWarning = z.infer<typeof warningSchema>;
export type RestoreChange = z.infer<typeof changeSchema>;
export type RestorePreview = z.infer<typeof restorePreviewSchema>;
export type ConfirmRestoreRequest = z.infer<typeof confirmRestoreRequestSchema>;
export type RestoreResult = z.infer<typeof restoreResultSchema>;
