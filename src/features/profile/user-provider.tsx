import type { ReactNode } from 'react';

import { ErrorState, Screen, SkeletonCard } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errors';

import { useUserQuery } from './api';
import { UserContext } from './use-profile';

/** Renders `children` once the signed-in user is known, from the cache or the server. */
export function UserProvider({ children }: { children: ReactNode }) {
  const { data: user, error, refetch } = useUserQuery();

  if (user) {
    return <UserContext value={user}>{children}</UserContext>;
  }
  return (
    <Screen>
      {error ? (
        <ErrorState
          title="Couldn’t load your account"
          description={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      ) : (
        <SkeletonCard className="mx-5 mt-28" />
      )}
    </Screen>
  );
}
