import { router } from 'expo-router';
import { View } from 'react-native';

import {
  FLOATING_BUTTON_INSET,
  FloatingButton,
  Icon,
  List,
  Screen,
  TabHeader,
  Text,
} from '@/components/ui';
import { OfflineBanner } from '@/features/sync/offline-banner';
import { SyncFailureBanner } from '@/features/sync/sync-failure-banner';

import { useGroups } from '../api';
import { GroupsPlaceholder } from '../groups-placeholder';
import { GroupCard } from './group-card';

export function GroupsScreen() {
  const groupsQuery = useGroups();
  const groups = groupsQuery.data ?? [];

  return (
    <Screen>
      <TabHeader title="Groups" />
      <View className="flex-row items-center gap-1.5 px-5 pb-3">
        <Icon name="lock-closed" size={13} color="muted" />
        <Text variant="caption" color="muted" className="shrink">
          Private to you. One text per person.
        </Text>
      </View>
      <List
        data={groups}
        keyExtractor={(group) => group.id}
        renderItem={({ item }) => <GroupCard group={item} />}
        onRefresh={groupsQuery.refetch}
        bottomInset={FLOATING_BUTTON_INSET}
        ListHeaderComponent={
          <>
            <OfflineBanner className="mb-3" />
            <SyncFailureBanner resource="group" className="mb-3" />
          </>
        }
        ListEmptyComponent={<GroupsPlaceholder query={groupsQuery} onCreate={openNewGroup} />}
      />
      {(groups.length > 0 || groupsQuery.error) && (
        <FloatingButton label="New group" onPress={openNewGroup} />
      )}
    </Screen>
  );
}

function openNewGroup() {
  router.navigate('/groups/new');
}
