import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Screen, SkeletonCard } from '@/components/ui';
import { QueryFallback } from '@/lib/api/query-fallback';

import { useUserQuery } from './api';
import { UserContext } from './use-profile';

/** Renders `children` once the signed-in user is known, from the cache or the server. */
export function UserProvider({ children }: { children: ReactNode }) {
  const query = useUserQuery();

  if (query.data) {
    return <UserContext value={query.data}>{children}</UserContext>;
  }
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow px-5">
        <QueryFallback
          query={query}
          errorTitle="Couldn’t load your account"
          skeleton={<SkeletonCard className="mt-28" />}
        />
      </ScrollView>
    </Screen>
  );
}
