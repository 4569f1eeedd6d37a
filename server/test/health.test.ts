import { describe, expect, it } from 'vitest';
import { generateDatabaseUrl } from './support/database-admin.js';
import { createTestApp } from './support/test-app.js';

describe('GET /health', () => {
  it('answers without a token', async () => {
    const app = await createTestApp();

    const response = await app.request.get('/health');

    expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
  });

  it('answers 503 when the database is unreachable', async () => {
    const databaseUrl = generateDatabaseUrl('sendcue_missing');
    const app = await createTestApp({ config: { databaseUrl, logLevel: 'silent' } });

    const response = await app.request.get('/health');

    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });
});
