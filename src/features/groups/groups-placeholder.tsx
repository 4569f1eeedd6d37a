import { EmptyState, ErrorState, SkeletonCard } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errors';
import type { QueryState } from '@/lib/api/query-state';
import type { Group } from '@/lib/api/types';

type GroupsPlaceholderProps = {
  query: QueryState<Group[]>;
  onCreate: () => void;
  className?: string;
};

/** Explains why there are no groups to list. */
export function GroupsPlaceholder({ query, onCreate, className }: GroupsPlaceholderProps) {
  if (query.error) {
    return (
      <ErrorState
        title="Couldn’t load your groups"
        description={getErrorMessage(query.error)}
        onRetry={() => void query.refetch()}
      />
    );
  }
  if (!query.data) {
    return <SkeletonCard />;
  }
  return (
    <EmptyState
      icon="people-outline"
      title="No groups yet"
      description="Gather people from your contacts once, then remind them all together."
      action={{ label: 'New group', icon: 'add', onPress: onCreate }}
      className={className}
    />
  );
}
