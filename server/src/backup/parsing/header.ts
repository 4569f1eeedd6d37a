import {
  type ColumnName,
  type DataTabName,
  normalizeKeyword,
  TAB_COLUMNS,
} from '../sheet/sheet-format.js';
import type { SheetTab } from '../sheet/sheet-store.js';
import { forEachInSlices } from '../time-slices.js';
import type { TabError } from './rejection.js';

/** A tab needs one column of each inner list. */
const REQUIRED_COLUMNS: Record<DataTabName, [ColumnName, ...ColumnName[]][]> = {
  Messages: [['id'], ['body'], ['sendAt']],
  Recipients: [['id'], ['messageId'], ['phone']],
  Groups: [['id'], ['name']],
  Members: [['id'], ['groupId', 'groupName'], ['phone']],
  Templates: [['id'], ['title'], ['body']],
};

export interface Header {
  rowIndex: number;
  /** The column at each index, or undefined for one that the user added. */
  columns: (ColumnName | undefined)[];
}

/** Returns the first row that has the required columns, or else the row with the most columns. */
export async function findHeader(tab: SheetTab, name: DataTabName): Promise<Header> {
  const columnsByKeyword = new Map(
    TAB_COLUMNS[name].map((column) => [normalizeKeyword(column), column]),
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

export function validateHeader({ rowIndex, columns }: Header, name: DataTabName): TabError | null {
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

function findMissingColumn(columns: Header['columns'], name: DataTabName): ColumnName | undefined {
  return REQUIRED_COLUMNS[name].find(
    (alternatives) => !alternatives.some((column) => columns.includes(column)),
  )?.[0];
}
