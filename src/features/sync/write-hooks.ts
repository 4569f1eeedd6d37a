import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useMutationQueue } from './hooks';
import type { InputOf, ResourceName } from './types';

export function useCreateRecord<Name extends ResourceName>(resource: Name) {
  const { submitWrite } = useMutationQueue();

  // A create that fails on the device, as with full storage, can still be queued in memory. Its
  // retry reuses the id, so that it cannot add a second record.
  const failedRecordIdRef = useRef<string>(null);

  return useMutation({
    mutationFn: async (input: InputOf<Name>) => {
      const recordId = failedRecordIdRef.current ?? randomUUID();
      failedRecordIdRef.current = null;
      try {
        return await submitWrite({ resource, recordId, action: 'create', input });
      } catch (error) {
        failedRecordIdRef.current = recordId;
        throw error;
      }
    },
  });
}

export function useUpdateRecord<Name extends ResourceName>(resource: Name) {
  const { submitWrite } = useMutationQueue();

  return useMutation({
    mutationFn: ({ id, ...input }: { id: string } & Partial<InputOf<Name>>) =>
      submitWrite({ resource, recordId: id, action: 'update', input }),
  });
}

export function useRemoveRecord(resource: ResourceName, action: 'cancel' | 'delete') {
  const { submitWrite } = useMutationQueue();

  return useMutation({
    mutationFn: (id: string) => submitWrite({ resource, recordId: id, action, input: {} }),
  });
}
