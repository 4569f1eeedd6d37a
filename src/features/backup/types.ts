import type { components } from '@/lib/api/generated';

type Schemas = components['schemas'];

export type BackupResult = Schemas['BackupResult'];
export type BackupRun = Schemas['BackupRun'];
export type BackupRunList = Schemas['BackupRunList'];
export type FieldChange = Schemas['FieldChange'];
export type RejectionCode = Schemas['RejectionCode'];
export type RestoreChange = Schemas['RestoreChange'];
export type RestorePreview = Schemas['RestorePreview'];
export type RestoreRejection = Schemas['RestoreRejection'];
export type RestoreResult = Schemas['RestoreResult'];
export type RestoreWarning = Schemas['RestoreWarning'];
export type SheetColumn = Schemas['SheetColumn'];
