import {
  type CellValue,
  type ColumnName,
  TAB_COLUMNS,
  type TabName,
} from '../../src/backup/sheet/sheet-format.js';
import type { SheetTab } from '../../src/backup/sheet/sheet-store.js';

export type RowCells<Name extends TabName> = Partial<Record<ColumnName<Name>, CellValue>>;

/** A tab with a header and one row per item of `rows`. An omitted cell is empty. */
export function buildTab<Name extends TabName>(
  title: Name,
  rows: RowCells<Name>[],
  columns: readonly ColumnName<Name>[] = TAB_COLUMNS[title],
): SheetTab {
  const dataRows = rows.map((cells) => columns.map((column) => cells[column] ?? ''));
  return { title, rows: [[...columns], ...dataRows] };
}
