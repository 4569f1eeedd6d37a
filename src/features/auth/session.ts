import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import { createAccountStorage } from '@/features/sync/account-storage';
import { countChangedRecords } from '@/features/sync/hooks';
import { createQueueStore } from '@/features/sync/queue/queue-store';
import { useServices } from '@/lib/services';

import type { SessionStore } from './session-store';

type SessionContextValue = {
  sessionStore: SessionStore;
  /** Ends the session and removes the account's cache and queue from the device. */
  removeAccount: () => Promise<void>;
};

export const SessionContext = createContext<SessionContextValue | null>(null);

export function useSessionContext(): SessionContextValue {
  const value = use(SessionContext);
  if (!value) {
    throw new Error('useSessionContext must be called inside AccountProvider');
  }
  return value;
}

export function useIsSignedIn(): boolean {
  return useStore(useSessionContext().sessionStore, ({ activeSession }) => activeSession !== null);
}

/** Describes the session that the server ended. Its changes sync when that account signs in. */
export function useExpiredSession(): { email: string; pendingChangeCount: number } | null {
  const { storage } = useServices();
  const session = useStore(useSessionContext().sessionStore, (state) => state.expiredSession);

  return useMemo(() => {
    if (!session) {
      return null;
    }
    const queueStore = createQueueStore(createAccountStorage(storage, session.userId));
    const pendingChangeCount = countChangedRecords(queueStore.getState().mutations);
    return { email: session.email, pendingChangeCount };
  }, [session, storage]);
}
