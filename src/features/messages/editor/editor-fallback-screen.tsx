import { View } from 'react-native';

import { EmptyState, ErrorState, Screen, SkeletonCard, StackHeader } from '@/components/ui';
import { getErrorCode, getErrorMessage } from '@/lib/api/errors';
import type { QueryState } from '@/lib/api/query-state';
import { navigateBack } from '@/lib/navigation';

type EditorFallbackScreenProps = { title: string; query: QueryState<unknown> };

/** Replaces an editor while the record that it starts from is loading or unavailable. */
export function EditorFallbackScreen({ title, query }: EditorFallbackScreenProps) {
  return (
    <Screen>
      <StackHeader isModal title={title} />
      <View className="flex-1 gap-2.5 px-5 pt-1">
        <QueryStatus query={query} />
      </View>
    </Screen>
  );
}

function QueryStatus({ query: { error, refetch } }: Pick<EditorFallbackScreenProps, 'query'>) {
  if (!error) {
    return <SkeletonCard />;
  }
  if (getErrorCode(error) === 'not_found') {
    return (
      <EmptyState
        icon="trash-outline"
        tone="muted"
        title="It’s no longer here"
        description={getErrorMessage(error)}
        action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
      />
    );
  }
  return (
    <ErrorState
      title="Couldn’t open it"
      description={getErrorMessage(error)}
      onRetry={() => void refetch()}
    />
  );
}
