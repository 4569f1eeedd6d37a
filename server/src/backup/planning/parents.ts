import type { CellError, RowResult } from '../parsing/rejection.js';
import type { Table, TableRow } from '../parsing/table.js';
import { parseKeyCell } from '../parsing/text-cell.js';
import type { PlannedRow } from './planned-row.js';

/** A recipient or a member. Only a recipient has `sourceGroupId`. */
export interface Person {
  id: string;
  name: string;
  phoneE164: string;
  sourceGroupId?: string | null;
}

/** A message or a group, as seen by the rows of its recipients or members. */
export interface Parent {
  id: string;
  label: string;
  storedPeople: readonly Person[];
  /** Why its people cannot be changed, if so. */
  errorCode?: CellError['code'];
  isNew: boolean;
  rowNumber: number | null;
}

export type ParentColumn = 'messageId' | 'groupId';

export function getParentColumn(peopleTable: Table): ParentColumn {
  return peopleTable.name === 'Recipients' ? 'messageId' : 'groupId';
}

/** Indexes the stored records and the planned rows by the text that a parent cell may hold. */
export function indexParents<Entity>(
  storedRecords: readonly Entity[],
  plannedRows: readonly PlannedRow<Entity>[],
  mapToParent: (record: Entity) => Omit<Parent, 'isNew' | 'rowNumber'>,
): Map<string, Parent> {
  const parents = new Map<string, Parent>();
  for (const record of storedRecords) {
    const parent = { isNew: false, rowNumber: null, ...mapToParent(record) };
    parents.set(parent.id, parent);
  }
  for (const { row, outcome } of plannedRows) {
    if (outcome.error?.code === 'duplicate_id') continue;
    const stored = parents.get(row.id);
    parents.set(row.key || row.id, {
      id: row.id,
      label: outcome.value?.label ?? stored?.label ?? '',
      storedPeople: stored?.storedPeople ?? [],
      errorCode: stored?.errorCode ?? (outcome.error && 'parent_rejected'),
      isNew: !stored,
      rowNumber: row.rowNumber,
    });
  }
  return parents;
}

export function findParentById(
  parents: ReadonlyMap<string, Parent>,
  cells: TableRow['cells'],
  column: ParentColumn,
): RowResult<Parent> {
  const key = parseKeyCell(cells[column]);
  const parent = parents.get(key);
  if (parent) return { value: parent };
  return { error: { code: key === '' ? 'required' : 'unknown_parent', column } };
}
