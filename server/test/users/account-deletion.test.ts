import { describe, expect, it, vi } from 'vitest';
import { createPopulatedAccount } from '../factories/populated-account.js';
import { createSignedInUser } from '../factories/user.js';
import { runSchedulerFor } from '../support/run-scheduler.js';
import { dumpUserRows } from '../support/table-dump.js';
import { createTestApp } from '../support/test-app.js';
import { waitUntil } from '../support/wait-until.js';

const DAY_MS = 24 * 60 * 60 * 1000;

describe('DELETE /me', () => {
  it('leaves no rows in any table', async () => {
    const app = await createTestApp();
    const { api, user } = await createPopulatedAccount(app);
    const previousRows = await dumpUserRows(app.database, user.id);

    await api.delete('/me').expect(204);

    expect(previousRows).not.toEqual([]);
    expect(await dumpUserRows(app.database, user.id)).toEqual([]);
  });

  it('sends none of the scheduled messages', async () => {
    const app = await createTestApp();
    const { api } = await createPopulatedAccount(app);

    await api.delete('/me').expect(204);
    await runSchedulerFor(app, DAY_MS);

    expect(app.smsSender.sentMessages).toEqual([]);
  });

  it('stops a message that is being sent', async () => {
    const app = await createTestApp();
    const { api } = await createSignedInUser(app);
    const recipients = [{ phoneE164: '+14155550131' }, { phoneE164: '+14155550132' }];
    await api
      .post('/messages')
      .send({ body: 'Hello', sendAt: '2027-01-15T09:00:00Z', recipients })
      .expect(201);
    const finishFirstSend = app.smsSender.delaySendsTo('+14155550131');
    const schedulerRun = runSchedulerFor(app, DAY_MS);
    await waitUntil(() => app.smsSender.attempts.length === 1);

    await api.delete('/me').expect(204);
    finishFirstSend();
    await schedulerRun;

    expect(app.smsSender.attempts).toMatchObject([{ to: '+14155550131' }]);
  });

  it.each([true, false])(
    'revokes the Google grant when hasSpreadsheetAccess is %s',
    async (hasSpreadsheetAccess) => {
      const app = await createTestApp();
      const { api, user } = await createSignedInUser(app, { hasSpreadsheetAccess });

      await api.delete('/me').expect(204);

      expect(app.googleAuthClient.revokedTokens).toEqual([`refresh-token-${user.id}`]);
    },
  );

  it('deletes the account when Google is unavailable', async () => {
    const app = await createTestApp();
    const { api, user } = await createSignedInUser(app);
    vi.spyOn(app.googleAuthClient, 'revokeGrant').mockRejectedValue(new Error('Timeout'));

    await api.delete('/me').expect(204);

    expect(await dumpUserRows(app.database, user.id)).toEqual([]);
  });
});
