import { describe, expect, it } from 'vitest';
import { SessionsService } from '../../src/auth/sessions.service.js';
import { sessions } from '../../src/database/schema/sessions.js';
import { createApiAgent, createSignedInUser } from '../factories/user.js';
import { createTestApp } from '../support/test-app.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const UNAUTHENTICATED = { status: 401, body: { code: 'unauthenticated' } };

describe('a session', () => {
  it('expires after 90 idle days', async () => {
    const app = await createTestApp();
    const { api } = await createSignedInUser(app);

    app.clock.advanceBy(90 * DAY_MS);

    expect(await api.get('/me')).toMatchObject(UNAUTHENTICATED);
  });

  it('restarts its idle timeout on use', async () => {
    const app = await createTestApp();
    const { api } = await createSignedInUser(app);
    app.clock.advanceBy(89 * DAY_MS);

    await api.get('/me');
    app.clock.advanceBy(89 * DAY_MS);

    expect(await api.get('/me')).toMatchObject({ status: 200 });
  });

  it('is deleted at the next sign-in once it has expired', async () => {
    const app = await createTestApp();
    const { user } = await createSignedInUser(app);
    app.clock.advanceBy(90 * DAY_MS);

    await app.get(SessionsService).createSession(user.id);

    expect(await app.database.$count(sessions)).toBe(1);
  });

  it('is revoked by sign out', async () => {
    const app = await createTestApp();
    const { api } = await createSignedInUser(app);

    await api.post('/auth/sign-out').expect(204);

    expect(await api.get('/me')).toMatchObject(UNAUTHENTICATED);
  });

  it('survives a sign out on another device', async () => {
    const app = await createTestApp();
    const { api, user } = await createSignedInUser(app);
    const otherToken = await app.get(SessionsService).createSession(user.id);

    await createApiAgent(app, otherToken).post('/auth/sign-out').expect(204);

    expect(await api.get('/me')).toMatchObject({ status: 200 });
  });

  it('is invalid once its email is removed from ALLOWED_EMAILS', async () => {
    const app = await createTestApp({ config: { allowedEmails: ['sam@example.com'] } });
    const { api } = await createSignedInUser(app, { email: 'dana@example.com' });

    expect(await api.get('/me')).toMatchObject(UNAUTHENTICATED);
  });

  it.each(['', 'Bearer', 'Bearer unknown', 'Basic dXNlcg=='])(
    'is not found for the Authorization header %j',
    async (authorization) => {
      const app = await createTestApp();
      await createSignedInUser(app);

      expect(await app.request.get('/me').set({ authorization })).toMatchObject(UNAUTHENTICATED);
    },
  );
});
