import { isRemoval } from './queue-rules';
import type { Local, QueuedMutation, RecordOf, Resource, ResourceName } from '../types';

/**
 * Returns `records` as the user left them. A record without mutations keeps its object identity,
 * and one that exists only in `mutations` is appended.
 */
export function applyPendingMutations<Name extends ResourceName>(
  resource: Resource<Name>,
  records: RecordOf<Name>[],
  mutations: QueuedMutation<Name>[],
): Local<RecordOf<Name>>[] {
  if (mutations.length === 0) {
    return records;
  }

  const recordsById = new Map<string, Local<RecordOf<Name>>>(
    records.map((record) => [record.id, record]),
  );
  for (const mutation of mutations) {
    const { recordId, snapshot, updatedAt, refusal } = mutation;
    const current = recordsById.get(recordId);
    const base = current ?? snapshot ?? resource.buildEmptyRecord(recordId, updatedAt);
    // Refused input stays visible so that it can be fixed. A refused removal had no effect.
    const record = refusal && isRemoval(mutation) ? base : resource.applyWrite(base, mutation);
    // An edit of a record whose create is unconfirmed keeps the status of that create.
    const pendingChange = isRemoval(mutation) ? mutation : (current?.pendingChange ?? mutation);

    if (record) {
      recordsById.set(recordId, { ...record, pendingChange });
    } else {
      recordsById.delete(recordId);
    }
  }
  return [...recordsById.values()];
}
