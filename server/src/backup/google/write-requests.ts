import { randomInt } from 'node:crypto';
import type { sheets_v4 } from '@googleapis/sheets';
import { findTab, TAB_COLUMNS } from '../sheet/sheet-format.js';
import type { TabContent } from '../sheet/sheet-store.js';
import { buildFormatRequests } from './format-requests.js';

type Request = sheets_v4.Schema$Request;

export interface TabProperties {
  sheetId: number;
  title: string;
}

/** Google recommends at most 2 MB per request. The remainder is for the format requests. */
export const MAX_ROWS_BYTES = 1_900_000;
/** The JSON around each string of an `updateCells` request. */
const CELL_OVERHEAD_BYTES = 48;

export function createSheetId(): number {
  return randomInt(1, 2 ** 31);
}

/** Includes the comma that follows the row in a JSON array. */
export function countRowBytes(row: readonly string[]): number {
  return Buffer.byteLength(JSON.stringify(row)) + 1;
}

export function fitsOneRequest(tabs: readonly TabContent[]): boolean {
  let byteCount = 0;
  for (const row of tabs.flatMap((tab) => tab.rows)) {
    byteCount += countRowBytes(row) + row.length * CELL_OVERHEAD_BYTES;
    if (byteCount > MAX_ROWS_BYTES) return false;
  }
  return true;
}

/** Replaces `tabs` with their rows, or with the copy of those rows in the tab `stagingSheetId`. */
export function buildReplaceRequests(
  tabs: readonly TabContent[],
  existingTabs: readonly TabProperties[],
  stagingSheetId?: number,
): Request[] {
  const requests: Request[] = [];
  let stagingRowIndex = 0;
  for (const tab of tabs) {
    const existingTab = findTab(existingTabs, tab.title);
    const sheetId = existingTab?.sheetId ?? createSheetId();
    if (!existingTab) requests.push({ addSheet: { properties: { sheetId, title: tab.title } } });
    requests.push(...buildFormatRequests(sheetId, tab));

    if (stagingSheetId === undefined) {
      requests.push(buildValuesRequest({ sheetId }, tab.rows));
      continue;
    }
    const source = buildTabRange(stagingSheetId, stagingRowIndex, tab);
    const destination = buildTabRange(sheetId, 0, tab);
    requests.push(buildValuesRequest({ sheetId }, []), {
      copyPaste: { source, destination, pasteType: 'PASTE_VALUES' },
    });
    stagingRowIndex += tab.rows.length;
  }
  return requests;
}

/** Sets `rows` as literal text and clears the cells of `range` that they do not cover. */
function buildValuesRequest(range: sheets_v4.Schema$GridRange, rows: string[][]): Request {
  const rowData = rows.map((row) => ({
    values: row.map((text) => (text === '' ? {} : { userEnteredValue: { stringValue: text } })),
  }));
  return { updateCells: { range, rows: rowData, fields: 'userEnteredValue' } };
}

function buildTabRange(
  sheetId: number,
  startRowIndex: number,
  tab: TabContent,
): sheets_v4.Schema$GridRange {
  return {
    sheetId,
    startRowIndex,
    endRowIndex: startRowIndex + tab.rows.length,
    startColumnIndex: 0,
    endColumnIndex: TAB_COLUMNS[tab.title].length,
  };
}
