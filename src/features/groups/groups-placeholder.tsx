import { EmptyState } from '@/components/ui';
import { QueryFallback } from '@/lib/api/query-fallback';
import type { QueryState } from '@/lib/api/query-state';
import type { Group } from '@/lib/api/types';

type GroupsPlaceholderProps = {
  query: QueryState<Group[]>;
  onCreate: () => void;
  className?: string;
};

/** Explains why there are no groups to list. */
export function GroupsPlaceholder({ query, onCreate, className }: GroupsPlaceholderProps) {
  if (!query.data) {
    return <QueryFallback query={query} errorTitle="Couldn’t load your groups" />;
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
