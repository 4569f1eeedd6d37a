import { focusManager, onlineManager } from '@tanstack/react-query';

import { RequestError } from '@/lib/api/errors';

import { computeRetryDelayMs, recordRefusal } from './queue-rules';
import {
  getRecordMutations,
  type QueueStore,
  removeMutation,
  updateMutations,
} from './queue-store';
import { sendMutation, type SendResult } from './send-mutation';
import type { Clients, QueuedMutation, Resource, ResourceName } from '../types';

const MAX_CONCURRENT_RECORD_COUNT = 4;

export type QueueWorkerOptions = Clients & {
  resources: Record<ResourceName, Resource>;
  /** Called when the last request in flight has finished. */
  onIdle: () => void;
};

/** Sends the queue: each record's mutations in order, and records independently of each other. */
export function createQueueWorker(store: QueueStore, options: QueueWorkerOptions) {
  const { api, queryClient, resources, onIdle } = options;
  // These maps are keyed by record id.
  const activeRuns = new Map<string, Promise<void>>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const failureCounts = new Map<string, number>();
  let isRunning = false;

  const canSend = () => isRunning && onlineManager.isOnline();

  async function attemptMutation(mutation: QueuedMutation) {
    const resource = resources[mutation.resource];
    const attempted = { ...mutation, isAttempted: true };
    updateMutations(store, (queue) => queue.map((item) => (item === mutation ? attempted : item)));

    const result = await sendMutation(api, resource, attempted);
    // The account's next session owns the stored queue now, and repeats the request.
    if (!isRunning) {
      return;
    }
    if (result.record !== undefined) {
      resource.updateCache(queryClient, mutation.recordId, result.record);
    }
    if (result.refusal) {
      const refused = buildRefusedMutation(resource, attempted, result);
      updateMutations(store, (queue) => recordRefusal(queue, refused));
    } else {
      removeMutation(store, mutation.id);
    }
  }

  async function sendRecordMutations(recordId: string) {
    try {
      let [mutation] = getRecordMutations(store, recordId);
      while (mutation && !mutation.refusal && canSend()) {
        await attemptMutation(mutation);
        failureCounts.delete(recordId);
        [mutation] = getRecordMutations(store, recordId);
      }
    } catch (error) {
      scheduleRetry(recordId);
      if (!(error instanceof RequestError)) {
        throw error;
      }
    }
  }

  function scheduleRetry(recordId: string) {
    if (!isRunning) {
      return;
    }
    const failureCount = (failureCounts.get(recordId) ?? 0) + 1;
    failureCounts.set(recordId, failureCount);
    clearTimeout(retryTimers.get(recordId));
    const timer = setTimeout(() => {
      retryTimers.delete(recordId);
      syncQueue();
    }, computeRetryDelayMs(failureCount));
    retryTimers.set(recordId, timer);
  }

  /** Resolves when the record has nothing left that can be sent now. */
  function syncRecord(recordId: string): Promise<void> {
    const run =
      activeRuns.get(recordId) ??
      sendRecordMutations(recordId).finally(() => {
        activeRuns.delete(recordId);
        syncQueue();
        if (activeRuns.size === 0 && canSend()) {
          onIdle();
        }
      });
    activeRuns.set(recordId, run);
    return run;
  }

  function syncQueue() {
    for (const { recordId, refusal } of store.getState().mutations) {
      if (!canSend() || activeRuns.size >= MAX_CONCURRENT_RECORD_COUNT) {
        return;
      }
      if (!refusal && !retryTimers.has(recordId)) {
        void syncRecord(recordId);
      }
    }
  }

  function clearRetryTimers() {
    retryTimers.forEach((timer) => clearTimeout(timer));
    retryTimers.clear();
  }

  function resumeQueue() {
    clearRetryTimers();
    syncQueue();
  }

  /** Returns the function that stops the worker. */
  function startWorker() {
    isRunning = true;
    const subscriptions = [
      onlineManager.subscribe(resumeQueue),
      focusManager.subscribe(resumeQueue),
    ];
    syncQueue();

    return () => {
      isRunning = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearRetryTimers();
    };
  }

  return { startWorker, syncRecord };
}

function buildRefusedMutation(
  resource: Resource,
  mutation: QueuedMutation,
  { refusal, record }: SendResult,
): QueuedMutation {
  const { snapshot, input } = mutation;
  if (record === null && snapshot) {
    // The record was deleted elsewhere, so the edit can be kept only by creating it again.
    const createInput = { ...resource.toInput(snapshot), ...input };
    return { ...mutation, refusal, action: 'create', input: createInput, snapshot: null };
  }
  return { ...mutation, refusal, snapshot: record ?? snapshot };
}
