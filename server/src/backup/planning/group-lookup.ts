import type { GroupRecord } from '../../groups/groups.repository.js';
import type { RowResult } from '../parsing/rejection.js';
import type { TableRow } from '../parsing/table.js';
import { isBlankCell, normalizeCellText } from '../parsing/text-cell.js';
import { findParentById, type Parent } from './parents.js';

/**
 * Returns a function that finds a member row's group by `groupId`, or else by `groupName`.
 * A renamed group also matches its stored name, which its members' rows still show.
 */
export function createGroupLookup(
  groups: ReadonlyMap<string, Parent>,
  storedById: ReadonlyMap<string, GroupRecord>,
): (cells: TableRow['cells']) => RowResult<Parent> {
  const byName = indexByName(groups, (group) => group.label);
  const byStoredName = indexByName(groups, (group) => storedById.get(group.id)?.name);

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
    if (namedGroups && !namedGroups.has(group) && !byStoredName.get(name)?.has(group)) {
      return { error: { code: 'group_mismatch', column: 'groupName' } };
    }
    return { value: group };
  };
}

function indexByName(
  groups: ReadonlyMap<string, Parent>,
  getName: (group: Parent) => string | undefined,
): Map<string, Set<Parent>> {
  const groupsByName = new Map<string, Set<Parent>>();
  for (const group of groups.values()) {
    const name = normalizeCellText(getName(group));
    if (name !== '')
      groupsByName.set(name, (groupsByName.get(name) ?? new Set<Parent>()).add(group));
  }
  return groupsByName;
}
