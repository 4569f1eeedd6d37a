import { focusManager, onlineManager } from '@tanstack/react-query';

import { groupCollection } from '@/features/groups/api';
import { startMessagePolling } from '@/features/messages/api/polling';
import { prefetchMessages } from '@/features/messages/api/prefetch';
import { messageResource } from '@/features/messages/api/resource';
import { USER_QUERY_KEY } from '@/features/profile/api';
import { createAccountStorage } from '@/features/sync/account-storage';
import { createPersistOptions } from '@/features/sync/cache/cache-persistence';
import { createQueryClient, refetchInvalidatedQueries } from '@/features/sync/cache/query-client';
import { getCollectionOptions } from '@/features/sync/collection';
import { startConnectivityMonitor } from '@/features/sync/connectivity';
import { createMutationQueue } from '@/features/sync/queue/mutation-queue';
import { templateCollection } from '@/features/templates/api';
import { createApiClient } from '@/lib/api/client';
import { ignoreRequestError } from '@/lib/api/errors';
import { createServerClock } from '@/lib/api/server-clock';
import type { AppServices } from '@/lib/services';

import type { SessionStore } from './session-store';

const RESOURCES = {
  message: messageResource,
  group: groupCollection,
  template: templateCollection,
};

export type Account = ReturnType<typeof createAccount>;

/**
 * Creates the API client, cache and queue of the current session. They share one token and one
 * storage prefix for their lifetime, so a queue cannot replay into another account.
 */
export function createAccount(services: AppServices, sessionStore: SessionStore) {
  const { activeSession: session, expireSession, endSession } = sessionStore.getState();
  const storage = createAccountStorage(services.storage, session?.userId ?? 'anonymous');
  const serverClock = createServerClock(services.storage);
  const queryClient = createQueryClient();
  const api = createApiClient({
    apiUrl: services.apiUrl,
    token: session?.token,
    serverClock,
    onUnauthenticated: () => {
      // A late response must not end the session that replaced this one.
      if (sessionStore.getState().activeSession === session) {
        expireSession();
      }
    },
  });
  const clients = { api, queryClient };
  const queue = createMutationQueue({
    ...clients,
    storage,
    serverClock,
    resources: RESOURCES,
    onIdle: refreshCache,
  });
  queryClient.setQueryData(USER_QUERY_KEY, session?.user);

  /** Fetches what is stale, so that screens which were never opened also work offline. */
  function refreshCache() {
    if (!onlineManager.isOnline() || !focusManager.isFocused()) {
      return;
    }
    // Each query keeps its own error, for the screen that reads it.
    Promise.all([
      refetchInvalidatedQueries(queryClient),
      prefetchMessages(clients),
      queryClient.query(getCollectionOptions(api, groupCollection)),
      queryClient.query(getCollectionOptions(api, templateCollection)),
    ]).catch(ignoreRequestError);
  }

  /** Returns the function that stops all background work. */
  function startSync() {
    storage.setReadOnly(false);
    const stopFunctions = [() => storage.setReadOnly(true), startConnectivityMonitor(api)];
    if (session) {
      stopFunctions.push(
        queue.startWorker(),
        startMessagePolling(clients, serverClock),
        onlineManager.subscribe(refreshCache),
        focusManager.subscribe(refreshCache),
      );
      refreshCache();
    }
    return () => stopFunctions.forEach((stop) => stop());
  }

  function removeAccount() {
    storage.destroy();
    return endSession();
  }

  const persistOptions = createPersistOptions(storage);
  return { ...clients, queue, sessionStore, persistOptions, startSync, removeAccount };
}
