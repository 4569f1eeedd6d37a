import { randomUUID } from 'node:crypto';
import { addMissingTabs, applyCellWrites } from '../../src/backup/sheet/sheet-content.js';
import { findTab, isTitleOfDataTab } from '../../src/backup/sheet/sheet-format.js';
import type {
  SheetAccount,
  SheetClient,
  SheetStore,
  SheetTab,
} from '../../src/backup/sheet/sheet-store.js';
import { ApiError } from '../../src/common/errors/api-error.js';

interface FakeSpreadsheet {
  id: string;
  tabs: SheetTab[];
}

type Interceptor = (performCall: () => unknown) => unknown;

/** Keeps one spreadsheet per user in memory. A test edits it through `getSpreadsheet`. */
export class FakeSheetStore implements SheetStore {
  private readonly spreadsheetsByUserId = new Map<string, FakeSpreadsheet>();
  private readonly interceptors = new Map<keyof SheetClient, Interceptor>();

  createClient({ userId }: SheetAccount): SheetClient {
    return {
      findSpreadsheet: () =>
        this.handleCall('findSpreadsheet', () => this.spreadsheetsByUserId.get(userId)?.id ?? null),
      createSpreadsheet: () =>
        this.handleCall('createSpreadsheet', () => this.setSpreadsheet(userId, []).id),
      readDataTabs: () =>
        this.handleCall('readDataTabs', () =>
          copyTabs(this.getSpreadsheet(userId).tabs.filter(({ title }) => isTitleOfDataTab(title))),
        ),
      writeTabs: (_spreadsheetId, tabs) =>
        this.handleCall('writeTabs', () => {
          const spreadsheet = this.getSpreadsheet(userId);
          const newTabs = addMissingTabs(tabs, spreadsheet.tabs);
          const replacedTabs = newTabs.map(({ title }) => findTab(spreadsheet.tabs, title));
          const keptTabs = spreadsheet.tabs.filter((tab) => !replacedTabs.includes(tab));
          spreadsheet.tabs = [...copyTabs(newTabs), ...keptTabs];
        }),
      writeCells: (_spreadsheetId, cells) =>
        this.handleCall('writeCells', () => {
          const spreadsheet = this.getSpreadsheet(userId);
          spreadsheet.tabs = applyCellWrites(spreadsheet.tabs, cells);
        }),
    };
  }

  getSpreadsheetUrl(spreadsheetId: string): string {
    return `https://sheets.example.com/${spreadsheetId}`;
  }

  getSpreadsheet(userId: string): FakeSpreadsheet {
    const spreadsheet = this.spreadsheetsByUserId.get(userId);
    if (!spreadsheet) throw new ApiError('backup_not_found', 'The spreadsheet was deleted');
    return spreadsheet;
  }

  setSpreadsheet(userId: string, tabs: readonly SheetTab[]): FakeSpreadsheet {
    const spreadsheet = { id: randomUUID(), tabs: copyTabs(tabs) };
    this.spreadsheetsByUserId.set(userId, spreadsheet);
    return spreadsheet;
  }

  deleteSpreadsheet(userId: string): void {
    this.spreadsheetsByUserId.delete(userId);
  }

  /** Replaces the next call of `method`. `interceptor` may fail, wait or call `performCall`. */
  interceptNextCall(method: keyof SheetClient, interceptor: Interceptor): void {
    this.interceptors.set(method, interceptor);
  }

  private async handleCall<Result>(
    method: keyof SheetClient,
    performCall: () => Result,
  ): Promise<Result> {
    const interceptor = this.interceptors.get(method);
    this.interceptors.delete(method);
    return interceptor ? ((await interceptor(performCall)) as Result) : performCall();
  }
}

function copyTabs(tabs: readonly SheetTab[]): SheetTab[] {
  return tabs.map(({ title, rows }) => ({ title, rows: rows.map((row) => [...row]) }));
}
