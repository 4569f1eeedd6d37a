import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { AccountStorage } from '../account-storage';
import type { QueuedMutation } from '../types';

/** Raising this requires a `migrate` option below: without one, zustand drops the stored queue. */
const QUEUE_VERSION = 1;

type QueueState = {
  /** In the order in which the user saved them. */
  mutations: QueuedMutation[];
  /** Mutations whose form is waiting for the reply. Screens do not show them as pending. */
  awaitedMutationIds: string[];
  /** Records that the user has removed since the app started. */
  removedRecordIds: string[];
};

export type QueueStore = ReturnType<typeof createQueueStore>;

/** MMKV is synchronous, so the store is hydrated on return and each change is stored at once. */
export function createQueueStore(storage: AccountStorage) {
  return createStore<QueueState>()(
    persist((): QueueState => ({ mutations: [], awaitedMutationIds: [], removedRecordIds: [] }), {
      name: 'queue',
      version: QUEUE_VERSION,
      storage: createJSONStorage(() => storage),
      partialize: ({ mutations }) => ({ mutations }),
    }),
  );
}

export function getRecordMutations(store: QueueStore, recordId: string): QueuedMutation[] {
  return store.getState().mutations.filter((mutation) => mutation.recordId === recordId);
}

export function updateMutations(
  store: QueueStore,
  update: (mutations: QueuedMutation[]) => QueuedMutation[],
) {
  store.setState(({ mutations }) => ({ mutations: update(mutations) }));
}

export function removeMutation(store: QueueStore, mutationId: string) {
  updateMutations(store, (mutations) => mutations.filter(({ id }) => id !== mutationId));
}
