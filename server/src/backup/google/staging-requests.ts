import type { sheets_v4 } from '@googleapis/sheets';
import { TAB_COLUMNS } from '../sheet/sheet-format.js';
import type { TabContent } from '../sheet/sheet-store.js';
import { forEachInSlices } from '../time-slices.js';
import { quoteTabTitle } from './a1-ranges.js';
import { countRowBytes, MAX_ROWS_BYTES, type TabProperties } from './write-requests.js';

const STAGING_TAB_TITLE = 'Backup in progress';
const STAGING_COLUMN_COUNT = Math.max(...Object.values(TAB_COLUMNS).map(({ length }) => length));

/** Adds the hidden staging tab, and deletes the one from an interrupted write. */
export function buildStagingTabRequests(
  sheetId: number,
  tabs: readonly TabContent[],
  existingTabs: readonly TabProperties[],
): sheets_v4.Schema$Request[] {
  const rowCount = tabs.reduce((sum, tab) => sum + tab.rows.length, 0);
  const gridProperties = { rowCount, columnCount: STAGING_COLUMN_COUNT };
  const properties = { sheetId, title: STAGING_TAB_TITLE, hidden: true, gridProperties };
  return [...buildStagingCleanupRequests(existingTabs), { addSheet: { properties } }];
}

export function buildStagingCleanupRequests(
  existingTabs: readonly TabProperties[],
): sheets_v4.Schema$Request[] {
  return existingTabs
    .filter(({ title }) => title === STAGING_TAB_TITLE)
    .map(({ sheetId }) => ({ deleteSheet: { sheetId } }));
}

/**
 * Splits the rows of all `tabs`, in order, into ranges of the staging tab that each fit one request.
 * Value ranges avoid the two objects per cell of `updateCells`, which the client library deep-copies.
 */
export async function buildStagingValueRanges(
  tabs: readonly TabContent[],
): Promise<sheets_v4.Schema$ValueRange[]> {
  const valueRanges: { range: string; values: string[][] }[] = [];
  let remainingBytes = 0;
  await forEachInSlices(tabs.flatMap((tab) => tab.rows).entries(), ([rowIndex, row]) => {
    const rowBytes = countRowBytes(row);
    if (rowBytes > remainingBytes) {
      valueRanges.push({
        range: `${quoteTabTitle(STAGING_TAB_TITLE)}!A${rowIndex + 1}`,
        values: [],
      });
      remainingBytes = MAX_ROWS_BYTES;
    }
    valueRanges.at(-1)?.values.push(row);
    remainingBytes -= rowBytes;
  });
  return valueRanges;
}
