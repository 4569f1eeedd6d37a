import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useMutationQueue } from './hooks';
import type { InputOf, ResourceName, WriteResult } from './types';

const DOUBLE_TAP_INTERVAL_MS = 1000;

type Submission = { inputJson: string; timestamp: number; result: Promise<WriteResult> };

export function useCreateRecord<Name extends ResourceName>(resource: Name) {
  const { submitWrite } = useMutationQueue();
  const lastSubmission = useRef<Submission>(undefined);

  return useMutation({
    mutationFn: (input: InputOf<Name>) => {
      // An offline create resolves at once, so the form's busy state cannot stop a second tap.
      const last = lastSubmission.current;
      const inputJson = JSON.stringify(input);
      const timestamp = performance.now();
      if (last?.inputJson === inputJson && timestamp - last.timestamp < DOUBLE_TAP_INTERVAL_MS) {
        return last.result;
      }

      const result = submitWrite({ resource, recordId: randomUUID(), action: 'create', input });
      lastSubmission.current = { inputJson, timestamp, result };
      return result;
    },
    onError: () => {
      lastSubmission.current = undefined;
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
