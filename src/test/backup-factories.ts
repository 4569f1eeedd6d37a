import { randomUUID } from 'node:crypto';

import type {
  BackupResult,
  BackupRun,
  RestoreChange,
  RestorePreview,
  RestoreRejection,
} from '@/features/backup/types';

import { buildInstant } from './factories';

export const SPREADSHEET_URL = 'https://sheets.example.com/sheet-1';

export function buildBackupRun(overrides: Partial<BackupRun> = {}): BackupRun {
  return {
    id: randomUUID(),
    kind: 'backup',
    at: buildInstant(),
    rows: 42,
    rejected: 0,
    status: 'ok',
    errorCode: null,
    ...overrides,
  };
}

export function buildBackupResult(runOverrides: Partial<BackupRun> = {}): BackupResult {
  return {
    run: buildBackupRun(runOverrides),
    spreadsheetId: 'sheet-1',
    spreadsheetUrl: SPREADSHEET_URL,
  };
}

export function buildRestoreChange(overrides: Partial<RestoreChange> = {}): RestoreChange {
  return {
    action: 'add',
    kind: 'message',
    tab: 'Messages',
    rowNumber: 5,
    recordId: null,
    label: 'Timesheets',
    parent: null,
    fields: [],
    schedule: null,
    warning: null,
    ...overrides,
  };
}

export function buildRejection(overrides: Partial<RestoreRejection> = {}): RestoreRejection {
  return {
    tab: 'Members',
    rowNumber: 14,
    code: 'phone_too_short',
    column: 'phone',
    value: '415 555',
    readings: [],
    limit: null,
    otherRowNumber: null,
    ...overrides,
  };
}

/** The counts follow `changes`. */
export function buildRestorePreview(overrides: Partial<RestorePreview> = {}): RestorePreview {
  const { changes = [buildRestoreChange()] } = overrides;
  const addCount = changes.filter(({ action }) => action === 'add').length;

  return {
    addCount,
    updateCount: changes.length - addCount,
    unchangedCount: 38,
    changes,
    rejections: [],
    missingParts: [],
    planHash: 'plan-1',
    spreadsheetUrl: SPREADSHEET_URL,
    ...overrides,
  };
}
