import { router } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CardSegment,
  EmptyState,
  Icon,
  IconTile,
  List,
  Screen,
  SCREEN_PADDING,
  StackHeader,
  Text,
  Touchable,
} from '@/components/ui';
import { useDateFormatter, useProfile } from '@/features/profile/use-profile';
import { QueryFallback } from '@/lib/api/query-fallback';
import type { QueryState } from '@/lib/api/query-state';
import type { MessageFailure } from '@/lib/api/types';
import { navigateBack } from '@/lib/navigation';
import { formatCount } from '@/lib/text';

import { useFailures } from '../api';
import { formatDayAndTime, formatFailureRecipient, formatPreview } from '../message-text';

/** Lists the messages that have unacknowledged failures. */
export function FailuresScreen() {
  const insets = useSafeAreaInsets();
  const query = useFailures();
  const failures = query.data?.items ?? [];

  return (
    <Screen>
      <StackHeader title="Delivery problems" />
      <List
        data={failures}
        keyExtractor={(failure) => failure.messageId}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === failures.length - 1}>
            <FailureRow failure={item} />
          </CardSegment>
        )}
        ListHeaderComponent={
          failures.length > 0 ? (
            <Text color="muted" className="px-0.5 pt-1 pb-4">
              Open a message to see what went wrong. It leaves this list once you’ve seen it.
            </Text>
          ) : null
        }
        ListEmptyComponent={<FailuresPlaceholder query={query} />}
        bottomInset={insets.bottom + SCREEN_PADDING}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

function FailureRow({ failure }: { failure: MessageFailure }) {
  const title = failure.taskTitle ?? formatPreview(failure);
  const summary = `${formatCount(failure.deliveryCount, 'text')}, ${formatFailureRecipient(failure, useProfile())}`;
  const time = formatDayAndTime(failure.occurrenceAt, useDateFormatter());

  return (
    <Touchable
      aria-label={`${title}, ${summary}, ${time}`}
      onPress={() => router.navigate(`/messages/${failure.messageId}`)}
      className="flex-row items-center gap-3 py-3"
    >
      <IconTile icon="alert-circle-outline" tone="danger" />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="danger">
          {summary}
        </Text>
        <Text variant="caption" color="muted">
          {time}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

function FailuresPlaceholder({ query }: { query: QueryState<unknown> }) {
  if (!query.data) {
    return <QueryFallback query={query} errorTitle="Couldn’t load this list" />;
  }
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="You’re all caught up"
      description="You’ve seen every text that didn’t arrive."
      action={{ label: 'Back to messages', variant: 'secondary', onPress: navigateBack }}
    />
  );
}
