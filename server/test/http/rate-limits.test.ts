import { describe, expect, it } from 'vitest';
import { createSignedInUser } from '../factories/user.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

function signInFrom(app: TestApp, forwardedFor: string) {
  return app.request
    .post('/auth/google')
    .set('X-Forwarded-For', forwardedFor)
    .send({ idToken: app.googleAuthClient.issueIdToken() });
}

describe('the rate limit per user', () => {
  it('counts requests across routes and answers 429 with Retry-After', async () => {
    const { api } = await createSignedInUser(await createTestApp({ config: { userRateLimit: 1 } }));
    await api.get('/me').expect(200);

    const response = await api.get('/messages');

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('does not affect another user at the same address', async () => {
    const app = await createTestApp({ config: { userRateLimit: 1 } });
    const firstUser = await createSignedInUser(app);
    const secondUser = await createSignedInUser(app);
    await firstUser.api.get('/me').expect(200);

    expect(await secondUser.api.get('/me')).toMatchObject({ status: 200 });
  });

  it('allows the replay of 500 queued writes by default', async () => {
    const { api } = await createSignedInUser(await createTestApp());
    const statuses = new Set<number>();

    for (let index = 0; index < 500; index += 1) {
      const response = await api
        .post('/templates')
        .send({ title: `Template ${index}`, body: 'Hello' });
      statuses.add(response.status);
    }

    expect([...statuses]).toEqual([201]);
  });
});

describe('the sign-in rate limit', () => {
  it.each([
    ['limits a client behind a trusted proxy', ['127.0.0.1'], '192.0.2.1', 429],
    ['separates clients behind a trusted proxy', ['127.0.0.1'], '192.0.2.2', 200],
    ['ignores an address that the client prepended', ['127.0.0.1'], '192.0.2.2, 192.0.2.1', 429],
    ['ignores X-Forwarded-For from an untrusted peer', ['198.51.100.1'], '192.0.2.2', 429],
  ])('%s', async (_description, trustedProxies, forwardedFor, expectedStatus) => {
    const app = await createTestApp({ config: { signInRateLimit: 1, trustedProxies } });
    await signInFrom(app, '192.0.2.1').expect(200);

    const response = await signInFrom(app, forwardedFor);

    expect(response.status).toBe(expectedStatus);
  });

  it('does not apply to GET /health', async () => {
    const app = await createTestApp({ config: { signInRateLimit: 1 } });
    await app.request.get('/health');

    expect(await app.request.get('/health')).toMatchObject({ status: 200 });
  });
});
