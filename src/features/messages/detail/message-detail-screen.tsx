import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { EmptyState, ErrorState, Screen, SkeletonCard, StackHeader } from '@/components/ui';
import { getErrorCode, getErrorMessage } from '@/lib/api/errors';
import type { QueryState } from '@/lib/api/query-state';
import { navigateBack } from '@/lib/navigation';

import { useMessage } from '../api';
import { MessageDetail } from './message-detail';

export function MessageDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMessage(id);

  if (query.data) {
    return <MessageDetail key={id} message={query.data} onRefresh={query.refetch} />;
  }
  return (
    <Screen>
      <StackHeader title="Message" />
      <View className="flex-1 px-5">
        <MessagePlaceholder query={query} />
      </View>
    </Screen>
  );
}

function MessagePlaceholder({ query }: { query: QueryState<unknown> }) {
  if (!query.error) {
    return <SkeletonCard className="mt-2" />;
  }
  // The API refuses an id that is not a UUID with validation_failed.
  const errorCode = getErrorCode(query.error);
  if (errorCode === 'not_found' || errorCode === 'validation_failed') {
    return (
      <EmptyState
        icon="trash-outline"
        tone="muted"
        title="This message isn’t here"
        description="It may have been deleted, on this phone or another one."
        action={{ label: 'Back to messages', variant: 'secondary', onPress: navigateBack }}
      />
    );
  }
  return (
    <ErrorState
      title="Couldn’t load this message"
      description={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}
