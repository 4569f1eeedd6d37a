import { personNameSchema } from '../../people/people.dto.js';
import { createCachedPhoneParser, type PhoneParser } from '../parsing/phone-cell.js';
import { type CellResult, combineCellResults, type RowResult } from '../parsing/rejection.js';
import type { Table, TableRow } from '../parsing/table.js';
import { isUuid, parseKeyCell, parseTextCell } from '../parsing/text-cell.js';
import type { CellValue } from '../sheet/sheet-format.js';
import { mergePeople, type PersonChange } from './merge-people.js';
import { getParentColumn, type Parent, type Person } from './parents.js';
import {
  diffFields,
  type PlanContext,
  type PlannedRow,
  planRows,
  type RowOutcome,
  UNCHANGED,
} from './planned-row.js';

/** The plan for Messages and Recipients, or for Groups and Members. */
export interface ParentPlan<Entity> {
  parentRows: PlannedRow<Entity>[];
  personRows: PlannedRow<PersonChange>[];
  /** The records to save, each with its complete list of people. */
  records: Entity[];
}

interface PeopleInput {
  table: Table;
  parentTable: Table;
  parents: ReadonlyMap<string, Parent>;
  findParent: (cells: TableRow['cells']) => RowResult<Parent>;
  /** By parent id, the numbers to reject as `already_scheduled`. */
  alreadyScheduledPhones?: ReadonlyMap<string, ReadonlySet<string>>;
}

export async function planPeople(
  { table, parentTable, parents, findParent, alreadyScheduledPhones }: PeopleInput,
  context: PlanContext,
): ReturnType<typeof mergePeople> {
  const storedById = new Map<string, PersonChange>();
  for (const parent of parents.values()) {
    for (const person of parent.storedPeople) storedById.set(person.id, { parent, person });
  }
  const claimedIds = new Set(table.rows.map(({ cells }) => parseKeyCell(cells.id)));
  const parsePhone = createCachedPhoneParser(context.region);

  const plannedRows = await planRows<PersonChange>(table, context, ({ id, cells }) => {
    const { value: parent, error: parentError } = findParent(cells);
    if (parentError?.code === 'unknown_parent' && parentTable.error) {
      return { error: { ...parentError, code: 'parent_rejected' } };
    }
    if (parentError) return { error: parentError };
    const stored = storedById.get(id);
    if (stored && stored.parent !== parent) {
      return { error: { code: 'parent_changed', column: getParentColumn(table) } };
    }

    const { value: person, error } = parsePersonCells(id, cells, stored?.person, parsePhone);
    if (error) return { error };
    if (stored) return buildPersonChange(parent, person, stored.person);
    if (alreadyScheduledPhones?.get(parent.id)?.has(person.phoneE164)) {
      return { error: { code: 'already_scheduled', column: 'phone' } };
    }

    // A row without a known id stands for the stored person with its number, unless another does.
    const match = parent.storedPeople.find(({ phoneE164 }) => phoneE164 === person.phoneE164);
    if (!match || claimedIds.has(match.id)) return buildPersonChange(parent, person, undefined);
    claimedIds.add(match.id);
    return buildPersonChange(parent, { ...match, name: person.name || match.name }, match);
  });
  return mergePeople(plannedRows, getParentColumn(table));
}

function parsePersonCells(
  id: string,
  cells: TableRow['cells'],
  stored: Person | undefined,
  parsePhone: PhoneParser,
): RowResult<Person> {
  const { value: values, error } = combineCellResults({
    // A stored number stays valid even if the numbering plan has changed since it was saved.
    phone:
      stored && cells.phone === stored.phoneE164
        ? { value: stored.phoneE164 }
        : parsePhone(cells.phone),
    name: parseTextCell(cells.name, personNameSchema, stored?.name),
    sourceGroupId: parseSourceGroupCell(cells.sourceGroupId, stored?.sourceGroupId ?? null),
  });
  if (error) return { error };
  const { name, phone, sourceGroupId } = values;
  return { value: { id, name, phoneE164: phone, sourceGroupId } };
}

function parseSourceGroupCell(
  cell: CellValue | undefined,
  storedId: string | null,
): CellResult<string | null> {
  if (cell === undefined) return { value: storedId };
  const key = parseKeyCell(cell);
  if (key === '') return { value: null };
  return isUuid(key) ? { value: key } : { error: { code: 'invalid_source_group' } };
}

function buildPersonChange(
  parent: Parent,
  person: Person,
  stored: Person | undefined,
): RowOutcome<PersonChange> {
  const fields = diffFields(stored && getFieldValues(stored), getFieldValues(person));
  if (fields.length === 0) return UNCHANGED;
  return {
    value: {
      storedId: stored?.id,
      record: { parent, person },
      label: person.name || person.phoneE164,
      parent: {
        recordId: parent.isNew ? null : parent.id,
        rowNumber: parent.rowNumber,
        label: parent.label,
      },
      fields,
    },
  };
}

function getFieldValues({ name, phoneE164, sourceGroupId = null }: Person) {
  return { name, phone: phoneE164, sourceGroupId };
}
