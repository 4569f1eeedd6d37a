import { describe, expect, it } from 'vitest';
import { runWithUserLock } from '../../src/database/user-lock.js';
import { createSignedInUser } from '../factories/user.js';
import { createTestApp, type TestApp } from '../support/test-app.js';
import { waitUntil } from '../support/wait-until.js';

async function hasBlockedQuery(app: TestApp): Promise<boolean> {
  const { rows } = await app.database.execute(
    `select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rows.length > 0;
}

describe('shutdown', () => {
  it('finishes a request in flight on a keep-alive connection', async () => {
    const app = await createTestApp();
    const { token, user } = await createSignedInUser(app);

    const pending = await runWithUserLock(app.database, user.id, async () => {
      const response = fetch(`${app.url}/me`, {
        method: 'DELETE',
        headers: { authorization: `Bearer ${token}` },
      });
      await waitUntil(() => hasBlockedQuery(app));
      const shutdown = app.close();
      await waitUntil(() => !app.nestApp.getHttpServer().listening);
      return { response, shutdown };
    });
    await pending.shutdown;

    expect(await pending.response).toHaveProperty('status', 204);
  });
});
