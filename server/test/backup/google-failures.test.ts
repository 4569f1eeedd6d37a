import { inspect } from 'node:util';
import { describe, expect, it } from 'vitest';
import { REFRESH_TOKEN, startGoogleSheetsStub } from '../support/google-sheets-stub.js';

describe('GoogleSheetStore retries', () => {
  it.each([
    [429, 'rateLimitExceeded'],
    [403, 'userRateLimitExceeded'],
    [503, 'backendError'],
  ])('retries a request that fails with %i %s', async (statusCode, reason) => {
    const { client, faults } = await startGoogleSheetsStub();
    faults.push({ pathSuffix: '/files', statusCode, reason });

    expect(await client.findSpreadsheet(null)).toBeNull();
  });

  it('retries a request that times out', async () => {
    const { client, faults } = await startGoogleSheetsStub({ timeoutMs: 1000 });
    faults.push({ pathSuffix: '/files', statusCode: null });

    expect(await client.findSpreadsheet(null)).toBeNull();
  });

  it('creates one file when the response to a create is lost', async () => {
    const { client, faults, files } = await startGoogleSheetsStub();
    faults.push({ pathSuffix: '/spreadsheets', statusCode: 503, isApplied: true });

    const id = await client.createSpreadsheet();

    expect([...files.keys()]).toEqual([id]);
  });

  it('adds each tab once when the response to a write is lost', async () => {
    const { client, faults, getFile } = await startGoogleSheetsStub();
    faults.push({ pathSuffix: ':batchUpdate', statusCode: 503, isApplied: true });

    const id = await client.createSpreadsheet();

    expect(getFile(id).tabs).toHaveLength(6);
  });

  it('does not retry a cell write, since rows may have moved', async () => {
    const { client, faults } = await startGoogleSheetsStub();
    const id = await client.createSpreadsheet();
    faults.push({ pathSuffix: ':batchUpdate', statusCode: 503 });

    const write = client.writeCells(id, [
      { tabTitle: 'Messages', rowIndex: 1, columnIndex: 0, value: 'id' },
    ]);

    await expect(write).rejects.toMatchObject({ code: 'google_unavailable' });
  });
});

describe('GoogleSheetStore errors', () => {
  it.each([
    [401, 'authError', 'reauth_required'],
    [403, 'insufficientPermissions', 'reauth_required'],
    [403, 'accessNotConfigured', 'google_unavailable'],
    [503, 'backendError', 'google_unavailable'],
  ])('reports a persistent %i %s as %s', async (statusCode, reason, code) => {
    const { client, faults } = await startGoogleSheetsStub();
    faults.push(
      ...Array.from({ length: 10 }, () => ({ pathSuffix: '/files', statusCode, reason })),
    );

    await expect(client.findSpreadsheet(null)).rejects.toMatchObject({ code });
  });

  it('reports a revoked grant as reauth_required', async () => {
    const { client, oauthStub } = await startGoogleSheetsStub();
    oauthStub.revokedTokens.add(REFRESH_TOKEN);

    await expect(client.findSpreadsheet(null)).rejects.toMatchObject({ code: 'reauth_required' });
  });

  it('does not ask the user to sign in again for a wrong client secret', async () => {
    const { store, oauthStub } = await startGoogleSheetsStub();
    oauthStub.settings.clientSecret = 'wrong';

    const client = store.createClient({ userId: 'user', refreshToken: REFRESH_TOKEN });

    await expect(client.findSpreadsheet(null)).rejects.toMatchObject({
      code: 'google_unavailable',
    });
  });

  it('reports a deleted spreadsheet as backup_not_found', async () => {
    const { client } = await startGoogleSheetsStub();

    await expect(client.readDataTabs('deleted-id')).rejects.toMatchObject({
      code: 'backup_not_found',
    });
  });

  it('omits the tokens from the error', async () => {
    const { client, oauthStub } = await startGoogleSheetsStub();
    oauthStub.revokedTokens.add(REFRESH_TOKEN);

    const error = await client.findSpreadsheet(null).catch((reason: unknown) => reason);

    expect(inspect(error, { depth: null })).not.toContain(REFRESH_TOKEN);
  });
});
