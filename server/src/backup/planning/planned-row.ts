import type { CountryCode } from 'libphonenumber-js/max';
import type { RowResult } from '../parsing/rejection.js';
import type { Table, TableRow } from '../parsing/table.js';
import { isFormulaError, isUuid, parseKeyCell } from '../parsing/text-cell.js';
import type { FieldChange, RestoreChange } from '../restore.dto.js';
import type { ColumnName } from '../sheet/sheet-format.js';
import { mapInSlices } from '../time-slices.js';

export interface PlanContext {
  currentTime: Date;
  timeZone: string;
  region: CountryCode | undefined;
  /** By message id, the occurrences that ran under an earlier schedule. */
  formerOccurrences: ReadonlyMap<string, readonly Date[]>;
  createId: () => string;
}

export interface IdentifiedRow extends TableRow {
  /** The normalized id cell, by which child rows refer to this row. Empty for a blank cell. */
  key: string;
  /** `key` if that is a UUID, else a new UUID. */
  id: string;
}

export interface RowChange<Entity>
  extends
    Pick<RestoreChange, 'label' | 'fields'>,
    Partial<Pick<RestoreChange, 'parent' | 'schedule' | 'warning'>> {
  /** The id of the record to update, or undefined to add one. */
  storedId: string | undefined;
  record: Entity;
}

/** The value is null when the row changes nothing. */
export type RowOutcome<Entity> = RowResult<RowChange<Entity> | null>;

export interface PlannedRow<Entity> {
  row: IdentifiedRow;
  outcome: RowOutcome<Entity>;
}

export type FieldValues = Partial<Record<ColumnName, string | null>>;

export const UNCHANGED = { value: null } as const;

/** Calls `planRow` for each row that has a usable id, and rejects the others. */
export function planRows<Entity>(
  table: Table,
  context: PlanContext,
  planRow: (row: IdentifiedRow) => RowOutcome<Entity>,
): Promise<PlannedRow<Entity>[]> {
  const rowNumbersByKey = new Map<string, number>();
  return mapInSlices(table.rows, ({ rowNumber, cells }): PlannedRow<Entity> => {
    const key = parseKeyCell(cells.id);
    const row = { rowNumber, cells, key, id: isUuid(key) ? key : context.createId() };
    if (isFormulaError(cells.id)) {
      return { row, outcome: { error: { code: 'formula_error', column: 'id' } } };
    }
    const otherRowNumber = rowNumbersByKey.get(key);
    if (otherRowNumber !== undefined) {
      return { row, outcome: { error: { code: 'duplicate_id', column: 'id', otherRowNumber } } };
    }
    if (key !== '') rowNumbersByKey.set(key, rowNumber);
    return { row, outcome: planRow(row) };
  });
}

/** Lists the fields that differ. Without `oldValues`, those are the fields that have a value. */
export function diffFields(
  oldValues: FieldValues | undefined,
  newValues: FieldValues,
): FieldChange[] {
  const changes: FieldChange[] = [];
  for (const [column, newValue] of Object.entries(newValues) as [ColumnName, string | null][]) {
    const oldValue = oldValues?.[column] ?? null;
    if ((oldValue ?? '') !== (newValue ?? '')) changes.push({ column, oldValue, newValue });
  }
  return changes;
}

export function listChangedRecords<Entity>(rows: readonly PlannedRow<Entity>[]): Entity[] {
  return rows.flatMap(({ outcome }) => (outcome.value ? [outcome.value.record] : []));
}
