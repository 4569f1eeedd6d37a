import { groupNameSchema } from '../../groups/groups.dto.js';
import type { GroupRecord } from '../../groups/groups.repository.js';
import { indexById } from '../account-records.js';
import { combineCellResults } from '../parsing/rejection.js';
import type { Table } from '../parsing/table.js';
import { parseTextCell } from '../parsing/text-cell.js';
import { createGroupLookup } from './group-lookup.js';
import { indexParents } from './parents.js';
import { type ParentPlan, planPeople } from './plan-people.js';
import {
  diffFields,
  type IdentifiedRow,
  listChangedRecords,
  type PlanContext,
  planRows,
  type RowOutcome,
  UNCHANGED,
} from './planned-row.js';

export async function planGroups(
  tables: Record<'Groups' | 'Members', Table>,
  storedGroups: readonly GroupRecord[],
  context: PlanContext,
): Promise<ParentPlan<GroupRecord>> {
  const storedById = indexById(storedGroups);
  const parentRows = await planRows(tables.Groups, context, (row) =>
    planGroupRow(row, storedById.get(row.id), context),
  );
  const parents = indexParents(storedGroups, parentRows, ({ id, name, members }) => ({
    id,
    label: name,
    storedPeople: members,
  }));
  const { personRows, peopleByParentId } = await planPeople(
    {
      table: tables.Members,
      parentTable: tables.Groups,
      parents,
      findParent: createGroupLookup(parents, storedById, tables.Members.rows),
    },
    context,
  );

  const changedById = indexById(listChangedRecords(parentRows));
  for (const [id, members] of peopleByParentId) {
    const group = changedById.get(id) ?? storedById.get(id);
    if (group) changedById.set(id, { ...group, members, updatedAt: context.currentTime });
  }
  return { parentRows, personRows, records: [...changedById.values()] };
}

function planGroupRow(
  { id, cells }: IdentifiedRow,
  stored: GroupRecord | undefined,
  { currentTime }: PlanContext,
): RowOutcome<GroupRecord> {
  const { value: values, error } = combineCellResults({
    name: parseTextCell(cells.name, groupNameSchema, stored?.name),
  });
  if (error) return { error };

  const fields = diffFields(stored, values);
  if (fields.length === 0) return UNCHANGED;
  const record = {
    id,
    name: values.name,
    members: stored?.members ?? [],
    createdAt: stored?.createdAt ?? currentTime,
    updatedAt: currentTime,
  };
  return { value: { storedId: stored?.id, record, label: record.name, fields } };
}
