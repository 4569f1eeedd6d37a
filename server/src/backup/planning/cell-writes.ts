import type { Table, TableRow } from '../parsing/table.js';
import { parseKeyCell } from '../parsing/text-cell.js';
import type { ColumnName } from '../sheet/sheet-format.js';
import type { CellWrite } from '../sheet/sheet-store.js';
import { getParentColumn } from './parents.js';
import type { ParentPlan } from './plan-people.js';
import type { PlannedRow } from './planned-row.js';

/**
 * Sets the id cell of each added row that has no UUID yet. A row that repeats its temporary key
 * gets the same UUID, so that it stays rejected and is not added by the next restore.
 */
export function buildIdWrites(table: Table, plannedRows: PlannedRow<unknown>[]): CellWrite[] {
  const idsByKey = indexAssignedIds(plannedRows);
  return plannedRows.flatMap((plannedRow) => {
    const { row } = plannedRow;
    return buildCellWrite(
      table,
      row,
      'id',
      hasAssignedId(plannedRow) ? row.id : idsByKey.get(row.key),
    );
  });
}

/**
 * Replaces each temporary key in a parent cell, also in a rejected row, which could otherwise not
 * find its parent after it is corrected. Fills the blank `groupId` of an added member.
 */
export function buildParentWrites(peopleTable: Table, plan: ParentPlan<unknown>): CellWrite[] {
  const column = getParentColumn(peopleTable);
  const idsByKey = indexAssignedIds(plan.parentRows);
  return plan.personRows.flatMap(({ row, outcome }) => {
    const key = parseKeyCell(row.cells[column]);
    const addedParentId = outcome.value?.storedId ? undefined : outcome.value?.record.parent.id;
    return buildCellWrite(peopleTable, row, column, key === '' ? addedParentId : idsByKey.get(key));
  });
}

function indexAssignedIds(plannedRows: PlannedRow<unknown>[]): Map<string, string> {
  const keyedRows = plannedRows.filter(hasAssignedId).filter(({ row }) => row.key !== '');
  return new Map(keyedRows.map(({ row }) => [row.key, row.id]));
}

function hasAssignedId({ row, outcome }: PlannedRow<unknown>): boolean {
  return Boolean(outcome.value) && !outcome.value?.storedId && row.id !== row.key;
}

function buildCellWrite(
  table: Table,
  row: TableRow,
  column: ColumnName,
  value: string | undefined,
): CellWrite[] {
  const columnIndex = table.columns.indexOf(column);
  if (value === undefined || columnIndex === -1) return [];
  return [{ tabTitle: table.title, rowIndex: row.rowNumber - 1, columnIndex, value }];
}
