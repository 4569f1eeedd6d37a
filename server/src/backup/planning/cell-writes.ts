import type { Table, TableRow } from '../parsing/table.js';
import { normalizeCellText } from '../parsing/text-cell.js';
import type { ColumnName } from '../sheet/sheet-format.js';
import type { CellWrite } from '../sheet/sheet-store.js';
import { getParentColumn } from './parents.js';
import type { ParentPlan } from './plan-people.js';
import type { PlannedRow } from './planned-row.js';

/** Sets the id cell of each added row that has no UUID yet. */
export function buildIdWrites(table: Table, plannedRows: PlannedRow<unknown>[]): CellWrite[] {
  return plannedRows
    .filter(hasAssignedId)
    .flatMap(({ row }) => buildCellWrite(table, row, 'id', row.id));
}

/**
 * Replaces each temporary key in a parent cell, also in a rejected row, which could otherwise not
 * find its parent after it is corrected. Fills the blank `groupId` of an added member.
 */
export function buildParentWrites(peopleTable: Table, plan: ParentPlan<unknown>): CellWrite[] {
  const column = getParentColumn(peopleTable);
  const assignedIdsByKey = new Map(
    plan.parentRows.filter(hasAssignedId).map(({ row }) => [row.key, row.id]),
  );
  return plan.personRows.flatMap(({ row, outcome }) => {
    const key = normalizeCellText(row.cells[column]);
    const addedParentId = outcome.value?.storedId ? undefined : outcome.value?.record.parent.id;
    const parentId = key === '' ? addedParentId : assignedIdsByKey.get(key);
    return parentId === undefined ? [] : buildCellWrite(peopleTable, row, column, parentId);
  });
}

function hasAssignedId({ row, outcome }: PlannedRow<unknown>): boolean {
  return Boolean(outcome.value) && !outcome.value?.storedId && row.id !== row.key;
}

function buildCellWrite(
  table: Table,
  row: TableRow,
  column: ColumnName,
  value: string,
): CellWrite[] {
  const columnIndex = table.columns.indexOf(column);
  if (columnIndex === -1) return [];
  return [{ tabTitle: table.title, rowIndex: row.rowNumber - 1, columnIndex, value }];
}
