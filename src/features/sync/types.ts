import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type {
  ApiError,
  Group,
  GroupInput,
  Message,
  MessageInput,
  MessageSummary,
  Template,
  TemplateInput,
} from '@/lib/api/types';

/** A list row, or the whole message once its detail has been fetched. */
export type CachedMessage = MessageSummary & Partial<Message>;

type ResourceTypes = {
  message: { record: CachedMessage; input: MessageInput };
  group: { record: Group; input: GroupInput };
  template: { record: Template; input: TemplateInput };
};

export type ResourceName = keyof ResourceTypes;
export type RecordOf<Name extends ResourceName> = ResourceTypes[Name]['record'];
export type InputOf<Name extends ResourceName> = ResourceTypes[Name]['input'];

export type Write<Name extends ResourceName = ResourceName> = {
  resource: Name;
  recordId: string;
  action: 'create' | 'update' | 'cancel' | 'delete';
  /** Every field for a create, the edited fields for an update, and empty otherwise. */
  input: Partial<InputOf<Name>>;
};

/** The stored format. Changing it requires a new version and a migration in queue-store.ts. */
export type QueuedMutation<Name extends ResourceName = ResourceName> = Write<Name> & {
  id: string;
  /** When the user saved, by the server's clock. */
  updatedAt: string;
  /** The server's version of the record, for when the cache no longer holds it. */
  snapshot: RecordOf<Name> | null;
  /** Whether a request was started, after which the server may have applied the write. */
  isAttempted: boolean;
  refusal: ApiError | null;
};

/** The queued mutation that determines a record's sync status. */
export type PendingChange = QueuedMutation;

/** A record with its queued mutations applied. */
export type Local<Value> = Value & { pendingChange?: PendingChange };

export type WriteResult = {
  id: string;
  /** `discarded`: the record never reached the server, so cancelling or deleting removed it. */
  status: 'synced' | 'queued' | 'discarded';
};

export type Clients = { api: AxiosInstance; queryClient: QueryClient };

/** What the queue needs to know about one kind of record. */
export type Resource<Name extends ResourceName = ResourceName> = {
  name: Name;
  path: string;
  /** Returns the record to which a queued create is applied. */
  buildEmptyRecord(id: string, createdAt: string): RecordOf<Name>;
  /** Returns the record as the user should see it, or null to hide it. */
  applyWrite(record: RecordOf<Name>, write: Write<Name>): RecordOf<Name> | null;
  /** Returns the input that would create `record` again. */
  toInput(record: RecordOf<Name>): InputOf<Name>;
  findCachedRecord(queryClient: QueryClient, id: string): RecordOf<Name> | undefined;
  /** Stores the server's version of a record, or removes it when `record` is null. */
  updateCache(queryClient: QueryClient, id: string, record: RecordOf<Name> | null): void;
};
