import { EmptyState, type EmptyStateProps, SkeletonCard } from '@/components/ui';
import { QueryFallback } from '@/lib/api/query-fallback';
import type { QueryState } from '@/lib/api/query-state';
import type { MessageFilter } from '@/lib/api/types';

import { NoMatches } from './no-matches';

const EMPTY_STATES: Record<MessageFilter, EmptyStateProps> = {
  upcoming: {
    icon: 'time-outline',
    title: 'No messages scheduled',
    description: 'Pick who, what and when. We’ll send it even if your phone is off.',
  },
  sent: {
    icon: 'checkmark-done',
    tone: 'success',
    title: 'Nothing sent yet',
    description: 'Once a message goes out, you’ll see here who got it.',
  },
  cancelled_or_failed: {
    icon: 'shield-checkmark-outline',
    tone: 'secondary',
    title: 'Nothing cancelled or failed',
    description: 'Messages that you cancel, or that we couldn’t send, show up here.',
  },
};

type MessageListPlaceholderProps = {
  filter: MessageFilter;
  search: string;
  query: QueryState<unknown>;
  onFilterChange: (filter: MessageFilter) => void;
  onCreate: () => void;
};

/** Explains why the list has no rows. */
export function MessageListPlaceholder({
  filter,
  search,
  query,
  onFilterChange,
  onCreate,
}: MessageListPlaceholderProps) {
  if (!query.data) {
    return (
      <QueryFallback
        query={query}
        errorTitle="Couldn’t load messages"
        skeleton={<SkeletonCard rowCount={5} className="mt-11" />}
      />
    );
  }
  if (search) {
    return <NoMatches filter={filter} search={search} onFilterChange={onFilterChange} />;
  }
  return (
    <EmptyState
      {...EMPTY_STATES[filter]}
      action={{ label: 'New message', icon: 'add', onPress: onCreate }}
    />
  );
}
