import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { ResponseError } from '@/lib/api/errors';
import type { ServerClock } from '@/lib/api/server-clock';

import type { AccountStorage } from '../account-storage';
import { computeUpdatedAt, enqueueMutation, isUnapplied } from './queue-rules';
import {
  createQueueStore,
  getRecordMutations,
  removeMutation,
  updateMutations,
} from './queue-store';
import { createQueueWorker, type QueueWorkerOptions } from './queue-worker';
import type { QueuedMutation, Write, WriteResult } from '../types';

type MutationQueueOptions = QueueWorkerOptions & {
  storage: AccountStorage;
  serverClock: ServerClock;
};

export type MutationQueue = ReturnType<typeof createMutationQueue>;

/** The one write path of messages, groups and templates: persist, then send. */
export function createMutationQueue(options: MutationQueueOptions) {
  const { queryClient, resources, serverClock, storage } = options;
  const store = createQueueStore(storage);
  const worker = createQueueWorker(store, options);

  const findMutation = (mutationId: string) =>
    store.getState().mutations.find(({ id }) => id === mutationId);

  function buildMutation(write: Write): QueuedMutation {
    const earlierMutations = getRecordMutations(store, write.recordId);
    const cachedRecord = resources[write.resource].findCachedRecord(queryClient, write.recordId);
    const snapshot = cachedRecord ?? earlierMutations[0]?.snapshot ?? null;
    const editedVersions = snapshot ? [snapshot, ...earlierMutations] : earlierMutations;
    // An undefined field means "unchanged", so it must not overwrite a value in a merge.
    const inputEntries = Object.entries<unknown>(write.input).filter(
      ([, value]) => value !== undefined,
    );

    return {
      ...write,
      id: randomUUID(),
      input: Object.fromEntries(inputEntries),
      updatedAt: computeUpdatedAt(serverClock.getTimestamp(), editedVersions),
      snapshot,
      isAttempted: false,
      refusal: null,
    };
  }

  function setIsAwaited(mutationId: string, isAwaited: boolean) {
    const otherIds = store.getState().awaitedMutationIds.filter((id) => id !== mutationId);
    store.setState({ awaitedMutationIds: isAwaited ? [...otherIds, mutationId] : otherIds });
  }

  function markRecordRemoved(recordId: string) {
    store.setState(({ removedRecordIds }) => ({
      removedRecordIds: [...removedRecordIds, recordId],
    }));
  }

  /** Waits for the reply when online, and rejects with a ResponseError if it is a refusal. */
  async function submitWrite(write: Write): Promise<WriteResult> {
    const { recordId } = write;
    const mutation = buildMutation(write);
    // A write that follows queued ones may absorb their input, which no form holds any more.
    // Such a write stays visible, and stays queued when refused.
    const isOnlyWrite = getRecordMutations(store, recordId).length === 0;
    updateMutations(store, (queue) => enqueueMutation(queue, mutation));

    if (!findMutation(mutation.id)) {
      markRecordRemoved(recordId);
      return { id: recordId, status: 'discarded' };
    }
    if (write.action === 'delete') {
      markRecordRemoved(recordId);
    }
    if (onlineManager.isOnline()) {
      setIsAwaited(mutation.id, isOnlyWrite);
      await worker.syncRecord(recordId).finally(() => setIsAwaited(mutation.id, false));
    }

    const remaining = findMutation(mutation.id);
    if (remaining?.refusal) {
      if (isOnlyWrite && remaining.action === write.action) {
        removeMutation(store, mutation.id);
      }
      throw new ResponseError(remaining.refusal);
    }
    return { id: recordId, status: remaining ? 'queued' : 'synced' };
  }

  /** Does nothing if the server may have applied the mutation. */
  function discardMutation(mutationId: string) {
    const mutation = findMutation(mutationId);
    if (!mutation || !isUnapplied(mutation)) {
      return;
    }
    if (mutation.action === 'create') {
      markRecordRemoved(mutation.recordId);
    }
    removeMutation(store, mutationId);
  }

  return { store, startWorker: worker.startWorker, submitWrite, discardMutation };
}
