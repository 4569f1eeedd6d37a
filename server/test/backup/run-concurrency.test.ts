import { gt } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { LEASE_DURATION_MS } from '../../src/backup/runs/backup-leases.service.js';
import { backupLeases } from '../../src/database/schema/backup-leases.js';
import { buildMessageRecord, buildTemplateRecord } from '../factories/account-records.js';
import { createApiAgent } from '../factories/user.js';
import { type BackupAccount, createBackedUpAccount } from '../support/backup-account.js';
import { runSchedulerFor } from '../support/run-scheduler.js';
import { createTestApp } from '../support/test-app.js';
import { waitUntil } from '../support/wait-until.js';

const STALE_PREVIEW = { statusCode: 409, code: 'stale_preview' };

/** Runs `runTask` while a backup of `account` waits for Google, and returns both results. */
async function runDuringBackup<Result>(account: BackupAccount, runTask: () => Promise<Result>) {
  let taskResult: Result | undefined;
  account.app.sheetStore.interceptNextCall('readDataTabs', async (performCall) => {
    taskResult = await runTask();
    return performCall();
  });
  const backupResponse = await account.api.post('/backup');
  return { taskResult, backupResponse };
}

describe('during a backup', () => {
  it.each([
    ['/backup', {}],
    ['/restore/confirm', { planHash: 'hash' }],
    ['/contacts/backup', { contacts: [{ id: 'c1', phones: [] }] }],
  ])('another process refuses %s for the same user', async (path, body) => {
    const account = await createBackedUpAccount();
    const otherApi = createApiAgent(await createTestApp(), account.token);

    const { taskResult } = await runDuringBackup(account, () => otherApi.post(path).send(body));

    expect(taskResult?.body).toMatchObject({ statusCode: 409, code: 'backup_in_progress' });
  });

  it('another user can back up through a pool of one connection', async () => {
    const app = await createTestApp({ config: { databasePoolSize: 1 } });
    const account = await createBackedUpAccount({ app });
    const otherAccount = await createBackedUpAccount({ app });

    const { taskResult } = await runDuringBackup(account, () => otherAccount.api.post('/backup'));

    expect(taskResult?.status).toBe(200);
  });

  it('the lease is renewed for as long as Google takes', async () => {
    const account = await createBackedUpAccount();
    const { clock, database } = account.app;
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());

    const { taskResult } = await runDuringBackup(account, async () => {
      clock.advanceBy(LEASE_DURATION_MS);
      vi.advanceTimersToNextTimer();
      const isRenewed = gt(backupLeases.expiresAt, clock.getCurrentTime());
      await waitUntil(async () => (await database.$count(backupLeases, isRenewed)) === 1);
      return account.api.post('/backup');
    });

    expect(taskResult?.body).toMatchObject({ code: 'backup_in_progress' });
  });

  it('a run takes over an expired lease, and the first run stops', async () => {
    const account = await createBackedUpAccount();

    const { taskResult, backupResponse } = await runDuringBackup(account, () => {
      account.app.clock.advanceBy(LEASE_DURATION_MS);
      return account.api.post('/backup');
    });

    expect([taskResult?.status, backupResponse.status]).toEqual([200, 409]);
  });
});

describe('a confirmation is stale', () => {
  it('after the sheet was edited', async () => {
    const account = await createBackedUpAccount({ templates: [buildTemplateRecord()] });
    const { planHash } = await account.previewRestore();
    account.editFirstRow('Templates', { body: 'Edited' });

    const response = await account.confirmRestore(planHash);

    expect(response.body).toMatchObject(STALE_PREVIEW);
  });

  it('when a row is inserted during planning', async () => {
    const account = await createBackedUpAccount();
    account.appendRow('Groups', { name: 'Bar' });
    const { planHash } = await account.previewRestore();
    account.app.sheetStore.interceptNextCall('readDataTabs', (performCall) => {
      const tabs = performCall();
      for (const tab of account.getTabs()) tab.rows.unshift([]);
      return tabs;
    });

    const response = await account.confirmRestore(planHash);

    expect(response.body).toMatchObject(STALE_PREVIEW);
  });

  it('after it was applied', async () => {
    const account = await createBackedUpAccount();
    account.appendRow('Groups', { name: 'Bar' });
    const { planHash } = await account.previewRestore();
    await account.confirmRestore(planHash).expect(200);

    const response = await account.confirmRestore(planHash);

    expect(response.body).toMatchObject(STALE_PREVIEW);
  });

  it.each<[string, (account: BackupAccount, messagePath: string) => Promise<unknown>]>([
    ['a message is sent', ({ app }) => runSchedulerFor(app, 30_000)],
    ['a message is edited', ({ api }, path) => api.patch(path).send({ body: 'App' }).expect(200)],
    ['a message is cancelled', ({ api }, path) => api.post(`${path}/cancel`).expect(200)],
    ['a message is deleted', ({ api }, path) => api.delete(path).expect(204)],
    [
      'the time zone changes',
      ({ api }) => api.patch('/me').send({ timeZone: 'Asia/Tokyo' }).expect(200),
    ],
  ])('when %s while the ids are written', async (_event, causeEvent) => {
    const message = buildMessageRecord({ sendAt: new Date('2027-01-15T08:00:10Z') });
    const account = await createBackedUpAccount({ messages: [message] });
    account.appendRow('Recipients', { messageId: message.id, phone: '+14155550133' });
    const { planHash } = await account.previewRestore();
    account.app.sheetStore.interceptNextCall('writeCells', () =>
      causeEvent(account, `/messages/${message.id}`),
    );

    const response = await account.confirmRestore(planHash);

    expect(response.body).toMatchObject(STALE_PREVIEW);
  });
});
