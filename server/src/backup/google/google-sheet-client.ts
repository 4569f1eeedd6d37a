import type { drive_v3 } from '@googleapis/drive';
import type { sheets_v4 } from '@googleapis/sheets';
import pRetry from 'p-retry';
import { addMissingTabs, buildEmptyTab } from '../sheet/sheet-content.js';
import { isTitleOfDataTab, SPREADSHEET_NAME, TAB_NAMES } from '../sheet/sheet-format.js';
import type { CellWrite, SheetClient, SheetTab, TabContent } from '../sheet/sheet-store.js';
import { buildValueRanges, quoteTabTitle } from './a1-ranges.js';
import { convertGoogleError, isFileUnavailableError, isRetryableError } from './google-errors.js';
import {
  buildStagingCleanupRequests,
  buildStagingTabRequests,
  buildStagingValueRanges,
} from './staging-requests.js';
import {
  buildReplaceRequests,
  createSheetId,
  fitsOneRequest,
  type TabProperties,
} from './write-requests.js';

const RETRY_COUNT = 4;
const MAX_RETRY_TIME_MS = 45_000;
const SEARCH_QUERY = [
  `name = '${SPREADSHEET_NAME}'`,
  "mimeType = 'application/vnd.google-apps.spreadsheet'",
  "'me' in owners",
  'trashed = false',
].join(' and ');

export class GoogleSheetClient implements SheetClient {
  constructor(
    private readonly spreadsheets: sheets_v4.Resource$Spreadsheets,
    private readonly files: drive_v3.Resource$Files,
    private readonly retryDelayMs: number,
  ) {}

  findSpreadsheet(storedId: string | null): Promise<string | null> {
    return this.runWithRetry(async () =>
      storedId !== null && (await this.isFileAvailable(storedId)) ? storedId : this.searchByName(),
    );
  }

  async createSpreadsheet(): Promise<string> {
    const spreadsheetId = await this.runWithRetry(async (attemptNumber) => {
      // A failed attempt may have created the file.
      const existingId = attemptNumber > 1 ? await this.searchByName() : null;
      if (existingId !== null) return existingId;

      // Naming the first tab avoids Google's default one.
      const sheets = [{ properties: { title: TAB_NAMES[0] } }];
      const { data } = await this.spreadsheets.create({
        requestBody: { properties: { title: SPREADSHEET_NAME }, sheets },
        fields: 'spreadsheetId',
      });
      if (!data.spreadsheetId) throw new Error('spreadsheets.create returned no spreadsheetId');
      return data.spreadsheetId;
    });
    await this.writeTabs(spreadsheetId, TAB_NAMES.map(buildEmptyTab));
    return spreadsheetId;
  }

  readDataTabs(spreadsheetId: string): Promise<SheetTab[]> {
    return this.runWithRetry(async () => {
      const tabs = await this.listTabs(spreadsheetId);
      const titles = tabs.map((tab) => tab.title).filter(isTitleOfDataTab);
      if (titles.length === 0) return [];

      const { data } = await this.spreadsheets.values.batchGet({
        spreadsheetId,
        ranges: titles.map(quoteTabTitle),
        // A formatted long number loses digits, and a formatted date depends on the locale.
        valueRenderOption: 'UNFORMATTED_VALUE',
        dateTimeRenderOption: 'SERIAL_NUMBER',
      });
      return titles.map((title, index) => ({
        title,
        rows: data.valueRanges?.[index]?.values ?? [],
      }));
    });
  }

  async writeTabs(spreadsheetId: string, requestedTabs: TabContent[]): Promise<void> {
    const initialTabs = await this.runWithRetry(() => this.listTabs(spreadsheetId));
    const tabs = addMissingTabs(requestedTabs, initialTabs);
    if (fitsOneRequest(tabs)) {
      return this.updateTabs(spreadsheetId, (existing) => [
        ...buildReplaceRequests(tabs, existing),
        ...buildStagingCleanupRequests(existing),
      ]);
    }

    // Rows that exceed one request are uploaded to a hidden tab first, so that the replacement
    // itself is still one atomic batch.
    const stagingId = createSheetId();
    await this.updateTabs(spreadsheetId, (existing) =>
      buildStagingTabRequests(stagingId, tabs, existing),
    );
    for (const valueRange of await buildStagingValueRanges(tabs)) {
      await this.runWithRetry(() => this.updateValues(spreadsheetId, [valueRange]));
    }
    await this.updateTabs(spreadsheetId, (existing) =>
      buildReplaceRequests(tabs, existing, stagingId),
    );
    await this.updateTabs(spreadsheetId, buildStagingCleanupRequests);
  }

  /** Not retried: the user may move rows during the backoff, which invalidates the positions. */
  async writeCells(spreadsheetId: string, cells: CellWrite[]): Promise<void> {
    try {
      await this.updateValues(spreadsheetId, buildValueRanges(cells));
    } catch (error) {
      throw convertGoogleError(error);
    }
  }

  /** Google accepts writes to a file in the trash, where the user would never see them. */
  private async isFileAvailable(fileId: string): Promise<boolean> {
    try {
      const { data } = await this.files.get({ fileId, fields: 'trashed' });
      return data.trashed !== true;
    } catch (error) {
      if (isFileUnavailableError(error)) return false;
      throw error;
    }
  }

  private async searchByName(): Promise<string | null> {
    const { data } = await this.files.list({
      q: SEARCH_QUERY,
      orderBy: 'modifiedTime desc',
      fields: 'files(id)',
    });
    return data.files?.[0]?.id ?? null;
  }

  private async listTabs(spreadsheetId: string): Promise<TabProperties[]> {
    const fields = 'sheets.properties(sheetId,title)';
    const { data } = await this.spreadsheets.get({ spreadsheetId, fields });
    return (data.sheets ?? []).map(({ properties }) => ({
      sheetId: properties?.sheetId ?? 0,
      title: properties?.title ?? '',
    }));
  }

  /** Lists the tabs on each attempt, because a failed attempt may have added or deleted one. */
  private updateTabs(
    spreadsheetId: string,
    buildRequests: (existingTabs: TabProperties[]) => sheets_v4.Schema$Request[],
  ): Promise<void> {
    return this.runWithRetry(async () => {
      const requests = buildRequests(await this.listTabs(spreadsheetId));
      if (requests.length === 0) return;
      await this.spreadsheets.batchUpdate({ spreadsheetId, requestBody: { requests } });
    });
  }

  /** `RAW` stores each string as text, never as a formula, a number or a date. */
  private async updateValues(
    spreadsheetId: string,
    data: sheets_v4.Schema$ValueRange[],
  ): Promise<void> {
    const requestBody = { valueInputOption: 'RAW', data };
    await this.spreadsheets.values.batchUpdate({ spreadsheetId, requestBody });
  }

  private async runWithRetry<Result>(
    sendRequests: (attemptNumber: number) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await pRetry(sendRequests, {
        retries: RETRY_COUNT,
        minTimeout: this.retryDelayMs,
        maxRetryTime: MAX_RETRY_TIME_MS,
        randomize: true,
        shouldRetry: ({ error }) => isRetryableError(error),
      });
    } catch (error) {
      throw convertGoogleError(error);
    }
  }
}
