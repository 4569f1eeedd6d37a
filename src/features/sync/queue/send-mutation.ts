import type { AxiosInstance } from 'axios';

import { getErrorCode } from '@/lib/api/errors';
import type { ApiError } from '@/lib/api/types';

import { getRefusal, isRemoval } from './queue-rules';
import type { QueuedMutation, RecordOf, Resource, ResourceName } from '../types';

type AnyRecord = RecordOf<ResourceName>;

export type SendResult = {
  refusal: ApiError | null;
  /** The server's version of the record: null when it has none, undefined when unknown. */
  record?: AnyRecord | null;
};

/** Resolves once the server has applied or refused `mutation`, and rejects when it must be retried. */
export async function sendMutation(
  api: AxiosInstance,
  { path }: Resource,
  mutation: QueuedMutation,
): Promise<SendResult> {
  try {
    return { refusal: null, record: await requestWrite(api, path, mutation) };
  } catch (error) {
    const refusal = getRefusal(error);
    if (!refusal) {
      throw error;
    }
    if (getErrorCode(error) === 'not_found') {
      return { refusal: isRemoval(mutation) ? null : refusal, record: null };
    }
    if (refusal.statusCode === 409 && mutation.action !== 'create') {
      // A conflict shows that the cached version is out of date.
      return { refusal, record: (await api.get<AnyRecord>(`${path}/${mutation.recordId}`)).data };
    }
    return { refusal };
  }
}

async function requestWrite(
  api: AxiosInstance,
  path: string,
  { action, recordId, input, updatedAt }: QueuedMutation,
): Promise<AnyRecord | null> {
  const recordPath = `${path}/${recordId}`;
  switch (action) {
    case 'create':
      return (await api.post<AnyRecord>(path, { ...input, id: recordId, updatedAt })).data;
    case 'update':
      return (await api.patch<AnyRecord>(recordPath, { ...input, updatedAt })).data;
    case 'cancel':
      return (await api.post<AnyRecord>(`${recordPath}/cancel`, { updatedAt })).data;
    case 'delete':
      await api.delete(recordPath, { params: { updatedAt } });
      return null;
  }
}
