import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { MutationQueueContext } from '@/features/sync/hooks';
import { ApiClientContext } from '@/lib/api/client';
import { useServices } from '@/lib/services';

import { type Account, createAccount } from './account';
import { SessionContext } from './session';
import { createSessionStore, type SessionStore } from './session-store';

/** Provides the session and its data. `children` remount with each session, so no state crosses. */
export function AccountProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [sessionStore] = useState(() => createSessionStore(services));
  const userId = useStore(sessionStore, ({ activeSession }) => activeSession?.userId);

  return (
    <AccountScope key={userId} sessionStore={sessionStore}>
      {children}
    </AccountScope>
  );
}

type AccountScopeProps = { sessionStore: SessionStore; children: ReactNode };

function AccountScope({ sessionStore, children }: AccountScopeProps) {
  const services = useServices();
  const [account] = useState(() => createAccount(services, sessionStore));

  return (
    <PersistQueryClientProvider
      client={account.queryClient}
      persistOptions={account.persistOptions}
    >
      <BackgroundSync account={account} />
      <SessionContext value={account}>
        <ApiClientContext value={account.api}>
          <MutationQueueContext value={account.queue}>{children}</MutationQueueContext>
        </ApiClientContext>
      </SessionContext>
    </PersistQueryClientProvider>
  );
}

/** Starts after the cache is restored, because the queue writes its results into that cache. */
function BackgroundSync({ account }: { account: Account }) {
  const isRestoring = useIsRestoring();
  useEffect(() => (isRestoring ? undefined : account.startSync()), [account, isRestoring]);
  return null;
}
