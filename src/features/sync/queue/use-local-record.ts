import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { applyPendingMutations } from './apply-pending-mutations';
import { useMutationQueue, usePendingMutations } from '../hooks';
import type { Local, RecordOf, Resource, ResourceName } from '../types';

/**
 * Returns one record with its pending mutations applied. When the user removes it, the last value
 * is kept, so that its screen does not turn into "not found" while it closes.
 */
export function useLocalRecord<Name extends ResourceName>(
  resource: Resource<Name>,
  id: string,
  serverRecord: RecordOf<Name> | undefined,
): Local<RecordOf<Name>> | undefined {
  const mutations = usePendingMutations(resource.name, id);
  const isRemoved = useStore(useMutationQueue().store, ({ removedRecordIds }) =>
    removedRecordIds.includes(id),
  );
  const record = useMemo(
    () => applyPendingMutations(resource, serverRecord ? [serverRecord] : [], mutations)[0],
    [resource, serverRecord, mutations],
  );

  const [lastRecord, setLastRecord] = useState(record);
  if (record && record !== lastRecord) {
    setLastRecord(record);
  }
  return record ?? (isRemoved && lastRecord?.id === id ? lastRecord : undefined);
}
