import { describe, expect, it, vi } from 'vitest';
import { ApiError } from '../../src/common/errors/api-error.js';
import { MessageWriteRepository } from '../../src/messages/message-write.repository.js';
import { buildTemplateRecord } from '../factories/account-records.js';
import { createBackupAccount } from '../support/backup-account.js';
import { createTestApp } from '../support/test-app.js';

function failCall(): never {
  throw new ApiError('google_unavailable', 'Google request failed: 503');
}

function dropResponse(performCall: () => unknown): never {
  performCall();
  return failCall();
}

/** The app does not log the 5xx responses that these tests provoke. */
async function createSilentAccount() {
  const app = await createTestApp({ config: { logLevel: 'silent' } });
  return createBackupAccount({ app, templates: [buildTemplateRecord()] });
}

async function createAccountWithNewGroup() {
  const account = await createSilentAccount();
  await account.backUp();
  account.appendRow('Groups', { id: 1, name: 'Bar' });
  account.appendRow('Members', { groupId: 1, phone: '+14155550132' });
  const { planHash } = await account.previewRestore();
  return { account, planHash };
}

describe('a failed backup', () => {
  it.each(['findSpreadsheet', 'createSpreadsheet', 'writeTabs'] as const)(
    'is recorded when %s fails',
    async (method) => {
      const account = await createSilentAccount();
      account.app.sheetStore.interceptNextCall(method, failCall);

      await account.api.post('/backup').expect(503);

      expect(await account.listRuns()).toMatchObject({
        items: [{ kind: 'backup', status: 'failed', errorCode: 'google_unavailable' }],
      });
    },
  );

  it("can be repeated after Google's response to the write was lost", async () => {
    const { app, api } = await createSilentAccount();
    app.sheetStore.interceptNextCall('writeTabs', dropResponse);
    await api.post('/backup').expect(503);

    const response = await api.post('/backup');

    expect(response.status).toBe(200);
  });
});

describe('a failed restore', () => {
  it('saves nothing when the ids cannot be written', async () => {
    const { account, planHash } = await createAccountWithNewGroup();
    account.app.sheetStore.interceptNextCall('writeCells', failCall);

    await account.confirmRestore(planHash).expect(503);

    expect(await account.readRecords()).toMatchObject({ groups: [] });
  });

  it('saves nothing when the last statement of the transaction fails', async () => {
    const { account, planHash } = await createAccountWithNewGroup();
    vi.spyOn(account.app.get(MessageWriteRepository), 'saveMessages').mockRejectedValueOnce(
      new Error('Connection terminated'),
    );

    await account.confirmRestore(planHash).expect(500);

    expect(await account.readRecords()).toMatchObject({ groups: [] });
  });

  it('can be repeated with the same planHash after the ids were written', async () => {
    const { account, planHash } = await createAccountWithNewGroup();
    account.app.sheetStore.interceptNextCall('writeCells', dropResponse);
    await account.confirmRestore(planHash).expect(503);

    await account.confirmRestore(planHash).expect(200);

    expect(await account.readRecords()).toMatchObject({
      groups: [{ id: account.readRows('Groups')[0]?.id, members: [{ phoneE164: '+14155550132' }] }],
    });
  });
});

describe('without a Google grant', () => {
  it.each(['/backup', '/restore/preview'])('%s answers reauth_required', async (path) => {
    const { api } = await createBackupAccount({ user: { hasSpreadsheetAccess: false } });

    const response = await api.post(path);

    expect(response.body).toMatchObject({ statusCode: 401, code: 'reauth_required' });
  });

  it('a revoked grant is discarded and the session is kept', async () => {
    const { app, api } = await createBackupAccount();
    app.sheetStore.interceptNextCall('findSpreadsheet', () => {
      throw new ApiError('reauth_required', 'The Google grant is expired or revoked');
    });

    await api.post('/backup').expect(401);

    const response = await api.get('/me');
    expect(response.body).toMatchObject({ hasSpreadsheetAccess: false });
  });
});
