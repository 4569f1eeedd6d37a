import { createHash } from 'node:crypto';
import { getCellText } from '../parsing/text-cell.js';
import { mapInSlices } from '../time-slices.js';
import { type CellValue, findTab, TAB_COLUMNS, TAB_NAMES, type TabName } from './sheet-format.js';
import type { CellWrite, SheetTab, TabContent } from './sheet-store.js';

/** Returns a digest that ignores the order of tabs and rows, empty rows and outer whitespace. */
export async function computeSheetHash(tabs: readonly SheetTab[]): Promise<string> {
  const tabDigests: string[] = [];
  for (const tab of tabs) {
    const lines = await mapInSlices(tab.rows.filter(hasContent), serializeRow);
    tabDigests.push(createHash('sha256').update(lines.sort().join('\n')).digest('hex'));
  }
  return createHash('sha256').update(tabDigests.sort().join()).digest('hex');
}

/** Counts the rows that have content, other than one header per tab. */
export function countDataRows(tabs: readonly SheetTab[]): number {
  return tabs.reduce((sum, tab) => sum + Math.max(0, tab.rows.filter(hasContent).length - 1), 0);
}

/**
 * Whether replacing `currentTabs` with `newTabs` would discard data that exists only in the sheet:
 * content with none of the `knownHashes`, or the last copy of an account that is now empty.
 */
export async function hasUnrestoredData(
  currentTabs: readonly SheetTab[],
  newTabs: readonly SheetTab[],
  knownHashes: readonly (string | null)[],
): Promise<boolean> {
  if (countDataRows(currentTabs) === 0) return false;
  return countDataRows(newTabs) === 0 || !knownHashes.includes(await computeSheetHash(currentTabs));
}

/** Returns `tabs` and a header-only tab for each one that is in neither list, in the fixed order. */
export function addMissingTabs(
  tabs: readonly TabContent[],
  existingTabs: readonly { title: string }[],
): TabContent[] {
  return TAB_NAMES.flatMap((title) => {
    const tab = findTab(tabs, title);
    if (tab) return [tab];
    return findTab(existingTabs, title) ? [] : [buildEmptyTab(title)];
  });
}

export function buildEmptyTab(title: TabName): TabContent {
  return { title, rows: [[...TAB_COLUMNS[title]]] };
}

export function applyCellWrites(
  tabs: readonly SheetTab[],
  cells: readonly CellWrite[],
): SheetTab[] {
  return tabs.map((tab) => {
    const rows = [...tab.rows];
    for (const { tabTitle, rowIndex, columnIndex, value } of cells) {
      if (tabTitle !== tab.title) continue;
      const row = [...(rows[rowIndex] ?? [])];
      while (row.length < columnIndex) row.push('');
      row[columnIndex] = value;
      rows[rowIndex] = row;
    }
    return { title: tab.title, rows };
  });
}

function hasContent(row: readonly CellValue[]): boolean {
  return row.some((cell) => cell !== '');
}

function serializeRow(row: readonly CellValue[]): string {
  const cellCount = row.findLastIndex((cell) => cell !== '') + 1;
  return JSON.stringify(row.slice(0, cellCount).map(getCellText));
}
