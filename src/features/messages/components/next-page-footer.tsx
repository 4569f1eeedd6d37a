import { View } from 'react-native';

import { Spinner, TextButton } from '@/components/ui';
import type { PagedQueryState } from '@/lib/api/query-state';

/** Scrolling loads the next page. The button remains when that request fails. */
export function NextPageFooter({ query }: { query: PagedQueryState<unknown> }) {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <View className="min-h-14 justify-center">
      {query.isFetchingNextPage ? (
        <Spinner />
      ) : (
        <TextButton label="Load more" onPress={query.fetchNextPage} />
      )}
    </View>
  );
}
