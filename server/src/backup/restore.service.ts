import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { ApiError } from '../common/errors/api-error.js';
import { Database } from '../database/database.js';
import type { UserRow } from '../database/schema/users.js';
import { runWithUserLock } from '../database/user-lock.js';
import { getUserRegion } from '../people/people.js';
import type { AccountRecords } from './account-records.js';
import { AccountRecordsRepository } from './account-records.repository.js';
import { limitBulkWork } from './bulk-work-limit.js';
import { buildRestorePlan, type RestorePlan } from './planning/restore-plan.js';
import { createStalePreviewError, RestoreWriterService } from './restore-writer.service.js';
import type { RestorePreview, RestoreResult } from './restore.dto.js';
import { BackupRunsService } from './runs/backup-runs.service.js';
import { SheetAccessService } from './sheet/sheet-access.service.js';
import { applyCellWrites, computeSheetHash, countDataRows } from './sheet/sheet-content.js';
import { SPREADSHEET_NAME } from './sheet/sheet-format.js';
import {
  type CellWrite,
  type SheetClient,
  SheetStore,
  type SheetTab,
} from './sheet/sheet-store.js';

export const MAX_RESTORE_ROW_COUNT = 100_000;

@Injectable()
export class RestoreService {
  constructor(
    private readonly database: Database,
    private readonly recordsRepository: AccountRecordsRepository,
    private readonly writerService: RestoreWriterService,
    private readonly runsService: BackupRunsService,
    private readonly sheetAccessService: SheetAccessService,
    private readonly sheetStore: SheetStore,
    private readonly clock: Clock,
  ) {}

  /** Takes no lease: it writes nothing, and a preview that the app abandoned blocks no other run. */
  previewRestore(user: UserRow): Promise<RestorePreview> {
    return this.sheetAccessService.runWithClient(user.id, async (sheetClient) => {
      const { spreadsheetId, tabs } = await readSpreadsheet(sheetClient, user);
      const { report } = await this.planRestore(user, tabs);
      return { ...report, spreadsheetUrl: this.sheetStore.getSpreadsheetUrl(spreadsheetId) };
    });
  }

  confirmRestore(userId: string, planHash: string): Promise<RestoreResult> {
    return this.runsService.executeRun(userId, 'restore', async (context) => {
      const { user, sheetClient } = context;
      const { spreadsheetId, tabs } = await readSpreadsheet(sheetClient, user);
      const { report, records, cellWrites, hasUnrestoredCells, snapshot } = await this.planRestore(
        user,
        tabs,
      );
      if (report.planHash !== planHash) throw createStalePreviewError();

      // The ids are written first. If the transaction then fails, the next restore adds the same
      // records under those ids; in the opposite order, a failure would duplicate them.
      await context.assertLease();
      if (cellWrites.length > 0) await writeIds(sheetClient, spreadsheetId, tabs, cellWrites);

      const { addCount, updateCount, unchangedCount, changes, rejections } = report;
      // Without a new hash, the next backup asks before it overwrites the unrestored cells.
      const sheetHash = hasUnrestoredCells
        ? undefined
        : await computeSheetHash(applyCellWrites(tabs, cellWrites));
      const outcome = {
        spreadsheetId,
        sheetHash,
        rows: changes.length,
        rejected: rejections.length,
      };

      const result = await limitBulkWork(() =>
        runWithUserLock(this.database, userId, async (transaction, { timeZone }) => {
          if (timeZone !== user.timeZone) throw createStalePreviewError();
          await this.writerService.saveRecords(transaction, userId, records, snapshot);
          return this.runsService.recordSuccess(transaction, context, outcome);
        }),
      );
      return { ...result, addCount, updateCount, unchangedCount };
    });
  }

  private planRestore(
    user: UserRow,
    tabs: SheetTab[],
  ): Promise<RestorePlan & { snapshot: AccountRecords }> {
    return limitBulkWork(async () => {
      const snapshot = await this.recordsRepository.findAllRecords(user.id);
      const plan = await buildRestorePlan(tabs, snapshot, {
        formerOccurrences: await this.recordsRepository.findFormerOccurrences(user.id),
        currentTime: this.clock.getCurrentTime(),
        timeZone: user.timeZone,
        region: getUserRegion(user),
        createId: randomUUID,
      });
      if (user.phoneE164 === null && plan.records.messages.length > 0) {
        throw new ApiError('profile_incomplete', 'phoneE164 must be set before restoring messages');
      }
      return { ...plan, snapshot };
    });
  }
}

async function readSpreadsheet(
  sheetClient: SheetClient,
  user: UserRow,
): Promise<{ spreadsheetId: string; tabs: SheetTab[] }> {
  const spreadsheetId = await sheetClient.findSpreadsheet(user.spreadsheetId);
  if (spreadsheetId === null) {
    throw new ApiError('backup_not_found', `No spreadsheet named "${SPREADSHEET_NAME}" exists`);
  }
  const tabs = await sheetClient.readDataTabs(spreadsheetId);
  const rowCount = countDataRows(tabs);
  if (rowCount > MAX_RESTORE_ROW_COUNT) {
    const message = `The spreadsheet has ${rowCount} rows; the maximum is ${MAX_RESTORE_ROW_COUNT}`;
    throw new ApiError('too_many_rows', message);
  }
  return { spreadsheetId, tabs };
}

/** Cells are addressed by position, so a row inserted during planning would get another's id. */
async function writeIds(
  sheetClient: SheetClient,
  spreadsheetId: string,
  plannedTabs: SheetTab[],
  cellWrites: CellWrite[],
): Promise<void> {
  const currentTabs = await sheetClient.readDataTabs(spreadsheetId);
  if (!isDeepStrictEqual(currentTabs, plannedTabs)) throw createStalePreviewError();
  await sheetClient.writeCells(spreadsheetId, cellWrites);
}
