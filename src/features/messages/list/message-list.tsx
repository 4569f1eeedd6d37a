import { View } from 'react-native';

import { FLOATING_BUTTON_INSET, List } from '@/components/ui';
import { useGroups } from '@/features/groups/api';
import { TimeZoneNote } from '@/features/profile/time-zone-note';
import { useDateFormatter } from '@/features/profile/use-profile';
import { OfflineBanner } from '@/features/sync/offline-banner';
import { SyncFailureBanner } from '@/features/sync/sync-failure-banner';
import type { Local } from '@/features/sync/types';
import type { PagedQueryState } from '@/lib/api/query-state';
import type { MessageFilter, MessageSummary } from '@/lib/api/types';

import { useFailures } from '../api';
import { FailuresBanner } from './failures-banner';
import { MessageListItem } from './message-list-item';
import { MessageListPlaceholder } from './message-list-placeholder';
import { NextPageFooter } from '../components/next-page-footer';

type MessageListProps = {
  filter: MessageFilter;
  search: string;
  query: PagedQueryState<Local<MessageSummary>>;
  onFilterChange: (filter: MessageFilter) => void;
  onCreate: () => void;
};

export function MessageList(props: MessageListProps) {
  const { filter, query } = props;
  const formatter = useDateFormatter();
  const failuresQuery = useFailures();
  const { data: groups } = useGroups();
  const messages = query.data ?? [];

  return (
    <List
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item, index }) => (
        <MessageListItem
          message={item}
          previousMessage={messages[index - 1]}
          nextMessage={messages[index + 1]}
          groupName={groups?.find(({ id }) => id === item.firstRecipient.sourceGroupId)?.name}
          filter={filter}
          formatter={formatter}
        />
      )}
      ListHeaderComponent={
        <View>
          <OfflineBanner className="mt-2" />
          <SyncFailureBanner className="mt-2" />
          {failuresQuery.data && <FailuresBanner failures={failuresQuery.data} />}
          {messages.length > 0 && <TimeZoneNote className="pt-3" />}
        </View>
      }
      ListEmptyComponent={<MessageListPlaceholder {...props} />}
      ListFooterComponent={<NextPageFooter query={query} />}
      bottomInset={FLOATING_BUTTON_INSET}
      onEndReached={query.fetchNextPage}
      onEndReachedThreshold={2}
      onRefresh={() => Promise.all([query.refetch(), failuresQuery.refetch()])}
    />
  );
}
