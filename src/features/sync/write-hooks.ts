import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useMutationQueue } from './hooks';
import type { InputOf, ResourceName } from './types';

export function useCreateRecord<Name extends ResourceName>(resource: Name) {
  const { submitWrite } = useMutationQueue();

  return useMutation({
    mutationFn: (input: InputOf<Name>) =>
      submitWrite({ resource, recordId: randomUUID(), action: 'create', input }),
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
