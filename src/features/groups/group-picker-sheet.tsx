import { router } from 'expo-router';
import { Fragment } from 'react';

import {
  Card,
  Divider,
  Icon,
  ListRow,
  PickerSheet,
  Sheet,
  type SheetControlProps,
} from '@/components/ui';
import type { Group } from '@/lib/api/types';
import { containsSearchWords, normalizeSearchText } from '@/lib/text';

import { useGroups } from './api';
import { formatMemberCount } from './group-text';
import { GroupsPlaceholder } from './groups-placeholder';

/** More groups than this get a full-height, searchable sheet. */
const MAX_COMPACT_GROUP_COUNT = 7;

type GroupPickerSheetProps = SheetControlProps & {
  /** Followed by `onClose`. */
  onSelect: (group: Group) => void;
};

export function GroupPickerSheet({ isOpen, onClose, onSelect }: GroupPickerSheetProps) {
  const groupsQuery = useGroups();
  const groups = groupsQuery.data ?? [];
  const sheetProps = { title: 'Add group', isOpen, onClose };

  function renderGroup(group: Group) {
    return (
      <ListRow
        icon="people"
        tone="accent"
        title={group.name}
        subtitle={formatMemberCount(group.members.length)}
        trailing={<Icon name="add" size={22} color="accent" />}
        isDisabled={group.members.length === 0}
        onPress={() => {
          onSelect(group);
          onClose();
        }}
      />
    );
  }

  if (groups.length > MAX_COMPACT_GROUP_COUNT) {
    return (
      <PickerSheet
        {...sheetProps}
        searchLabel="Search groups"
        searchOptions={(query) => searchGroups(groups, query)}
        getKey={(group) => group.id}
        renderOption={renderGroup}
      />
    );
  }
  return (
    <Sheet {...sheetProps}>
      {groups.length === 0 ? (
        <GroupsPlaceholder
          query={groupsQuery}
          className="py-4"
          onCreate={() => {
            onClose();
            router.navigate('/groups/new');
          }}
        />
      ) : (
        <Card>
          {groups.map((group, index) => (
            <Fragment key={group.id}>
              {index > 0 && <Divider />}
              {renderGroup(group)}
            </Fragment>
          ))}
        </Card>
      )}
    </Sheet>
  );
}

function searchGroups(groups: Group[], query: string): Group[] {
  return groups.filter((group) => containsSearchWords(normalizeSearchText(group.name), query));
}
