import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui';
import { getErrorCode } from '@/lib/api/errors';
import { QueryFallback } from '@/lib/api/query-fallback';
import type { QueryState } from '@/lib/api/query-state';
import { navigateBack } from '@/lib/navigation';

/** Fills the screen of a record that is loading, missing or unavailable. */
export function RecordFallback({ query }: { query: QueryState<unknown> }) {
  const errorCode = getErrorCode(query.error);
  // The API refuses an id that is not a UUID with validation_failed.
  const isMissing = errorCode === 'not_found' || errorCode === 'validation_failed';

  return (
    <ScrollView contentContainerClassName="grow px-5 pt-1">
      {isMissing ? (
        <EmptyState
          icon="trash-outline"
          tone="muted"
          title="It’s no longer here"
          description="It may have been deleted, on this phone or another one."
          action={{ label: 'Go back', variant: 'secondary', onPress: navigateBack }}
        />
      ) : (
        <QueryFallback query={query} errorTitle="Couldn’t open it" />
      )}
    </ScrollView>
  );
}
