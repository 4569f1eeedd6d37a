import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { UsersService } from '../../src/users/users.service.js';
import { createSignedInUser } from '../factories/user.js';
import { captureLogs } from '../support/log-capture.js';
import { createTestApp } from '../support/test-app.js';
import { waitUntil } from '../support/wait-until.js';

const PRIVATE_TEXT = 'Confidential\n    at +14155550132';

const FAILING_QUERIES = [
  { sqlState: '22P02', query: sql`select ${PRIVATE_TEXT}::uuid` },
  { sqlState: '23502', query: sql`insert into opt_outs (phone_e164) values (${PRIVATE_TEXT})` },
];

describe('the request log', () => {
  it('holds the route but neither the token nor the search term', async () => {
    const { api, token } = await createSignedInUser(await createTestApp());
    const logs = captureLogs();

    await api.get('/messages').query({ search: 'Confidential' }).expect(200);
    await waitUntil(() => logs.getText().includes('"route":"/messages"'));

    expect(logs.getText()).not.toMatch(new RegExp(`Confidential|${token}`));
  });
});

describe.each(FAILING_QUERIES)('a database error $sqlState in a request', ({ sqlState, query }) => {
  async function createUserWithFailingQuery() {
    const app = await createTestApp({ config: { logLevel: 'silent' } });
    vi.spyOn(app.get(UsersService), 'deleteAccount').mockImplementation(async () => {
      await app.database.execute(query);
    });
    return createSignedInUser(app);
  }

  it('is logged with its code and without its parameters', async () => {
    const { api } = await createUserWithFailingQuery();
    const logs = captureLogs();

    await api.delete('/me');

    expect(logs.getText()).toContain(sqlState);
    expect(logs.getText()).not.toMatch(/Confidential|4155550132/);
  });

  it('is answered without details', async () => {
    const { api } = await createUserWithFailingQuery();

    const response = await api.delete('/me');

    expect(response.body).toEqual({
      statusCode: 500,
      code: 'internal_error',
      message: 'Internal server error',
    });
  });
});
