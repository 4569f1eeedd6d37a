import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { Banner, List, SkeletonCard, TextButton } from '@/components/ui';
import { useProfile } from '@/features/profile/use-profile';
import { OfflineBanner } from '@/features/sync/offline-banner';
import { SyncStatus } from '@/features/sync/sync-status';
import type { CachedMessage, Local } from '@/features/sync/types';
import { getErrorMessage } from '@/lib/api/errors';
import type { PagedQueryState } from '@/lib/api/query-state';
import type { Occurrence } from '@/lib/api/types';

import type { ResendControl } from './detail-footer';
import { DetailItemView } from './detail-item-view';
import { buildDetailItems, type DetailItem, type SectionModes } from './detail-items';
import { FailureNotice } from './failure-notice';
import { useViewedFailure } from './use-viewed-failure';
import { NextPageFooter } from '../components/next-page-footer';

type DetailListProps = {
  message: Local<CachedMessage>;
  occurrencesQuery: PagedQueryState<Occurrence>;
  /** Shown under the latest occurrence. */
  resendControl: ResendControl | undefined;
  onRefresh: () => Promise<unknown>;
  /** Shown above the recipients and occurrences. */
  children: ReactNode;
};

export function DetailList({
  message,
  occurrencesQuery,
  resendControl,
  onRefresh,
  children,
}: DetailListProps) {
  const listRef = useRef<FlashListRef<DetailItem>>(null);
  const profile = useProfile();
  const [modes, setModes] = useState<SectionModes>({});
  const failure = useViewedFailure(message.id, occurrencesQuery);
  const items = buildDetailItems({
    message,
    sender: profile,
    occurrences: occurrencesQuery.data ?? [],
    modes,
    hasResend: resendControl !== undefined,
  });

  function scrollToSection(sectionKey: string) {
    const index = items.findIndex((item) => item.sectionKey === sectionKey);
    void listRef.current?.scrollToIndex({ index, animated: true });
  }

  return (
    <List
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => (
        <DetailItemView
          item={item}
          resendControl={resendControl}
          onModeChange={(mode) => setModes({ ...modes, [item.sectionKey]: mode })}
        />
      )}
      ListHeaderComponent={
        <View className="gap-3 pt-1">
          {message.pendingChange ? (
            <SyncStatus change={message.pendingChange} variant="detail" />
          ) : (
            <OfflineBanner />
          )}
          {failure && (
            <FailureNotice
              failure={failure}
              onPress={() => scrollToSection(failure.occurrenceAt)}
            />
          )}
          {children}
        </View>
      }
      ListFooterComponent={<OccurrencesStatus query={occurrencesQuery} />}
      onEndReached={occurrencesQuery.fetchNextPage}
      onRefresh={onRefresh}
    />
  );
}

function OccurrencesStatus({ query }: { query: PagedQueryState<Occurrence> }) {
  if (query.error) {
    return (
      <Banner
        tone="muted"
        icon="alert-circle-outline"
        title="Couldn’t load who got it"
        description={getErrorMessage(query.error)}
        actions={<TextButton label="Retry" onPress={() => void query.refetch()} />}
        className="mt-5"
      />
    );
  }
  if (query.isLoading) {
    return <SkeletonCard rowCount={2} className="mt-5" />;
  }
  return <NextPageFooter query={query} />;
}
