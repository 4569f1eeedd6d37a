import type { ReactNode } from 'react';

import { ErrorState, SkeletonCard } from '@/components/ui';

import { getErrorMessage } from './errors';
import type { QueryState } from './query-state';

type QueryFallbackProps = { query: QueryState<unknown>; errorTitle: string; skeleton?: ReactNode };

/** Renders a query that has no data: its error with Retry, or else a skeleton. */
export function QueryFallback({
  query,
  errorTitle,
  skeleton = <SkeletonCard />,
}: QueryFallbackProps) {
  if (!query.error) {
    return skeleton;
  }
  return (
    <ErrorState
      title={errorTitle}
      description={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}
