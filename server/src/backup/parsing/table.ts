import { z } from 'zod';
import {
  type CellValue,
  type ColumnName,
  type DataTabName,
  isTitleOfTab,
  normalizeKeyword,
  TAB_COLUMNS,
} from '../sheet/sheet-format.js';
import type { SheetTab } from '../sheet/sheet-store.js';
import { forEachInSlices } from '../time-slices.js';
import type { CellError } from './rejection.js';
import { getCellText, isBlankCell } from './text-cell.js';

/** A tab needs one column of each inner list. */
const REQUIRED_COLUMNS: Record<DataTabName, [ColumnName, ...ColumnName[]][]> = {
  Messages: [['id'], ['body'], ['sendAt']],
  Recipients: [['id'], ['messageId'], ['phone']],
  Groups: [['id'], ['name']],
  Members: [['id'], ['groupId', 'groupName'], ['phone']],
  Templates: [['id'], ['title'], ['body']],
};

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
  /** The column at each index, or undefined for one that restore does not read. */
  columns: (ColumnName | undefined)[];
  rows: TableRow[];
  /** Why the whole tab is rejected. The table then has no rows. */
  error?: TabError;
}

export interface TabError extends CellError {
  rowNumber: number;
  column: ColumnName | null;
  value: string;
}

type Header = Pick<Table, 'columns'> & { rowIndex: number };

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

  const rows = await readRows(tab, header);
  return { name, title: tab.title, columns: header.columns, rows };
}

export function isUuid(text: string): boolean {
  return z.regexes.guid.test(text);
}

/** Returns the first row that has the required columns, or else the row with the most columns. */
async function findHeader(tab: SheetTab, name: DataTabName): Promise<Header> {
  const columnsByKeyword = new Map(
    TAB_COLUMNS[name]
      .filter((column) => column !== 'messagePreview')
      .map((column) => [normalizeKeyword(column), column]),
  );
  let header: Header = { rowIndex: 0, columns: [] };
  let isComplete = false;
  await forEachInSlices(tab.rows.entries(), ([rowIndex, row]) => {
    if (isComplete) return;
    const columns = row.map((cell) => columnsByKeyword.get(normalizeKeyword(String(cell))));
    isComplete = findMissingColumn(columns, name) === undefined;
    if (isComplete || columns.filter(Boolean).length > header.columns.filter(Boolean).length) {
      header = { rowIndex, columns };
    }
  });
  return header;
}

function validateHeader({ rowIndex, columns }: Header, name: DataTabName): TabError | null {
  const rowNumber = rowIndex + 1;
  const duplicateColumn = columns.find(
    (column, index) => column && columns.indexOf(column) < index,
  );
  if (duplicateColumn) {
    return { code: 'duplicate_column', rowNumber, column: duplicateColumn, value: '' };
  }
  const missingColumn = findMissingColumn(columns, name);
  if (missingColumn) {
    return { code: 'missing_column', rowNumber, column: missingColumn, value: '' };
  }
  return null;
}

function findMissingColumn(columns: Table['columns'], name: DataTabName): ColumnName | undefined {
  return REQUIRED_COLUMNS[name].find(
    (alternatives) => !alternatives.some((column) => columns.includes(column)),
  )?.[0];
}

async function readRows(tab: SheetTab, header: Header): Promise<TableRow[]> {
  const headerValues = Object.values(readCells(tab.rows[header.rowIndex] ?? [], header));
  const rows: TableRow[] = [];
  await forEachInSlices(tab.rows.entries(), ([rowIndex, row]) => {
    const cells = readCells(row, header);
    const values = Object.values(cells);
    // Pasting a block repeats its header, and sorting a whole tab moves records above the header.
    const isHeader = values.every((value, index) => value === headerValues[index]);
    const isTitle = rowIndex < header.rowIndex && !isUuid(getCellText(cells.id));
    if (isHeader || isTitle || values.every(isBlankCell)) return;
    rows.push({ rowNumber: rowIndex + 1, cells });
  });
  return rows;
}

function readCells(row: CellValue[], { columns }: Header): TableRow['cells'] {
  const cells: TableRow['cells'] = {};
  columns.forEach((column, columnIndex) => {
    if (column) cells[column] = row[columnIndex] ?? '';
  });
  return cells;
}
