import { describe, expect, it } from 'vitest';
import { createSignedInUser } from '../factories/user.js';
import { createTestApp } from '../support/test-app.js';

const KILOBYTE = 1024;

describe('every response', () => {
  it.each(['/health', '/me', '/unknown'])('to GET %s has security headers', async (path) => {
    const app = await createTestApp();

    const response = await app.request.get(path);

    expect(response.headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  it.each(['/health', '/me', '/unknown'])("to GET %s has the server's time", async (path) => {
    const app = await createTestApp();
    app.clock.setCurrentTime('2027-03-04T09:00:00Z');

    const response = await app.request.get(path);

    expect(response.headers['x-server-time']).toBe('2027-03-04T09:00:00.000Z');
  });

  it.each([
    ['/unknown', 404, 'not_found'],
    ['/messages/%E0%A4', 400, 'malformed_request'],
  ])('to GET %s has the error format', async (path, statusCode, code) => {
    const app = await createTestApp();

    const response = await app.request.get(path);

    expect(response).toMatchObject({ status: statusCode, body: { statusCode, code } });
  });
});

describe('the body size limit', () => {
  it.each([
    ['/templates', 255, 'validation_failed'],
    ['/templates', 256, 'payload_too_large'],
    ['/contacts/backup', 5119, 'validation_failed'],
    ['/contacts/backup', 5120, 'payload_too_large'],
  ])('answers POST %s with %i KB of padding with %s', async (url, kilobyteCount, code) => {
    const app = await createTestApp();
    const { token } = await createSignedInUser(app);

    // Without a socket, an early 413 cannot interrupt the upload with EPIPE.
    const response = await app.nestApp.inject({
      method: 'POST',
      url,
      headers: { authorization: `Bearer ${token}` },
      payload: { padding: 'a'.repeat(kilobyteCount * KILOBYTE) },
    });

    expect(response.json()).toMatchObject({ code });
  });
});

describe('a request with an empty body', () => {
  it.each(['application/json', 'application/x-www-form-urlencoded'])(
    'is accepted with the content type %s',
    async (contentType) => {
      const { api } = await createSignedInUser(await createTestApp());

      const response = await api.post('/backup').type(contentType);

      expect(response.status).toBe(200);
    },
  );
});
