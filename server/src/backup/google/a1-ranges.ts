import type { sheets_v4 } from '@googleapis/sheets';
import type { CellWrite } from '../sheet/sheet-store.js';

export function quoteTabTitle(title: string): string {
  return `'${title.replaceAll("'", "''")}'`;
}

/**
 * Joins vertically adjacent cells into one range, which keeps a large request small. In a write,
 * a range of one cell is the position at which the values start.
 */
export function buildValueRanges(cells: readonly CellWrite[]): sheets_v4.Schema$ValueRange[] {
  const valueRanges: sheets_v4.Schema$ValueRange[] = [];
  const lastRangeByColumn = new Map<string, { startRowIndex: number; values: string[] }>();

  for (const cell of cells.toSorted((first, second) => first.rowIndex - second.rowIndex)) {
    const column = `${quoteTabTitle(cell.tabTitle)}!${formatColumnLetters(cell.columnIndex)}`;
    const lastRange = lastRangeByColumn.get(column);
    if (lastRange && lastRange.startRowIndex + lastRange.values.length === cell.rowIndex) {
      lastRange.values.push(cell.value);
      continue;
    }
    const values = [cell.value];
    lastRangeByColumn.set(column, { startRowIndex: cell.rowIndex, values });
    valueRanges.push({
      range: `${column}${cell.rowIndex + 1}`,
      majorDimension: 'COLUMNS',
      values: [values],
    });
  }
  return valueRanges;
}

function formatColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return columnIndex < 26 ? letter : formatColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}
