import { onlineManager } from '@tanstack/react-query';
import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getErrorCode, getErrorMessage } from '@/lib/api/errors';

import type { MutationQueue } from './queue/mutation-queue';
import type { QueuedMutation, ResourceName } from './types';

export const MutationQueueContext = createContext<MutationQueue | null>(null);

export function useMutationQueue(): MutationQueue {
  const queue = use(MutationQueueContext);
  if (!queue) {
    throw new Error('useMutationQueue must be called inside MutationQueueContext');
  }
  return queue;
}

/** Returns the mutations that screens show as pending or refused. An omitted filter matches all. */
export function usePendingMutations<Name extends ResourceName>(
  resourceName?: Name,
  recordId?: string,
): QueuedMutation<Name>[] {
  const isMatch = (mutation: QueuedMutation): mutation is QueuedMutation<Name> =>
    (resourceName === undefined || mutation.resource === resourceName) &&
    (recordId === undefined || mutation.recordId === recordId);

  return useStore(
    useMutationQueue().store,
    useShallow(({ mutations, awaitedMutationIds }) =>
      mutations.filter(isMatch).filter(({ id }) => !awaitedMutationIds.includes(id)),
    ),
  );
}

/** Counts the records whose changes would be lost by signing out, refused ones included. */
export function usePendingChangeCount(): number {
  return countChangedRecords(usePendingMutations());
}

export function countChangedRecords(mutations: QueuedMutation[]): number {
  return new Set(mutations.map(({ recordId }) => recordId)).size;
}

const subscribeToConnectivity = (onChange: () => void) => onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}

/** getErrorMessage for an error that stays on screen, and so can outlast the offline state. */
export function useErrorMessage(error: Error | null): string | undefined {
  const isOnline = useIsOnline();
  if (!error) {
    return undefined;
  }
  return isOnline && getErrorCode(error) === 'offline'
    ? 'The connection is back. Try again.'
    : getErrorMessage(error);
}
