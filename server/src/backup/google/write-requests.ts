import { randomInt } from 'node:crypto';
import type { sheets_v4 } from '@googleapis/sheets';
import { findTab, TAB_COLUMNS } from '../sheet/sheet-format.js';
import type { TabContent } from '../sheet/sheet-store.js';
import { forEachInSlices } from '../time-slices.js';
import { buildFormatRequests } from './format-requests.js';

type Request = sheets_v4.Schema$Request;

export interface TabProperties {
  sheetId: number;
  title: string;
}

interface RowChunk {
  rowIndex: number;
  rows: string[][];
}

/** Google recommends at most 2 MB per request. The remainder is for the format requests. */
const MAX_CHUNK_BYTES = 1_900_000;
const CELL_OVERHEAD_BYTES = 48;
const STAGING_TAB_TITLE = 'Backup in progress';
const STAGING_COLUMN_COUNT = Math.max(...Object.values(TAB_COLUMNS).map(({ length }) => length));

export function createSheetId(): number {
  return randomInt(1, 2 ** 31);
}

/** Splits the rows of all `tabs`, in order, into chunks that each fit one request. */
export async function splitIntoChunks(tabs: readonly TabContent[]): Promise<RowChunk[]> {
  const chunks: RowChunk[] = [];
  let chunkBytes = Infinity;
  await forEachInSlices(tabs.flatMap((tab) => tab.rows).entries(), ([rowIndex, row]) => {
    const rowBytes = Buffer.byteLength(JSON.stringify(row)) + row.length * CELL_OVERHEAD_BYTES;
    if (chunkBytes + rowBytes > MAX_CHUNK_BYTES) {
      chunks.push({ rowIndex, rows: [] });
      chunkBytes = 0;
    }
    chunks.at(-1)?.rows.push(row);
    chunkBytes += rowBytes;
  });
  return chunks;
}

/** Adds the hidden staging tab, in place of one that an interrupted write left behind. */
export function buildStagingTabRequests(
  sheetId: number,
  tabs: readonly TabContent[],
  existingTabs: readonly TabProperties[],
): Request[] {
  const rowCount = tabs.reduce((sum, tab) => sum + tab.rows.length, 0);
  const gridProperties = { rowCount, columnCount: STAGING_COLUMN_COUNT };
  const properties = { sheetId, title: STAGING_TAB_TITLE, hidden: true, gridProperties };
  return [...buildStagingCleanupRequests(existingTabs), { addSheet: { properties } }];
}

export function buildStagingCleanupRequests(existingTabs: readonly TabProperties[]): Request[] {
  return existingTabs
    .filter(({ title }) => title === STAGING_TAB_TITLE)
    .map(({ sheetId }) => ({ deleteSheet: { sheetId } }));
}

export function buildChunkRequest(sheetId: number, { rowIndex, rows }: RowChunk): Request {
  const range = { sheetId, startRowIndex: rowIndex, endRowIndex: rowIndex + rows.length };
  return buildValuesRequest(range, rows);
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
