import type { CellValue, TabName } from './sheet-format.js';

export interface SheetAccount {
  userId: string;
  refreshToken: string;
}

/** A tab as the user left it. `rows[0]` is row 1; trailing empty rows and cells may be absent. */
export interface SheetTab {
  title: string;
  rows: CellValue[][];
}

/** The complete new content of a tab, header included. */
export interface TabContent {
  title: TabName;
  rows: string[][];
}

export interface CellWrite {
  tabTitle: string;
  rowIndex: number;
  columnIndex: number;
  value: string;
}

/**
 * One user's spreadsheets, for the duration of one request. Methods reject with the ApiError
 * `reauth_required`, `google_unavailable` or, for a deleted spreadsheet, `backup_not_found`.
 */
export interface SheetClient {
  /** Returns `storedId` unless that file is deleted or trashed, else searches by the fixed name. */
  findSpreadsheet(storedId: string | null): Promise<string | null>;
  createSpreadsheet(): Promise<string>;
  /** Returns every tab whose title names a data tab, in any letter case and spacing. */
  readDataTabs(spreadsheetId: string): Promise<SheetTab[]>;
  /** Atomically replaces `tabs`, and adds any other missing tab with its header alone. */
  writeTabs(spreadsheetId: string, tabs: TabContent[]): Promise<void>;
  /** Atomically sets `cells` and no other cell. */
  writeCells(spreadsheetId: string, cells: CellWrite[]): Promise<void>;
}

export abstract class SheetStore {
  abstract createClient(account: SheetAccount): SheetClient;
  abstract getSpreadsheetUrl(spreadsheetId: string): string;
}
