import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/errors/api-error.js';
import { Database } from '../database/database.js';
import { AccountRecordsRepository } from './account-records.repository.js';
import { buildContactsTab, buildDataTabs } from './backup-tabs.js';
import type { BackupRequest, BackupResult, DeviceContact } from './backup.dto.js';
import { limitBulkWork } from './bulk-work-limit.js';
import { BackupRunsService, type RunContext } from './runs/backup-runs.service.js';
import { computeSheetHash, countDataRows, hasUnrestoredData } from './sheet/sheet-content.js';
import type { TabContent } from './sheet/sheet-store.js';

@Injectable()
export class BackupService {
  constructor(
    private readonly database: Database,
    private readonly recordsRepository: AccountRecordsRepository,
    private readonly runsService: BackupRunsService,
  ) {}

  backUpRecords(userId: string, { overwrite }: BackupRequest): Promise<BackupResult> {
    return this.runsService.executeRun(userId, 'backup', async (context) => {
      const { user, sheetClient } = context;
      const existingId = await sheetClient.findSpreadsheet(user.spreadsheetId);
      const tabs = await limitBulkWork(async () =>
        buildDataTabs(await this.recordsRepository.findAllRecords(userId), user.timeZone),
      );
      const sheetHash = await computeSheetHash(tabs);

      if (existingId !== null && !overwrite) {
        const currentTabs = await sheetClient.readDataTabs(existingId);
        if (await hasUnrestoredData(currentTabs, tabs, [user.sheetHash, sheetHash])) {
          const message = 'The spreadsheet has unrestored data; set overwrite to replace it';
          throw new ApiError('sheet_modified', message);
        }
      }
      return this.writeTabs(context, existingId, tabs, sheetHash);
    });
  }

  backUpContacts(userId: string, contacts: DeviceContact[]): Promise<BackupResult> {
    return this.runsService.executeRun(userId, 'contacts', async (context) => {
      const existingId = await context.sheetClient.findSpreadsheet(context.user.spreadsheetId);
      return this.writeTabs(context, existingId, [await buildContactsTab(contacts)]);
    });
  }

  private async writeTabs(
    context: RunContext,
    existingId: string | null,
    tabs: TabContent[],
    sheetHash?: string,
  ): Promise<BackupResult> {
    await context.assertLease();
    const spreadsheetId = existingId ?? (await context.sheetClient.createSpreadsheet());
    await context.sheetClient.writeTabs(spreadsheetId, tabs);

    const outcome = { spreadsheetId, sheetHash, rows: countDataRows(tabs), rejected: 0 };
    return this.database.transaction((transaction) =>
      this.runsService.recordSuccess(transaction, context, outcome),
    );
  }
}
