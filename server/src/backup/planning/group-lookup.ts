import type { GroupRecord } from '../../groups/groups.repository.js';
import { indexById } from '../account-records.js';
import type { RowResult } from '../parsing/rejection.js';
import type { TableRow } from '../parsing/table.js';
import { isBlankCell, isUuid, normalizeCellText, parseKeyCell } from '../parsing/text-cell.js';
import { findParentById, type Parent } from './parents.js';

/**
 * Returns a function that finds a member row's group by `groupId`, or else by `groupName`.
 * A renamed group also matches its stored name, which its members' rows still show.
 */
export function createGroupLookup(
  groups: ReadonlyMap<string, Parent>,
  storedById: ReadonlyMap<string, GroupRecord>,
  memberRows: readonly TableRow[],
): (cells: TableRow['cells']) => RowResult<Parent> {
  const byName = indexByName(groups, (group) => group.label);
  const byStoredName = indexByName(groups, (group) => storedById.get(group.id)?.name);
  const backedUpReferences = collectBackedUpReferences(groups, memberRows);

  return (cells) => {
    const name = normalizeCellText(cells.groupName);
    const namedGroups = byName.get(name);

    if (isBlankCell(cells.groupId)) {
      if (name === '') {
        const column = cells.groupName === undefined ? 'groupId' : 'groupName';
        return { error: { code: 'required', column } };
      }
      const [group, otherGroup] = namedGroups ?? byStoredName.get(name) ?? [];
      if (!group) return { error: { code: 'unknown_parent', column: 'groupName' } };
      if (otherGroup) return { error: { code: 'ambiguous_group_name', column: 'groupName' } };
      return { value: group };
    }

    const { value: group, error } = findParentById(groups, cells, 'groupId');
    if (error) return { error };
    if (namedGroups?.has(group) || byStoredName.get(name)?.has(group)) return { value: group };

    // A name that no group has is a former name in a backed-up row or its copy, and else a typo.
    const isFormerName =
      !namedGroups &&
      (isUuid(parseKeyCell(cells.id)) || backedUpReferences.has(formatGroupReference(cells)));
    if (name === '' || isFormerName) return { value: group };
    return { error: { code: 'group_mismatch', column: 'groupName' } };
  };
}

/** Returns the `groupId` and `groupName` pairs in the rows of stored members. */
function collectBackedUpReferences(
  groups: ReadonlyMap<string, Parent>,
  memberRows: readonly TableRow[],
): Set<string> {
  const membersById = indexById([...groups.values()].flatMap((group) => group.storedPeople));
  const storedRows = memberRows.filter(({ cells }) => membersById.has(parseKeyCell(cells.id)));
  return new Set(storedRows.map(({ cells }) => formatGroupReference(cells)));
}

function formatGroupReference({ groupId, groupName }: TableRow['cells']): string {
  return `${parseKeyCell(groupId)} ${normalizeCellText(groupName)}`;
}

function indexByName(
  groups: ReadonlyMap<string, Parent>,
  getName: (group: Parent) => string | undefined,
): Map<string, Set<Parent>> {
  const groupsByName = new Map<string, Set<Parent>>();
  for (const group of groups.values()) {
    const name = normalizeCellText(getName(group));
    if (name === '') continue;
    groupsByName.set(name, (groupsByName.get(name) ?? new Set<Parent>()).add(group));
  }
  return groupsByName;
}
