import { useMutation, useQueryClient } from '@tanstack/react-query';

import { refetchInvalidatedQueries } from '@/features/sync/cache/query-client';
import { useCreateRecord, useRemoveRecord, useUpdateRecord } from '@/features/sync/write-hooks';
import { useApiClient } from '@/lib/api/client';
import { ResponseError } from '@/lib/api/errors';
import type { Message } from '@/lib/api/types';

import { updateMessageCache } from './cache';
import { messageKeys } from './keys';
import { getMessagePath } from './query-options';

export const useCreateMessage = () => useCreateRecord('message');
export const useUpdateMessage = () => useUpdateRecord('message');
export const useCancelMessage = () => useRemoveRecord('message', 'cancel');
export const useDeleteMessage = () => useRemoveRecord('message', 'delete');

export function useSkipOccurrence() {
  const postAction = useMessageAction();

  return useMutation({
    mutationFn: ({ id, occurrenceAt }: { id: string; occurrenceAt: string }) =>
      postAction(id, 'skip', { occurrenceAt }),
  });
}

export function useResendMessage() {
  const postAction = useMessageAction();

  return useMutation({ mutationFn: (id: string) => postAction(id, 'resend', {}) });
}

export function useAcknowledgeFailures() {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (id: string) => {
      await api.post(`${getMessagePath(id)}/acknowledge-failures`, {});
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: messageKeys.failures }),
  });
}

/** These actions depend on the message's current state, so they are never queued. */
function useMessageAction() {
  const api = useApiClient();
  const queryClient = useQueryClient();

  return async (id: string, action: 'skip' | 'resend', body: object): Promise<Message> => {
    try {
      const { data: message } = await api.post<Message>(`${getMessagePath(id)}/${action}`, body);
      updateMessageCache(queryClient, id, message);
      void refetchInvalidatedQueries(queryClient);
      return message;
    } catch (error) {
      if (error instanceof ResponseError) {
        // A refusal shows that the cached state is out of date.
        void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(id) });
      }
      throw error;
    }
  };
}
