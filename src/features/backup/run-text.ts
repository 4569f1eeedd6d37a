import type { ErrorCode } from '@/lib/api/types';
import type { DateFormatter } from '@/lib/dates';
import { formatCount } from '@/lib/text';

import type { BackupRun } from './types';

const FAILURE_REASONS: Partial<Record<ErrorCode, string>> = {
  reauth_required: 'Failed: no access to Google Drive',
  google_unavailable: 'Failed: Google wasn’t responding',
  backup_not_found: 'Failed: no spreadsheet was found',
  too_many_rows: 'Failed: too many rows',
};

export function formatLastBackup(lastBackupAt: string | null, formatter: DateFormatter): string {
  if (lastBackupAt === null) {
    return 'No backup yet';
  }
  const day =
    formatter.getRelativeDayName(lastBackupAt)?.toLowerCase() ?? formatter.formatDate(lastBackupAt);
  return `Last backup ${day}, ${formatter.formatTime(lastBackupAt)}`;
}

export function formatRunResult({ kind, status, rows, rejected, errorCode }: BackupRun): string {
  if (status === 'failed') {
    return (errorCode && FAILURE_REASONS[errorCode]) ?? 'Failed';
  }
  const result = `${formatCount(rows, 'row')} ${kind === 'restore' ? 'restored' : 'saved'}`;
  return rejected > 0 ? `${result}, ${formatCount(rejected, 'row')} rejected` : result;
}
