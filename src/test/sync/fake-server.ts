import { randomUUID } from 'node:crypto';

import type { Message } from '@/lib/api/types';

import { buildErrorReply, createApiStub, NETWORK_ERROR_REPLY, type StubRequest } from '../api-stub';
import { buildGroup, buildMessage, buildPage, buildTemplate, buildUser } from '../factories';

type StoredRecord = { id: string; updatedAt: string } & Record<string, unknown>;
type Table = Map<string, StoredRecord>;
type TableHandler = (table: Table, request: StubRequest) => unknown;

const FACTORIES = { messages: buildMessage, groups: buildGroup, templates: buildTemplate };
type TableName = keyof typeof FACTORIES;

const FILTER_STATES: Record<string, unknown[]> = {
  upcoming: ['scheduled', 'sending'],
  sent: ['sent', 'partial'],
  cancelled_or_failed: ['cancelled', 'failed'],
};

export type FakeServer = ReturnType<typeof createFakeServer>;

/**
 * An API stub with the server's sync rules: sessions, idempotent creates and last-write-wins.
 * Signing in takes the ID token as the user id.
 */
export function createFakeServer({ clockOffsetMs = 0 } = {}) {
  const getTimestamp = () => Date.now() + clockOffsetMs;
  const getInstant = (offsetMs = 0) => new Date(getTimestamp() + offsetMs).toISOString();
  const api = createApiStub(getTimestamp);
  const userIdsByToken = new Map<string | undefined, string>([['session-token', buildUser().id]]);
  const tables = new Map<string, Table>();
  const replyOverrides: unknown[] = [];

  function getTable(name: TableName, userId = buildUser().id): Table {
    const key = `${userId}/${name}`;
    tables.set(key, tables.get(key) ?? new Map());
    return tables.get(key)!;
  }

  function addRoute(route: string, name: TableName, handler: TableHandler) {
    api.on(route, (request) => {
      const userId = userIdsByToken.get(request.token);
      if (!userId) {
        return buildErrorReply(401, 'unauthenticated');
      }
      const reply = handler(getTable(name, userId), request);
      return route.startsWith('GET') ? reply : (replyOverrides.shift() ?? reply);
    });
  }

  function saveRecord(table: Table, record: StoredRecord, sendAt: unknown) {
    if (typeof sendAt === 'string' && sendAt <= getInstant()) {
      const fieldError = { field: 'sendAt', code: 'send_at_passed' } as const;
      return buildErrorReply(400, 'validation_failed', [fieldError]);
    }
    const updatedAt = record.updatedAt < getInstant() ? record.updatedAt : getInstant();
    return table.set(record.id, { ...record, updatedAt }).get(record.id);
  }

  function updateRecord(table: Table, id: string, changes: Record<string, unknown>) {
    const stored = table.get(id);
    if (!stored) {
      return buildErrorReply(404, 'not_found');
    }
    if (stored.state === 'sent') {
      return buildErrorReply(
        409,
        changes.state ? 'message_not_cancellable' : 'message_not_editable',
      );
    }
    return (changes.updatedAt as string) < stored.updatedAt
      ? buildErrorReply(409, 'stale_write')
      : saveRecord(table, { ...stored, ...changes }, changes.sendAt);
  }

  for (const name of ['messages', 'groups', 'templates'] as const) {
    addRoute(`GET /${name}`, name, (table, { query }) => listRecords(table, query));
    addRoute(`GET /${name}/:id`, name, (table, { params }) => {
      return table.get(params.id!) ?? buildErrorReply(404, 'not_found');
    });
    addRoute(`POST /${name}`, name, (table, { body }) => {
      return table.get(body.id as string) ?? saveRecord(table, FACTORIES[name](body), body.sendAt);
    });
    addRoute(`PATCH /${name}/:id`, name, (table, { params, body }) =>
      updateRecord(table, params.id!, body),
    );
    addRoute(`DELETE /${name}/:id`, name, (table, { params }) =>
      table.delete(params.id!) ? null : buildErrorReply(404, 'not_found'),
    );
  }
  addRoute('POST /messages/:id/cancel', 'messages', (table, { params, body }) =>
    updateRecord(table, params.id!, { ...body, state: 'cancelled', nextRunAt: null }),
  );
  addRoute('GET /me', 'messages', (_table, { token }) =>
    buildUser({ id: userIdsByToken.get(token) }),
  );
  api.on('POST /auth/google', ({ body }) => {
    const session = { token: randomUUID(), user: buildUser({ id: body.idToken as string }) };
    userIdsByToken.set(session.token, session.user.id);
    return session;
  });
  api.on('POST /auth/sign-out', ({ token }) => userIdsByToken.delete(token));

  return {
    ...api,
    getInstant,
    listTokens: () => [...userIdsByToken.keys()],
    expireSessions: () => userIdsByToken.clear(),
    listRecords: (name: TableName, userId?: string) => [...getTable(name, userId).values()],
    setRecord: <Value extends StoredRecord>(name: TableName, record: Value) => {
      getTable(name).set(record.id, record);
      return record;
    },
    deleteRecord: (name: TableName, id: string) => getTable(name).delete(id),
    /** The next write is applied, but the app gets `reply` for it. */
    replaceNextReply: (reply: unknown = NETWORK_ERROR_REPLY) => replyOverrides.push(reply),
  };
}

/** Lists in insertion order. The cursor is the id of the previous page's last record. */
function listRecords(table: Table, { filter, cursor, limit }: StubRequest['query']) {
  const records = [...table.values()];
  const remaining = records
    .slice(records.findIndex(({ id }) => id === cursor) + 1)
    .filter(({ state }) => !filter || FILTER_STATES[filter]!.includes(state));
  const items = remaining
    .slice(0, Number(limit))
    .map(({ recipients, nextOccurrences, ...row }: StoredRecord & Partial<Message>) => row);

  return buildPage(items, remaining.length > items.length ? items.at(-1)!.id : null);
}
