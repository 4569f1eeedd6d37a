import {
  type CellValue,
  type ColumnName,
  type DataTabName,
  isTitleOfTab,
} from '../sheet/sheet-format.js';
import type { SheetTab } from '../sheet/sheet-store.js';
import { forEachInSlices } from '../time-slices.js';
import { parseInstantCell } from './date-cell.js';
import { findHeader, type Header, validateHeader } from './header.js';
import type { TabError } from './rejection.js';
import { getCellText, isBlankCell, isUuid, parseKeyCell } from './text-cell.js';

/** Nine digits or more, which excludes a date. */
const PHONE_NUMBER_PATTERN = /^(?:[\s'+().-]*\d){9,}$/;

export interface TableRow {
  /** The number that the spreadsheet displays, starting at 1. */
  rowNumber: number;
  /** A column that the tab lacks is undefined; an empty cell is ''. */
  cells: Partial<Record<ColumnName, CellValue>>;
}

export interface Table {
  name: DataTabName;
  /** The tab's title as the user spelled it. */
  title: string;
  columns: Header['columns'];
  rows: TableRow[];
  /** Whether the tab has text outside `rows`: a title, or notes in an added column. */
  hasIgnoredCells?: boolean;
  /** Why the whole tab is rejected. The table then has no rows. */
  error?: TabError;
}

/** Finds the tab `name` and its header. A missing or empty tab gives a table without rows. */
export async function parseTable(tabs: readonly SheetTab[], name: DataTabName): Promise<Table> {
  const emptyTable: Table = { name, title: name, columns: [], rows: [] };
  const [tab, duplicateTab] = tabs.filter(
    ({ title, rows }) => isTitleOfTab(title, name) && rows.some((row) => !row.every(isBlankCell)),
  );
  if (!tab) return emptyTable;
  if (duplicateTab) {
    return {
      ...emptyTable,
      error: { code: 'duplicate_tab', rowNumber: 1, column: null, value: duplicateTab.title },
    };
  }

  const header = await findHeader(tab, name);
  const error = validateHeader(header, name);
  if (error) return { ...emptyTable, error };

  return { name, title: tab.title, columns: header.columns, ...(await readRows(tab, header)) };
}

async function readRows(
  tab: SheetTab,
  header: Header,
): Promise<Pick<Table, 'rows' | 'hasIgnoredCells'>> {
  const headerValues = Object.values(readCells(tab.rows[header.rowIndex] ?? [], header));
  const titleRowCount = countTitleRows(tab, header);
  const rows: TableRow[] = [];
  let hasIgnoredCells = false;
  await forEachInSlices(tab.rows.entries(), ([rowIndex, row]) => {
    const cells = readCells(row, header);
    const values = Object.values(cells);
    // Pasting a block of rows can repeat the header.
    if (values.every((value, index) => value === headerValues[index])) return;

    const isTitle = rowIndex < titleRowCount;
    hasIgnoredCells ||= row.some(
      (cell, columnIndex) => (isTitle || !header.columns[columnIndex]) && !isBlankCell(cell),
    );
    if (!isTitle && !values.every(isBlankCell)) rows.push({ rowNumber: rowIndex + 1, cells });
  });
  return { rows, hasIgnoredCells };
}

/** The rows above the header are titles, unless sorting the whole tab has moved records there. */
function countTitleRows(tab: SheetTab, header: Header): number {
  const rowsAbove = tab.rows.slice(0, header.rowIndex);
  return rowsAbove.some((row) => hasRecordValue(readCells(row, header))) ? 0 : rowsAbove.length;
}

function hasRecordValue({ id, sendAt, phone }: TableRow['cells']): boolean {
  return (
    isUuid(parseKeyCell(id)) ||
    PHONE_NUMBER_PATTERN.test(getCellText(phone)) ||
    parseInstantCell(sendAt, 'UTC').value !== undefined
  );
}

function readCells(row: CellValue[], { columns }: Header): TableRow['cells'] {
  const cells: TableRow['cells'] = {};
  columns.forEach((column, columnIndex) => {
    if (column && column !== 'messagePreview') cells[column] = row[columnIndex] ?? '';
  });
  return cells;
}
